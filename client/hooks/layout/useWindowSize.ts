import { useWindowDimensions } from "react-native";

const MIN_LARGE_FONT_SCALE = 1.5;

/** True when the phone's text size leaves no room for two texts side by side. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}

const MIN_REGULAR_WINDOW_WIDTH = 350;

/** True on a small phone or with large text, where a row has no room for decoration. */
export function useIsWindowNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WINDOW_WIDTH;
}

const MIN_TALL_WINDOW_HEIGHT = 700;

/** False on a small phone or with large text, where fixed controls leave the content no room. */
export function useIsWindowTall(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
}
