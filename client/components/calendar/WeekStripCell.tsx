import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { formatDate } from "@/services/locale";

/** Half of the gap between two cells, which is part of their touch targets. */
export const CELL_PADDING = 2;

const CELL_COLORS = {
  selected: {
    background: "primary",
    border: "primary",
    weekday: "onPrimary",
    number: "onPrimary",
    dot: "onPrimary",
  },
  enabled: {
    background: "card",
    border: "border",
    weekday: "secondaryText",
    number: "text",
    dot: "primary",
  },
  disabled: {
    background: "transparent",
    border: "transparent",
    weekday: "disabledText",
    number: "disabledText",
    dot: "transparent",
  },
} as const;

interface WeekStripCellProps {
  date: string;
  marker: string | undefined;
  isSelected: boolean;
  isEnabled: boolean;
  isToday: boolean;
  onPress: () => void;
}

export function WeekStripCell({
  date,
  marker,
  isSelected,
  isEnabled,
  isToday,
  onPress,
}: WeekStripCellProps): ReactNode {
  const unselectedColors = isEnabled ? CELL_COLORS.enabled : CELL_COLORS.disabled;
  const colors = isSelected ? CELL_COLORS.selected : unselectedColors;
  const dateLabel = formatDate(date, "long");
  return (
    <Touchable
      role="radio"
      aria-label={marker ? `${dateLabel}, ${marker}` : dateLabel}
      aria-checked={isSelected}
      disabled={!isEnabled}
      onPress={() => onPress()}
      flex={1}
    >
      <Box
        alignItems="center"
        paddingVertical="s"
        borderWidth={1}
        borderRadius="cell"
        borderColor={colors.border}
        backgroundColor={colors.background}
        style={{ marginHorizontal: CELL_PADDING }}
      >
        <Text
          variant="caption"
          color={colors.weekday}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          adjustsFontSizeToFit
        >
          {isToday ? "Today" : formatDate(date, "weekday")}
        </Text>
        <Text variant="section" color={colors.number} maxFontSizeMultiplier={1.5}>
          {formatDate(date, "day")}
        </Text>
        <Box
          width={5}
          height={5}
          borderRadius="round"
          backgroundColor={marker ? colors.dot : "transparent"}
        />
      </Box>
    </Touchable>
  );
}
