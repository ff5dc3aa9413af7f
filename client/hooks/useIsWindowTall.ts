import { useWindowDimensions } from "react-native";

const MIN_TALL_WINDOW_HEIGHT = 700;

/** False on a small phone or with large text, where fixed controls leave the content no room. */
export function useIsWindowTall(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
}
