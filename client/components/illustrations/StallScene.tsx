import type { ReactNode } from "react";
import { G, Path, Rect, Svg } from "react-native-svg";

import { ILLUSTRATION_COLORS as COLORS } from "@/constants/theme";

export function StallScene(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 200 200">
      <Path d="M0 120c60-20 140-20 200 0v80H0z" fill={COLORS.farHill} />
      <Path d="M40 166V66l60-36 60 36v100z" fill={COLORS.wall} />
      <Path d="M55 60v104m90-104v104" stroke={COLORS.shadedWall} strokeWidth="2" />
      <Path
        d="m30 71 70-43 70 43"
        fill="none"
        stroke={COLORS.roof}
        strokeWidth="7"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M94 50c-6 10-1 17 6 17s12-7 6-17"
        fill="none"
        stroke={COLORS.sun}
        strokeWidth="4"
        strokeLinecap="round"
      />
      <G stroke={COLORS.trim} strokeWidth="3.5" strokeLinejoin="round">
        <Path d="M70 80h60v40H70z" fill={COLORS.roof} />
        <Path d="M70 120h60v42H70z" fill={COLORS.door} />
        <Path d="m70 120 60 42m0-42-60 42" strokeWidth="2.5" />
      </G>
      <Path d="M0 166c60-5 140-5 200 0v34H0z" fill={COLORS.nearHill} />
      <Path d="M72 162h56c4 14 12 26 22 38H50c10-12 18-24 22-38z" fill={COLORS.path} />
      <Rect x="134" y="146" width="34" height="22" rx="4" fill={COLORS.sun} />
      <Path d="M144 146v22m14-22v22" stroke={COLORS.shadedWall} strokeWidth="1.5" />
      <Path d="M44 150c0-13 18-13 18 0" fill="none" stroke={COLORS.trim} strokeWidth="2" />
      <Path d="M42 149h22l-3 20H45z" fill={COLORS.trunk} />
    </Svg>
  );
}
