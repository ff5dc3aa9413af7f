import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { StatusChip } from "@/components/messages/StatusChip";
import type { Tone } from "@/constants/theme";
import { formatDate, formatDateList } from "@/services/locale";

interface DateChipsProps {
  dates: string[];
  tone: Tone;
}

export function DateChips({ dates, tone }: DateChipsProps): ReactNode {
  return (
    <Box accessible aria-label={formatDateList(dates)} flexDirection="row" flexWrap="wrap" gap="s">
      {dates.map((date, index) => (
        <StatusChip key={index} label={formatDate(date, "monthDay")} tone={tone} />
      ))}
    </Box>
  );
}
