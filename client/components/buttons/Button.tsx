import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { Icon, type IconName } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { type ColorName, SIZES } from "@/constants/theme";
import { useColors } from "@/hooks/layout/useColors";

const BUTTON_COLORS = {
  primary: { background: "primary", foreground: "onPrimary" },
  tinted: { background: "primaryTint", foreground: "primary" },
  neutral: { background: "neutralTint", foreground: "text" },
  danger: { background: "dangerTint", foreground: "danger" },
  plain: { background: "transparent", foreground: "primary" },
  disabled: { background: "border", foreground: "secondaryText" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof BUTTON_COLORS, "disabled">;
  icon?: IconName;
  isDisabled?: boolean;
  isPending?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isPending = false,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = BUTTON_COLORS[isDisabled ? "disabled" : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      minHeight={SIZES.button}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="s"
      paddingHorizontal="l"
      paddingVertical="s"
      borderRadius="card"
      backgroundColor={background}
    >
      {isPending ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <Text variant="strong" color={foreground} textAlign="center" flexShrink={1}>
        {label}
      </Text>
    </Touchable>
  );
}
