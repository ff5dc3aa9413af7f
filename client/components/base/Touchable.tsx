import { createBox } from "@shopify/restyle";
import type { ComponentProps, ReactNode } from "react";
import { Pressable, type PressableProps, type Role } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import type { Theme } from "@/constants/theme";

export const PressableBox = createBox<Theme, PressableProps>(Pressable);
const AnimatedPressableBox = Animated.createAnimatedComponent(PressableBox);

const PRESS_SPRING = { duration: 150, dampingRatio: 1 };

interface TouchableProps extends Omit<
  ComponentProps<typeof PressableBox>,
  "style" | "ref" | "key"
> {
  role?: Role;
  children: ReactNode;
}

/** The base of everything that can be tapped: a box that springs and dims while pressed. */
export function Touchable({ role = "button", ...props }: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.02 * pressProgress.get() }],
  }));
  return (
    <AnimatedPressableBox
      {...props}
      role={role}
      style={pressStyle}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
    />
  );
}
