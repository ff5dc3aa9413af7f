import { useWindowDimensions } from "react-native";

const MIN_LARGE_FONT_SCALE = 1.5;

/** True when the phone's text size leaves no room for two texts side by side. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
