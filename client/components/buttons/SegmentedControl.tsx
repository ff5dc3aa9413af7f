import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { PlainTouchable } from "@/components/base/PlainTouchable";
import { Text } from "@/components/base/Text";
import { SIZES } from "@/constants/theme";

const MAX_FONT_SCALE = 1.4;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <Box
      role="radiogroup"
      flexDirection="row"
      flexWrap="wrap"
      borderRadius="cell"
      backgroundColor="border"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PlainTouchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            flexGrow={1}
            flexShrink={1}
            minWidth={SIZES.touchTarget}
            minHeight={SIZES.touchTarget}
            padding="xs"
          >
            <Box
              flexGrow={1}
              justifyContent="center"
              borderRadius="card"
              backgroundColor={isSelected ? "selectedSegment" : "transparent"}
            >
              <Text
                variant="label"
                color={isSelected ? "text" : "secondaryText"}
                textAlign="center"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {option.label}
              </Text>
            </Box>
          </PlainTouchable>
        );
      })}
    </Box>
  );
}
