import type { ReactNode } from "react";
import { Circle, Path, Svg } from "react-native-svg";

import { ILLUSTRATION_COLORS as COLORS } from "@/constants/theme";

const RAILS_PATH = "M56 140h108M56 92l98 88";

/** A show jump whose top rail has been knocked down. */
export function FallenRailScene(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 220 220">
      <Circle cx="122" cy="58" r="24" fill={COLORS.sun} />
      <Path d="M0 118c46-22 84-10 122-2s66-20 98-10v114H0z" fill={COLORS.farHill} />
      <Path d="M0 134c70-12 150-10 220 0v86H0z" fill={COLORS.middleHill} />
      <Path d="M0 168c70-12 150-12 220 0v52H0z" fill={COLORS.nearHill} />
      <Path d="m52 54 20 7-20 7zM168 54l20 7-20 7z" fill={COLORS.wall} />
      <Path d="M52 54v26m116-26v26" stroke={COLORS.roof} strokeWidth="2.5" strokeLinecap="round" />
      <Path d={RAILS_PATH} stroke={COLORS.trim} strokeWidth="9" strokeLinecap="round" />
      <Path d={RAILS_PATH} stroke={COLORS.wall} strokeWidth="9" strokeDasharray="22" />
      <Path
        d="M52 78v96m-13 0h26M168 78v96m-5 0h18"
        stroke={COLORS.roof}
        strokeWidth="9"
        strokeLinecap="round"
      />
    </Svg>
  );
}
