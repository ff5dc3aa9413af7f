import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { ROW_LAYOUT } from "@/components/lists/ListRow";

const CHOICE_ICONS = {
  radio: { selected: "checkmark-circle", unselected: "ellipse-outline" },
  checkbox: { selected: "checkbox", unselected: "square-outline" },
} as const;

export interface Choice {
  label: string;
  /** For a disabled choice, says why. */
  description?: string;
  leading?: ReactNode;
  isDisabled?: boolean;
}

interface ChoiceRowProps extends Choice {
  role: keyof typeof CHOICE_ICONS;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  label,
  description,
  leading,
  isDisabled = false,
  role,
  isSelected,
  onPress,
}: ChoiceRowProps): ReactNode {
  const icons = CHOICE_ICONS[role];
  return (
    <Touchable
      {...ROW_LAYOUT}
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      {leading}
      <Box flex={1}>
        <Text variant="strong" color={isDisabled ? "secondaryText" : "text"}>
          {label}
        </Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </Box>
      {isSelected ? (
        <Icon name={icons.selected} color="primary" size={24} />
      ) : (
        <Icon name={isDisabled ? "ban-outline" : icons.unselected} color="disabledText" size={24} />
      )}
    </Touchable>
  );
}
