import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { useBarnTime } from "@/hooks/useClock";
import { formatMonthTotals, getYearStart, type MonthTotals } from "@/lib/bookings/history";
import { formatDate } from "@/services/locale";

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
