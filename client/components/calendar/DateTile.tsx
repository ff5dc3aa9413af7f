import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import type { Tone } from "@/constants/theme";
import { formatDate } from "@/services/locale";

interface DateTileProps {
  date: string;
  tone: Tone;
}

/** Hidden from screen readers, because the text beside it gives the whole date. */
export function DateTile({ date, tone }: DateTileProps): ReactNode {
  return (
    <Box
      aria-hidden
      minWidth={64}
      alignItems="center"
      padding="m"
      borderRadius="cell"
      backgroundColor={`${tone}Tint`}
    >
      <Text variant="caption" color={tone}>
        {formatDate(date, "weekday")}
      </Text>
      <Text variant="display" color={tone}>
        {formatDate(date, "day")}
      </Text>
    </Box>
  );
}
