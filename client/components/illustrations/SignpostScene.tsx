import type { ReactNode } from "react";
import { Circle, Ellipse, Path, Svg } from "react-native-svg";

import { ILLUSTRATION_COLORS as COLORS } from "@/constants/theme";

export function SignpostScene(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 220 220">
      <Circle cx="166" cy="76" r="27" fill={COLORS.sun} />
      <Path d="M0 122c40-26 80-18 116-6s70-20 104-8v112H0z" fill={COLORS.farHill} />
      <Ellipse cx="188" cy="122" rx="12" ry="21" fill={COLORS.foliage} />
      <Path d="M188 128v26" stroke={COLORS.trunk} strokeWidth="3" strokeLinecap="round" />
      <Path d="M0 152c60-14 150-12 220 0v68H0z" fill={COLORS.middleHill} />
      <Path d="M0 182c70-16 150-14 220 2v36H0z" fill={COLORS.nearHill} />
      <Path d="M146 143h12c-14 14 30 34 8 77h-62c50-34 16-58 42-77z" fill={COLORS.path} />
      <Path d="M82 48v134" stroke={COLORS.roof} strokeWidth="9" strokeLinecap="round" />
      <Path d="M54 58h62l15 14-15 14H54z" fill={COLORS.wall} />
      <Path d="M110 95H48l-15 14 15 14h62z" fill={COLORS.shadedWall} />
      <Path
        d="M66 72h24m9 0h11M54 109h12m9 0h23"
        stroke={COLORS.trim}
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Path
        d="m72 187-6-11m11 12-2-14m13 14 3-13m2 12 7-9"
        stroke={COLORS.foliage}
        strokeWidth="3.5"
        strokeLinecap="round"
      />
    </Svg>
  );
}
