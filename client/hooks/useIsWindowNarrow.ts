import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WINDOW_WIDTH = 350;

/** True on a small phone or with large text, where a row has no room for decoration. */
export function useIsWindowNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WINDOW_WIDTH;
}
