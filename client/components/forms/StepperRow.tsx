import type { ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { IconButton } from "@/components/buttons/IconButton";
import { ListRow } from "@/components/lists/ListRow";

interface StepperRowProps {
  title: string;
  subtitle?: string;
  value: number;
  limits: { minimum: number; maximum: number };
  onChange: (value: number) => void;
}

export function StepperRow({
  title,
  subtitle,
  value,
  limits,
  onChange,
}: StepperRowProps): ReactNode {
  function changeValue(newValue: number): void {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(String(newValue));
  }

  const stepper = (
    <Box flexDirection="row" alignItems="center">
      <IconButton
        icon="remove"
        label={`Decrease ${title}`}
        backgroundColor="primaryTint"
        isDisabled={value <= limits.minimum}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="section" textAlign="center" minWidth={40}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${title}`}
        backgroundColor="primaryTint"
        isDisabled={value >= limits.maximum}
        onPress={() => changeValue(value + 1)}
      />
    </Box>
  );
  return <ListRow title={title} subtitle={subtitle} trailing={stepper} />;
}
