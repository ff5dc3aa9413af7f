import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { StatisticTile } from "@/components/lists/StatisticTile";
import { type BookingTotals, convertMinutesToHours } from "@/lib/credits/month-totals";
import { formatDate } from "@/services/locale";

interface MonthTilesProps {
  monthStart: string;
  totals: BookingTotals;
  toBillCount?: number;
  taughtMinutes?: number;
}

/** Lessons include class spots here, as they do in a package. */
export function MonthTiles({
  monthStart,
  totals,
  toBillCount,
  taughtMinutes,
}: MonthTilesProps): ReactNode {
  const period = `in ${formatDate(monthStart, "month")}`;
  const lessonCount = totals.lessonCount + totals.seatCount;
  const { trainingDayCount } = totals;
  return (
    <Box flexDirection="row" gap="s">
      <StatisticTile
        tone="primary"
        count={lessonCount}
        label={lessonCount === 1 ? "Lesson" : "Lessons"}
        period={period}
      />
      <StatisticTile
        tone="training"
        count={trainingDayCount}
        label={trainingDayCount === 1 ? "Training day" : "Training days"}
        period={period}
      />
      {toBillCount !== undefined && (
        <StatisticTile tone="warning" count={toBillCount} label="To bill" period={period} />
      )}
      {taughtMinutes !== undefined && (
        <StatisticTile
          tone="class"
          count={convertMinutesToHours(taughtMinutes)}
          label="Hours taught"
          period={period}
        />
      )}
    </Box>
  );
}
