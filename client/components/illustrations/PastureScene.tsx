import type { ReactNode } from "react";
import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";

import { ILLUSTRATION_COLORS as COLORS } from "@/constants/theme";

/** Fills a wide frame, or a square one with its middle. */
export function PastureScene(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 440 200" preserveAspectRatio="xMidYMid slice">
      <Path d="M0 0h440v200H0z" fill={COLORS.sky} />
      <Circle cx="176" cy="54" r="21" fill={COLORS.sun} />
      <Path d="M0 104c70-26 130-4 200 4s150-34 240-10v102H0z" fill={COLORS.farHill} />
      <Path d="M0 142c130-18 300-14 440 0v58H0z" fill={COLORS.middleHill} />
      <Ellipse cx="76" cy="86" rx="20" ry="30" fill={COLORS.foliage} />
      <Ellipse cx="366" cy="96" rx="16" ry="24" fill={COLORS.foliage} />
      <Path d="M76 98v42m290-34v34" stroke={COLORS.trunk} strokeWidth="4" strokeLinecap="round" />
      <Path
        d="M0 130h440M0 146h440M40 122v42m50-42v42m50-42v42m160-42v42m50-42v42m50-42v42"
        stroke={COLORS.trim}
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Path d="M0 164c140-10 300-10 440 0v36H0z" fill={COLORS.nearHill} />
      <G transform="translate(153 50)">
        <Path d="M69 78h11l-4 21-2 16h-6l1-16zM35 76h15l-7 21 4 18h-6l-6-18z" fill={COLORS.door} />
        <Path d="M29 47C12 46 12 66 10 78c-1 8-4 14-6 18 14-2 17-16 18-28z" fill={COLORS.roof} />
        <Path
          d="M28 48c12-6 24 2 40-1 10-9 16-27 33-32l3-10 5 11c6 5 13 16 20 25 2 5-4 10-9 7-6-4-12-5-16-11-5 9-6 19-8 27 0 8-4 13-7 16l-1 18-1 17h-6V99l-3-17c-10 3-24 2-32-4-2 8-8 14-12 20v17h-6l-2-19c3-8 0-12-3-19-5-11-5-24 5-29z"
          fill={COLORS.wall}
        />
        <Path d="M103 14C82 12 77 34 63 47c11 2 18-4 21-11 8-3 14-12 19-22z" fill={COLORS.roof} />
        <Path d="m114 21 15 20-4 1-9-15zM81 106h6.5l-.5 9h-6zm-54 0h7v9h-6z" fill={COLORS.trim} />
        <Path
          d="M28 115h6l3 5h-9zm13 0h6l3 5h-9zm27 0h6l3 5h-9zm13 0h6l3 5h-9z"
          fill={COLORS.roof}
        />
        <Circle cx="111" cy="27" r="1.7" fill={COLORS.roof} />
      </G>
    </Svg>
  );
}
