import type { ReactNode } from "react";

import { AnnouncedText } from "@/components/base/AnnouncedText";
import { Box } from "@/components/base/Box";
import { IconButton } from "@/components/buttons/IconButton";
import { shiftMonth } from "@/lib/core/dates";
import { formatDate } from "@/services/locale";

interface MonthStepperProps {
  monthStart: string;
  /** A date in the last month that can be picked. */
  lastDate: string;
  onChange: (monthStart: string) => void;
  /** Stands at the end of the row. */
  action: ReactNode;
}

export function MonthStepper({
  monthStart,
  lastDate,
  onChange,
  action,
}: MonthStepperProps): ReactNode {
  const nextMonthStart = shiftMonth(monthStart, 1);
  return (
    <Box flexDirection="row" alignItems="center">
      <IconButton
        icon="chevron-back"
        label="Previous month"
        color="text"
        onPress={() => onChange(shiftMonth(monthStart, -1))}
      />
      <AnnouncedText variant="section" textAlign="center" flexShrink={1}>
        {formatDate(monthStart, "monthYear")}
      </AnnouncedText>
      <IconButton
        icon="chevron-forward"
        label="Next month"
        color="text"
        isDisabled={nextMonthStart > lastDate}
        onPress={() => onChange(nextMonthStart)}
      />
      <Box flexGrow={1} alignItems="flex-end">
        {action}
      </Box>
    </Box>
  );
}
