import { useWindowDimensions } from "react-native";

const MIN_TALL_WINDOW_HEIGHT = 700;

/** False if a disabled Book button would cover the times or days that the user has yet to pick. */
export function useIsWindowTall(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
}
