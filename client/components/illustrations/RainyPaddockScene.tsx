import type { ReactNode } from "react";
import { Circle, Ellipse, Path, Svg } from "react-native-svg";

import { ILLUSTRATION_COLORS as COLORS } from "@/constants/theme";

export function RainyPaddockScene(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 220 220">
      <Circle cx="156" cy="52" r="24" fill={COLORS.sun} />
      <Path
        d="M68 78a17 17 0 0 1 0-34 27 27 0 0 1 51-8 19 19 0 0 1 27 14 14 14 0 0 1 2 28z"
        fill={COLORS.farHill}
      />
      <Path
        d="m66 88-4 11m26-11-4 11m50-11-4 11m26-11-4 11m-100 9-4 11m26-11-4 11m84-11-4 11m24-15-4 11"
        stroke={COLORS.middleHill}
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Path d="M0 150c40-24 80-18 120-6s70-14 100-4v80H0z" fill={COLORS.farHill} />
      <Path d="M0 174c70-12 150-12 220 0v46H0z" fill={COLORS.middleHill} />
      <Path d="M78 178v-40l9-20 23-12 23 12 9 20v40z" fill={COLORS.wall} />
      <Path
        d="m75 141 10-24 25-13 25 13 10 24"
        fill="none"
        stroke={COLORS.roof}
        strokeWidth="5"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M94 146h32v31H94zl32 31m0-31-32 31"
        fill={COLORS.door}
        stroke={COLORS.trim}
        strokeWidth="2.5"
        strokeLinejoin="round"
      />
      <Circle cx="110" cy="128" r="6.5" fill={COLORS.sun} stroke={COLORS.trim} strokeWidth="2.5" />
      <Path d="M0 194c70-14 150-12 220 0v26H0z" fill={COLORS.nearHill} />
      <Ellipse cx="96" cy="200" rx="26" ry="5" fill={COLORS.farHill} />
      <Ellipse cx="142" cy="195" rx="12" ry="3" fill={COLORS.farHill} />
    </Svg>
  );
}
