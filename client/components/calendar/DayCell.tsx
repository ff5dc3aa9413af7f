import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { type ColorName, SIZES } from "@/constants/theme";
import { formatDate } from "@/services/locale";

export interface DayStatus {
  isDisabled?: boolean;
  /** A word or two under the number, such as "2 left" or "Full". */
  caption?: string;
}

/** A radio is the only selected date, and a checkbox is one of any number. */
export type DayRole = "radio" | "checkbox";

interface DayCellProps extends DayStatus {
  role: DayRole;
  date: string;
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

function getDayColors({
  isSelected,
  isDisabled,
  caption,
}: DayCellProps): Record<"background" | "number" | "caption", ColorName> {
  if (isSelected && isDisabled)
    return { background: "dangerTint", number: "danger", caption: "danger" };
  if (isSelected) return { background: "primary", number: "onPrimary", caption: "onPrimary" };
  return {
    background: caption && !isDisabled ? "neutralTint" : "transparent",
    number: isDisabled ? "disabledText" : "text",
    caption: "secondaryText",
  };
}

export function DayCell(props: DayCellProps): ReactNode {
  const { role, date, isSelected, isToday, isDisabled = false, caption, onPress } = props;
  const colors = getDayColors(props);
  const dateLabel = formatDate(date, "long");
  return (
    <Touchable
      role={role}
      aria-label={caption ? `${dateLabel}, ${caption}` : dateLabel}
      aria-checked={isSelected}
      // A selected date that has become unavailable can still be deselected.
      disabled={isDisabled && !isSelected}
      onPress={() => onPress()}
      width="100%"
      minHeight={SIZES.field}
      alignItems="center"
      justifyContent="center"
    >
      {/* The gap between two backgrounds is part of the touch target. */}
      <Box
        position="absolute"
        top={0}
        right={1.5}
        bottom={0}
        left={1.5}
        borderRadius="card"
        backgroundColor={colors.background}
      />
      <Text
        variant="strong"
        color={colors.number}
        textDecorationLine={isToday ? "underline" : "none"}
        maxFontSizeMultiplier={1.3}
      >
        {formatDate(date, "day")}
      </Text>
      {caption ? (
        <Text
          variant="caption"
          fontSize={11}
          lineHeight={14}
          letterSpacing={-0.3}
          color={colors.caption}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}
