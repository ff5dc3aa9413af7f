import type { ReactNode } from "react";
import { Circle, Ellipse, Path, Rect, Svg } from "react-native-svg";

import { ILLUSTRATION_COLORS as COLORS } from "@/constants/theme";

export function ClosedGateScene(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 200 200">
      <Circle cx="128" cy="78" r="28" fill={COLORS.sun} />
      <Path d="M0 96c36-22 70-18 104-4s62-10 96-4v112H0z" fill={COLORS.farHill} />
      <Ellipse cx="30" cy="84" rx="13" ry="23" fill={COLORS.foliage} />
      <Path d="M30 92v32" stroke={COLORS.trunk} strokeWidth="2.5" strokeLinecap="round" />
      <Path d="M0 124c56-12 140-10 200 2v74H0z" fill={COLORS.middleHill} />
      <Path d="M0 160c60-10 140-10 200 0v40H0z" fill={COLORS.nearHill} />
      <Path d="M66 153h68c6 18 18 32 30 47H36c12-15 24-29 30-47z" fill={COLORS.path} />
      <Path d="M0 116h46M0 138h46m108-22h46m-46 22h46" stroke={COLORS.trim} strokeWidth="4" />
      <Path
        d="M56 104h88v44H56zm0 15h88m-88 14h88m-88 15 44-44 44 44"
        fill="none"
        stroke={COLORS.wall}
        strokeWidth="5"
        strokeLinejoin="round"
      />
      <Path d="M48 96v62m104-62v62" stroke={COLORS.door} strokeWidth="9" strokeLinecap="round" />
      <Path d="M141 124v-6a7 7 0 0 1 14 0v6" fill="none" stroke={COLORS.trim} strokeWidth="3" />
      <Rect x="137" y="122" width="22" height="18" rx="4" fill={COLORS.sun} />
      <Path d="M148 129v4" stroke={COLORS.roof} strokeWidth="3.5" strokeLinecap="round" />
    </Svg>
  );
}
