import { useTheme } from "@shopify/restyle";

import type { Theme } from "@/constants/theme";

/** For components that take a colour value rather than the name of a theme colour. */
export function useColors(): Theme["colors"] {
  return useTheme<Theme>().colors;
}
