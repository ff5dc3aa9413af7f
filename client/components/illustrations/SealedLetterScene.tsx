import type { ReactNode } from "react";
import { Circle, G, Path, Rect, Svg } from "react-native-svg";

import { ILLUSTRATION_COLORS as COLORS } from "@/constants/theme";

export function SealedLetterScene(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 220 220">
      <Circle cx="160" cy="62" r="28" fill={COLORS.sun} />
      <Path d="M0 128c50-30 90-10 130-4s60-18 90-8v104H0z" fill={COLORS.farHill} />
      <Path d="M0 164c60-14 160-14 220 2v54H0z" fill={COLORS.middleHill} />
      <Path d="M0 194c70-18 150-16 220 0v26H0z" fill={COLORS.nearHill} />
      <G transform="rotate(-6 110 114)" strokeLinecap="round" strokeLinejoin="round">
        <Rect x="50" y="72" width="120" height="84" rx="8" fill={COLORS.wall} />
        <Path d="m57 79 53 42 53-42z" fill={COLORS.shadedWall} />
        <Path
          d="m57 79 53 42 53-42M57 149l36-41m70 41-36-41"
          fill="none"
          stroke={COLORS.trim}
          strokeWidth="3"
        />
        <Circle
          cx="110"
          cy="120"
          r="19"
          fill={COLORS.foliage}
          stroke={COLORS.trim}
          strokeWidth="3"
        />
        <Path d="m102 120 6 6 11-12" fill="none" stroke={COLORS.trim} strokeWidth="4" />
      </G>
    </Svg>
  );
}
