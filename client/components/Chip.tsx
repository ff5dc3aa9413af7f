import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SIZES, type Tone } from "@/constants/theme";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A button opens a choice, a radio is one of several, and a checkbox is any of several. */
  role: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  tone?: Tone;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role,
  isSelected = false,
  tone = "neutral",
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const color = isSelected ? "onPrimary" : tone;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      minHeight={SIZES.touchTarget}
      minWidth={SIZES.touchTarget}
      flexShrink={1}
      justifyContent="center"
    >
      <Box
        flexDirection="row"
        alignItems="center"
        gap="xs"
        paddingHorizontal="l"
        paddingVertical="s"
        borderRadius="round"
        backgroundColor={isSelected ? "primary" : `${tone}Tint`}
      >
        {role === "checkbox" && isSelected && <Icon name="checkmark" color={color} size={16} />}
        <Text variant="label" color={color} numberOfLines={1} flexShrink={1}>
          {label}
        </Text>
        {role === "button" && <Icon name="chevron-down" color={color} size={14} />}
      </Box>
    </Touchable>
  );
}
