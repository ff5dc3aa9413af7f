import { useWindowDimensions } from "react-native";

import { LIGHT_THEME, SIZES } from "@/constants/theme";

export const MAX_BOARD_FONT_SCALE = 2;
const MIN_TABLET_WIDTH = 600;

interface BoardMetrics {
  /** A tablet fits the whole day into `cardWidth`, where a phone may scroll sideways. */
  isTablet: boolean;
  cardWidth: number;
  minuteSize: number;
  lineHeight: number;
  hourLabelWidth: number;
  startTimeWidth: number;
  minColumnWidth: number;
  minLaneWidth: number;
  horseLabelWidth: number;
  horseRowHeight: number;
  minTagWidth: number;
}

/** Returns the Board's sizes in points. They grow with the user's text size. */
export function useBoardMetrics(): BoardMetrics {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_BOARD_FONT_SCALE);
  const isTablet = width >= MIN_TABLET_WIDTH;
  return {
    isTablet,
    cardWidth: width - 2 * LIGHT_THEME.spacing.l,
    minuteSize: scale,
    lineHeight: 16 * scale,
    hourLabelWidth: 46 * scale,
    startTimeWidth: 56 * scale,
    minColumnWidth: 102 * scale,
    minLaneWidth: 76 * scale,
    horseLabelWidth: 100 * scale,
    horseRowHeight: SIZES.touchTarget * scale,
    minTagWidth: (isTablet ? 132 : 96) * scale,
  };
}
