import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { Text } from "@/components/Text";
import type { StatusLabel } from "@/lib/format/labels";

export function StatusChip({ label, tone }: StatusLabel): ReactNode {
  return (
    <Box
      maxWidth={150}
      paddingHorizontal="m"
      paddingVertical="xs"
      borderRadius="round"
      backgroundColor={`${tone}Tint`}
    >
      <Text variant="caption" color={tone} numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Box>
  );
}
