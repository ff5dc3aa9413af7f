import { useWindowDimensions } from "react-native";

import { SIZES } from "@/constants/theme";
import { CELL_MINUTES } from "@/screens/home/board/model/layout";

export const MAX_BOARD_FONT_SCALE = 2;

export interface BoardMetrics {
  minuteHeight: number;
  lineHeight: number;
  hourLabelWidth: number;
  minColumnWidth: number;
  minLaneWidth: number;
}

/** Returns the grid's sizes in points. They grow with the user's text size. */
export function useBoardMetrics(): BoardMetrics {
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_BOARD_FONT_SCALE);
  return {
    minuteHeight: (SIZES.touchTarget / CELL_MINUTES) * scale,
    lineHeight: 16 * scale,
    hourLabelWidth: 46 * scale,
    minColumnWidth: 102 * scale,
    minLaneWidth: 96 * scale,
  };
}
