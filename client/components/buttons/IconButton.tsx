import type { ReactNode } from "react";

import { Icon, type IconName } from "@/components/base/Icon";
import { PlainTouchable } from "@/components/base/PlainTouchable";
import { type ColorName, SIZES } from "@/constants/theme";

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  backgroundColor?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "primary",
  backgroundColor = "transparent",
  isDisabled = false,
}: IconButtonProps): ReactNode {
  return (
    <PlainTouchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      width={SIZES.touchTarget}
      height={SIZES.touchTarget}
      alignItems="center"
      justifyContent="center"
      borderRadius="cell"
      backgroundColor={backgroundColor}
    >
      <Icon name={icon} color={isDisabled ? "disabledText" : color} size={22} />
    </PlainTouchable>
  );
}
