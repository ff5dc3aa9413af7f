import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactNode } from "react";

import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/layout/useColors";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface IconProps {
  name: IconName;
  color: ColorName;
  size?: number;
}

export function Icon({ name, color, size = 20 }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} color={useColors()[color]} size={size} />;
}
