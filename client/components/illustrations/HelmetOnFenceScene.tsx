import type { ReactNode } from "react";
import { Circle, G, Path, Svg } from "react-native-svg";

import { ILLUSTRATION_COLORS as COLORS } from "@/constants/theme";

export function HelmetOnFenceScene(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 220 220">
      <Circle cx="48" cy="66" r="24" fill={COLORS.sun} />
      <Path d="M0 128c44-28 84-18 122-4s66-18 98-8v104H0z" fill={COLORS.farHill} />
      <Path d="M0 164c70-14 150-12 220 2v54H0z" fill={COLORS.middleHill} />
      <Path
        d="M0 142h220M0 168h220M34 130v66m152-66v66"
        stroke={COLORS.trim}
        strokeWidth="9"
        strokeLinecap="round"
      />
      <Path d="M100 96h20v108h-20z" fill={COLORS.wall} />
      <Path d="M113 96h7v108h-7z" fill={COLORS.shadedWall} />
      <Path d="M0 196c70-14 150-12 220 0v24H0z" fill={COLORS.nearHill} />
      <Circle cx="108" cy="53" r="4" fill={COLORS.roof} />
      <Path
        d="M70 100c-2-28 15-46 38-46s38 16 40 38l20 9c3 2 2 6-2 6H77c-4 0-7-3-7-7z"
        fill={COLORS.roof}
      />
      <G fill="none" strokeLinecap="round" strokeWidth="4">
        <Path d="M72 94h74" stroke={COLORS.sun} />
        <Path d="M84 80c3-9 10-15 19-16" stroke={COLORS.trim} />
        <Path d="M82 108c2 20 14 28 28 28s24-10 26-28" stroke={COLORS.door} />
      </G>
      <Circle cx="110" cy="136" r="4.5" fill={COLORS.sun} />
    </Svg>
  );
}
