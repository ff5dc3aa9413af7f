import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { Text } from "@/components/Text";
import { useBarnTime } from "@/hooks/useClock";
import { formatDate } from "@/lib/format/dates";
import { getYearStart } from "@/lib/history/filter";
import { formatMonthTotals, type MonthTotals } from "@/lib/history/totals";

interface MonthHeadingProps {
  monthStart: string;
  totals: MonthTotals | undefined;
}

export function MonthHeading({ monthStart, totals }: MonthHeadingProps): ReactNode {
  const isThisYear = getYearStart(useBarnTime().date) === getYearStart(monthStart);
  return (
    <Box
      flexDirection="row"
      flexWrap="wrap"
      alignItems="baseline"
      justifyContent="space-between"
      columnGap="m"
      paddingTop="s"
    >
      <Text role="heading" variant="section">
        {formatDate(monthStart, isThisYear ? "month" : "monthYear")}
      </Text>
      {totals && (
        <Text variant="label" color="secondaryText">
          {formatMonthTotals(totals)}
        </Text>
      )}
    </Box>
  );
}
