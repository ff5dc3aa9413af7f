import {
  backgroundColor,
  type BackgroundColorProps,
  border,
  type BorderProps,
  layout,
  type LayoutProps,
  opacity,
  type OpacityProps,
  position,
  type PositionProps,
  spacing,
  type SpacingProps,
  useTheme,
} from "@shopify/restyle";
import type { ComponentPropsWithRef, ReactNode } from "react";
import { View } from "react-native";

import { createStyleResolver } from "@/components/base/style-props";
import type { Theme } from "@/constants/theme";

export type BoxStyleProps = BackgroundColorProps<Theme> &
  BorderProps<Theme> &
  LayoutProps<Theme> &
  OpacityProps<Theme> &
  PositionProps<Theme> &
  SpacingProps<Theme>;

export const BOX_STYLE_FUNCTIONS = [backgroundColor, border, layout, opacity, position, spacing];
export const resolveBoxStyle = createStyleResolver(BOX_STYLE_FUNCTIONS);

export function Box(props: BoxStyleProps & ComponentPropsWithRef<typeof View>): ReactNode {
  const { themedStyle, otherProps } = resolveBoxStyle(useTheme<Theme>(), props);
  return <View {...otherProps} style={[themedStyle, props.style]} />;
}
