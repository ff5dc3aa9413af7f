import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Text } from "@/components/base/Text";
import type { StatusLabel } from "@/lib/core/labels";

const MAX_WIDTH = 165;
const MAX_FONT_SCALE = 1.4;

export function StatusChip({ label, tone }: StatusLabel): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Text
      variant="caption"
      color={tone}
      textAlign="center"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      maxWidth={MAX_WIDTH * Math.min(fontScale, MAX_FONT_SCALE)}
      paddingHorizontal="m"
      paddingVertical="xs"
      borderRadius="cell"
      backgroundColor={`${tone}Tint`}
    >
      {label}
    </Text>
  );
}
