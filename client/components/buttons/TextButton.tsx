import type { ReactNode } from "react";

import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { SIZES, type Tone } from "@/constants/theme";

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends LabelledAction {
  tone?: Tone;
  isUnderlined?: boolean;
}

export function TextButton({
  label,
  onPress,
  tone = "primary",
  isUnderlined = false,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      onPress={() => onPress()}
      minHeight={SIZES.touchTarget}
      minWidth={SIZES.touchTarget}
      alignItems="flex-end"
      justifyContent="center"
    >
      <Text variant="label" color={tone} textDecorationLine={isUnderlined ? "underline" : "none"}>
        {label}
      </Text>
    </Touchable>
  );
}
