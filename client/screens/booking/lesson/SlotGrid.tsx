import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { LIGHT_THEME, SIZES } from "@/constants/theme";
import { formatTime } from "@/lib/format/dates";

const COLUMN_LAYOUT = { width: "33.33%", padding: "xs" } as const;
const CELL_LAYOUT = {
  flexGrow: 1,
  minHeight: SIZES.touchTarget,
  justifyContent: "center",
  padding: "xs",
  borderWidth: 1,
  borderRadius: "card",
} as const;

interface SlotGridProps {
  startTimes: string[];
  selectedStart: string | null;
  onSelect: (start: string) => void;
  /** Adds a last cell for entering any start. */
  onPressOtherTime: (() => void) | undefined;
}

export function SlotGrid({
  startTimes,
  selectedStart,
  onSelect,
  onPressOtherTime,
}: SlotGridProps): ReactNode {
  if (startTimes.length === 0 && !onPressOtherTime) return null;
  return (
    <Box
      role="radiogroup"
      aria-label="Free times"
      flexDirection="row"
      flexWrap="wrap"
      style={{ margin: -LIGHT_THEME.spacing.xs }}
    >
      {startTimes.map((start) => {
        const isSelected = start === selectedStart;
        return (
          <Box key={start} {...COLUMN_LAYOUT}>
            <Touchable
              {...CELL_LAYOUT}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(start)}
              borderColor={isSelected ? "primary" : "border"}
              backgroundColor={isSelected ? "primary" : "card"}
            >
              <Text variant="strong" color={isSelected ? "onPrimary" : "text"} textAlign="center">
                {formatTime(start)}
              </Text>
            </Touchable>
          </Box>
        );
      })}
      {onPressOtherTime && (
        <Box {...COLUMN_LAYOUT}>
          <Touchable
            {...CELL_LAYOUT}
            onPress={() => onPressOtherTime()}
            borderColor="primaryTint"
            backgroundColor="primaryTint"
          >
            <Text variant="label" color="primary" textAlign="center">
              Other time
            </Text>
          </Touchable>
        </Box>
      )}
    </Box>
  );
}
