import type { ReactNode } from "react";
import { Circle, Ellipse, G, Path, Rect, Svg } from "react-native-svg";

import { ILLUSTRATION_COLORS as COLORS } from "@/constants/theme";

/** A farm entrance with both gates open. Fills a square parent. */
export function OpenGateScene(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 220 220">
      <Rect width="220" height="220" fill={COLORS.sky} />
      <Circle cx="110" cy="122" r="27" fill={COLORS.sun} />
      <Path d="M0 116c36-18 70-6 110 8 36-14 74-24 110-10v106H0z" fill={COLORS.farHill} />
      <G fill={COLORS.foliage}>
        <Ellipse cx="28" cy="106" rx="15" ry="27" />
        <Ellipse cx="192" cy="112" rx="13" ry="22" />
      </G>
      <Path d="M28 114v32m164-28v28" stroke={COLORS.trunk} strokeWidth="3" strokeLinecap="round" />
      <Path d="M0 144c70-12 150-12 220 0v76H0z" fill={COLORS.middleHill} />
      <Path d="M0 182c70-14 150-14 220 0v38H0z" fill={COLORS.nearHill} />
      <Path d="M104 135h12c2 30 24 56 42 85H62c18-29 40-55 42-85z" fill={COLORS.path} />
      <Path
        d="M58 56v118m104-118v118"
        stroke={COLORS.shadedWall}
        strokeWidth="9"
        strokeLinecap="round"
      />
      <Path d="M96 50v12m28-12v12" stroke={COLORS.roof} strokeWidth="2" />
      <Path
        d="M44 57q66-18 132 0"
        fill="none"
        stroke={COLORS.roof}
        strokeWidth="8"
        strokeLinecap="round"
      />
      <Rect x="87" y="60" width="46" height="27" rx="5" fill={COLORS.wall} />
      <G
        fill="none"
        stroke={COLORS.trim}
        strokeWidth="3.5"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M105 66c-6 8-2 15 5 15s11-7 5-15" />
        <Path d="M0 150h52M0 163h52m-28-20v28M220 150h-52m52 13h-52m28-20v28" />
        <Path d="m64 140 20 12v36l-20-20zl20 48M156 140l-20 12v36l20-20zl-20 48" />
      </G>
    </Svg>
  );
}
