import { useTheme } from "@shopify/restyle";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { resolveBoxStyle } from "@/components/base/Box";
import type { TouchableProps } from "@/components/base/PlainTouchable";
import type { Theme } from "@/constants/theme";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_SPRING = { duration: 150, dampingRatio: 1 };

/** The base of buttons and cards: a box that springs and dims while pressed. */
export function Touchable(props: TouchableProps): ReactNode {
  const { themedStyle, otherProps } = resolveBoxStyle(useTheme<Theme>(), props);
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.02 * pressProgress.get() }],
  }));
  return (
    <AnimatedPressable
      {...otherProps}
      role={props.role ?? "button"}
      style={[themedStyle, pressStyle]}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
    />
  );
}
