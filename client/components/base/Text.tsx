import {
  color,
  type ColorProps,
  createVariant,
  typography,
  type TypographyProps,
  useTheme,
  type VariantProps,
} from "@shopify/restyle";
import type { ComponentPropsWithRef, ReactNode } from "react";
import { Text as NativeText } from "react-native";

import { BOX_STYLE_FUNCTIONS, type BoxStyleProps } from "@/components/base/Box";
import { createStyleResolver } from "@/components/base/style-props";
import type { Theme } from "@/constants/theme";

type TextProps = BoxStyleProps &
  ColorProps<Theme> &
  TypographyProps<Theme> &
  VariantProps<Theme, "textVariants"> &
  ComponentPropsWithRef<typeof NativeText>;

const resolveTextStyle = createStyleResolver([
  ...BOX_STYLE_FUNCTIONS,
  color,
  typography,
  createVariant({ themeKey: "textVariants" }),
]);

export function Text(props: TextProps): ReactNode {
  // The variant comes first, so that the other props override it.
  const orderedProps = { variant: "defaults", ...props };
  const { themedStyle, otherProps } = resolveTextStyle(useTheme<Theme>(), orderedProps);
  return <NativeText {...otherProps} style={[themedStyle, props.style]} />;
}
