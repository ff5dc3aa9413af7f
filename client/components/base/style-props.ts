// Restyle's own components build a style for each instance, which takes an eighth of a render.
import type { RestyleFunction } from "@shopify/restyle";
import { StyleSheet, type TextStyle } from "react-native";

import type { Theme } from "@/constants/theme";

interface StyleFunction {
  property: string;
  func: RestyleFunction;
}

type StyleResolver = <Props extends object>(
  theme: Theme,
  props: Props,
) => { themedStyle: TextStyle; otherProps: Partial<Props> };

/**
 * Returns a function that turns the props that `styleFunctions` handle into a style, in which a
 * later prop overrides an earlier one. Equal props share one style, so values must be primitives.
 */
export function createStyleResolver(
  styleFunctions: (StyleFunction | StyleFunction[])[],
): StyleResolver {
  const functionsByProp = new Map(styleFunctions.flat().map((item) => [item.property, item.func]));
  const cachesByTheme = new Map<Theme, Map<string, TextStyle>>();

  function buildStyle(theme: Theme, props: object): TextStyle {
    const parts = Object.keys(props).map((name) =>
      functionsByProp.get(name)?.(props, { theme, dimensions: null }),
    );
    return StyleSheet.create({ style: Object.assign({}, ...parts) }).style;
  }

  function getCachedStyle(theme: Theme, key: string, props: object): TextStyle {
    const stylesByKey = cachesByTheme.get(theme) ?? new Map<string, TextStyle>();
    const cachedStyle = stylesByKey.get(key);
    if (cachedStyle) return cachedStyle;
    const style = buildStyle(theme, props);
    cachesByTheme.set(theme, stylesByKey.set(key, style));
    return style;
  }

  return (theme, props) => {
    const otherProps: Partial<typeof props> = {};
    let key = "";
    for (const name in props) {
      if (functionsByProp.has(name)) key += `${name}:${props[name]};`;
      else otherProps[name] = props[name];
    }
    return { themedStyle: getCachedStyle(theme, key, props), otherProps };
  };
}
