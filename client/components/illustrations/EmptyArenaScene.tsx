import type { ReactNode } from "react";
import { Circle, Ellipse, G, Path, Svg } from "react-native-svg";

import { ILLUSTRATION_COLORS as COLORS } from "@/constants/theme";

export function EmptyArenaScene(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 220 220">
      <Circle cx="158" cy="58" r="26" fill={COLORS.sun} />
      <Path d="M0 100c40-30 80-24 120-8s70-10 100-2v130H0z" fill={COLORS.farHill} />
      <Ellipse cx="40" cy="80" rx="14" ry="25" fill={COLORS.foliage} />
      <Path d="M40 88v32" stroke={COLORS.trunk} strokeWidth="3" strokeLinecap="round" />
      <Path d="M0 120c70-12 150-12 220 0v100H0z" fill={COLORS.middleHill} />
      <Ellipse cx="110" cy="182" rx="140" ry="50" fill={COLORS.path} />
      <G fill="none" strokeLinecap="round">
        <Path
          d="M0 130q110-34 220 0M0 141q110-34 220 0M16 120v25m38-34v25m37-28v24m38-24v24m37-21v25m38-16v25"
          stroke={COLORS.trim}
          strokeWidth="3.5"
        />
        <Path d="m68 150 84 30m0-30-84 30" stroke={COLORS.sun} strokeWidth="7" />
        <Path
          d="m68 150 84 30m0-30-84 30"
          stroke={COLORS.wall}
          strokeWidth="7"
          strokeDasharray="18 18"
          strokeLinecap="butt"
        />
        <Path d="M66 140v46m-9 0h18m79-46v46m-9 0h18" stroke={COLORS.roof} strokeWidth="6" />
      </G>
    </Svg>
  );
}
