import type { ReactNode } from "react";
import { Circle, Ellipse, Path, Rect, Svg } from "react-native-svg";

import { ILLUSTRATION_COLORS as COLORS } from "@/constants/theme";

/** A roofed notice board in a paddock. Fills a square parent. */
export function WhiteboardScene(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 220 220">
      <Circle cx="172" cy="54" r="26" fill={COLORS.sun} />
      <Path d="M0 132c40-30 80-22 118-8s70-14 102-6v102H0z" fill={COLORS.farHill} />
      <Ellipse cx="24" cy="122" rx="14" ry="25" fill={COLORS.foliage} />
      <Path d="M24 130v34" stroke={COLORS.trunk} strokeWidth="3" strokeLinecap="round" />
      <Path d="M0 164c60-14 150-14 220 2v54H0z" fill={COLORS.middleHill} />
      <Path d="M64 140h9v54h-9zM147 140h9v54h-9z" fill={COLORS.door} />
      <Rect x="50" y="66" width="120" height="88" rx="5" fill={COLORS.wall} />
      <Path d="m50 68 60-24 60 24z" fill={COLORS.shadedWall} />
      <Path
        d="m42 70 68-27 68 27"
        fill="none"
        stroke={COLORS.roof}
        strokeWidth="6"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x="58" y="75" width="104" height="71" rx="3" fill={COLORS.trim} />
      <Path d="M93 79v63M127 79v63M62 90h96" stroke={COLORS.path} strokeWidth="2" />
      <Path
        d="M68 83h15m20 0h14m20 0h15"
        stroke={COLORS.roof}
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Rect x="64" y="95" width="24" height="17" rx="3" fill={COLORS.nearHill} />
      <Rect x="64" y="123" width="24" height="13" rx="3" fill={COLORS.farHill} />
      <Rect x="98" y="104" width="24" height="26" rx="3" fill={COLORS.sun} />
      <Rect x="132" y="95" width="24" height="13" rx="3" fill={COLORS.farHill} />
      <Rect x="132" y="119" width="24" height="21" rx="3" fill={COLORS.nearHill} />
      <Path d="M0 194c70-14 150-12 220 0v26H0z" fill={COLORS.nearHill} />
    </Svg>
  );
}
