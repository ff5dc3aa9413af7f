import type { ReactNode } from "react";
import { Circle, Path, Svg } from "react-native-svg";

import { ILLUSTRATION_COLORS as COLORS } from "@/constants/theme";

const PLEAT_ANGLES = Array.from({ length: 14 }, (_, index) => (index * Math.PI) / 7);

export function RosetteScene(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 220 220">
      <Circle cx="176" cy="72" r="20" fill={COLORS.sun} />
      <Path d="M0 104c36-20 76-12 112 2s72-16 108-6v120H0z" fill={COLORS.farHill} />
      <Path d="M0 156c70-16 150-12 220 4v60H0z" fill={COLORS.middleHill} />
      <Path
        d="M0 124h220M0 152h220M36 112v80m148-80v80"
        stroke={COLORS.trim}
        strokeWidth="9"
        strokeLinecap="round"
      />
      <Path d="M0 188c70-14 150-12 220 2v30H0z" fill={COLORS.nearHill} />
      <Path d="m106 114 24-6 20 66-17-7-10 14z" fill={COLORS.door} />
      <Path d="m114 114-24-6-20 66 17-7 10 14z" fill={COLORS.shadedWall} />
      {PLEAT_ANGLES.map((angle) => (
        <Circle
          key={angle}
          cx={110 + 33 * Math.cos(angle)}
          cy={88 + 33 * Math.sin(angle)}
          r="10"
          fill={COLORS.wall}
        />
      ))}
      <Circle cx="110" cy="88" r="30" fill={COLORS.sun} />
      <Circle cx="110" cy="88" r="23" fill={COLORS.trim} />
      <Path
        d="M101 77h3c-8 10-5 23 6 23s14-13 6-23h3"
        fill="none"
        stroke={COLORS.foliage}
        strokeWidth="5"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
