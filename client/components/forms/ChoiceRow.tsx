import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { ROW_LAYOUT } from "@/components/lists/ListRow";
import { StatusChip } from "@/components/messages/StatusChip";
import type { StatusLabel } from "@/lib/core/labels";

const CHOICE_ICONS = {
  radio: { selected: "checkmark-circle", unselected: "ellipse-outline" },
  checkbox: { selected: "checkbox", unselected: "square-outline" },
} as const;

export interface Choice {
  label: string;
  /** For a disabled choice, says why. */
  description?: string;
  /** Text that a user wrote about the choice. */
  note?: string;
  status?: StatusLabel;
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
  note,
  status,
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
        <Box flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="s">
          <Text variant="strong" color={isDisabled ? "secondaryText" : "text"} flexShrink={1}>
            {label}
          </Text>
          {status && <StatusChip {...status} />}
        </Box>
        {description ? <Text variant="secondary">{description}</Text> : null}
        {note ? (
          <Text variant="label" color={isDisabled ? "secondaryText" : "text"}>
            {note}
          </Text>
        ) : null}
      </Box>
      {isSelected ? (
        <Icon name={icons.selected} color="primary" size={24} />
      ) : (
        <Icon
          name={isDisabled ? "ban-outline" : icons.unselected}
          color={isDisabled ? "disabledText" : "secondaryText"}
          size={24}
        />
      )}
    </Touchable>
  );
}
