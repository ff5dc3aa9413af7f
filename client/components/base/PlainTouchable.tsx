import { useTheme } from "@shopify/restyle";
import type { ReactNode } from "react";
import { Pressable, type PressableProps, StyleSheet, type ViewStyle } from "react-native";

import { type BoxStyleProps, resolveBoxStyle } from "@/components/base/Box";
import type { Theme } from "@/constants/theme";

export type TouchableProps = BoxStyleProps &
  Omit<PressableProps, "style" | "children"> & { children: ReactNode };

/** Dims while pressed. Without the spring of `Touchable`, dozens can mount at once. */
export function PlainTouchable(props: TouchableProps & { style?: ViewStyle }): ReactNode {
  const { themedStyle, otherProps } = resolveBoxStyle(useTheme<Theme>(), props);
  return (
    <Pressable
      {...otherProps}
      role={props.role ?? "button"}
      style={({ pressed }) => [themedStyle, props.style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
