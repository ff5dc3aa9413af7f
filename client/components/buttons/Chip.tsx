import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { type ColorName, SIZES, type Tone } from "@/constants/theme";

const MAX_FONT_SCALE = 1.4;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A button opens a choice, a radio is one of several, and a checkbox is any of several. */
  role: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  tone?: Tone;
  selectedTone?: Tone;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role,
  isSelected = false,
  tone = "neutral",
  selectedTone = "primary",
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const color = isSelected ? "onPrimary" : tone;
  const backgroundColor: ColorName = isSelected ? selectedTone : `${tone}Tint`;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      minHeight={SIZES.touchTarget}
      minWidth={SIZES.touchTarget}
      maxWidth="100%"
      flexShrink={1}
      justifyContent="center"
      paddingVertical="xs"
    >
      <Box
        flexDirection="row"
        alignItems="center"
        justifyContent="center"
        gap="xs"
        paddingLeft="m"
        paddingRight={role === "button" ? "s" : "m"}
        paddingVertical="s"
        borderRadius="sheet"
        borderWidth={1}
        // The neutral tint alone does not stand out from the page.
        borderColor={backgroundColor === "neutralTint" ? "border" : backgroundColor}
        backgroundColor={backgroundColor}
      >
        {role === "checkbox" && isSelected && <Icon name="checkmark" color={color} size={16} />}
        <Text variant="label" color={color} flexShrink={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </Text>
        {role === "button" && <Icon name="chevron-down" color={color} size={14} />}
      </Box>
    </Touchable>
  );
}
