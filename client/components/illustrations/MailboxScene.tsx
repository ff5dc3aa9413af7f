import type { ReactNode } from "react";
import { Circle, Ellipse, Path, Svg } from "react-native-svg";

import { ILLUSTRATION_COLORS as COLORS } from "@/constants/theme";

export function MailboxScene(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 220 220">
      <Circle cx="46" cy="60" r="17" fill={COLORS.sun} />
      <Path d="M0 140c40-26 80-20 120-6s70-16 100-8v94H0z" fill={COLORS.farHill} />
      <Ellipse cx="190" cy="124" rx="13" ry="23" fill={COLORS.foliage} />
      <Path d="M190 132v32" stroke={COLORS.trunk} strokeWidth="3" strokeLinecap="round" />
      <Path d="M0 166c60-14 150-12 220-4v58H0z" fill={COLORS.middleHill} />
      <Path
        d="M0 168l76-6M0 179l76-6M24 159v29m22-31v29m22-31v29"
        stroke={COLORS.trim}
        strokeWidth="3.5"
        strokeLinecap="round"
      />
      <Path d="M105 122h13v76h-13zM76 120h74v8H76z" fill={COLORS.roof} />
      <Path d="m112 154 26-28" stroke={COLORS.roof} strokeWidth="6" />
      <Path d="M0 196c70-16 150-12 220 0v24H0z" fill={COLORS.nearHill} />
      <Path d="M84 64h54a23 23 0 0 1 23 23v34H84z" fill={COLORS.wall} />
      <Path d="M61 121V87a23 23 0 0 1 46 0v34z" fill={COLORS.shadedWall} />
      <Path
        d="M77 86c-8 10-4 23 7 23s15-13 7-23"
        fill="none"
        stroke={COLORS.trim}
        strokeWidth="5"
        strokeLinecap="round"
      />
      <Path d="M139 94h15v15h-15z" fill={COLORS.sun} />
      <Path d="M119 94h34" stroke={COLORS.trim} strokeWidth="4" strokeLinecap="round" />
      <Circle cx="119" cy="94" r="4" fill={COLORS.trim} />
      <Path d="M122 57v7m6-7v7" stroke={COLORS.roof} strokeWidth="2" />
      <Path d="m112 37-7 3 7 3z" fill={COLORS.sun} />
      <Path
        d="M111 40a7.5 7.5 0 0 1 15 0q4 5 20 1c-4 11-11 18-21 18s-14-8-14-19z"
        fill={COLORS.foliage}
      />
      <Circle cx="117" cy="39" r="1.5" fill={COLORS.trim} />
    </Svg>
  );
}
