import type { ReactNode } from "react";
import { Circle, Ellipse, G, Path, Svg } from "react-native-svg";

import { ILLUSTRATION_COLORS as COLORS } from "@/constants/theme";

/** Fills its parent, cropping the sides or the sky. */
export function BarnScene(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 220" preserveAspectRatio="xMidYMax slice">
      <Circle cx="306" cy="74" r="40" fill={COLORS.sun} />
      <Path d="M0 128c60-40 120-34 190-12s140-30 200-6v110H0z" fill={COLORS.farHill} />
      <G fill={COLORS.foliage}>
        <Ellipse cx="58" cy="116" rx="19" ry="33" />
        <Ellipse cx="86" cy="128" rx="13" ry="23" />
        <Ellipse cx="342" cy="128" rx="15" ry="26" />
      </G>
      <Path
        d="M58 126v38M86 136v26M342 136v32"
        stroke={COLORS.trunk}
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Path d="M0 164c90-16 250-14 390 2v54H0z" fill={COLORS.middleHill} />
      <Path d="M186 38h18v18h-18z" fill={COLORS.wall} />
      <Path d="m181 39 14-12 14 12z" fill={COLORS.roof} />
      <Path d="m196 12 16 5-16 5z" fill={COLORS.sun} />
      <Path d="M195 28V12" stroke={COLORS.roof} strokeWidth="2" strokeLinecap="round" />
      <Path d="M192 42h6v5h-6z" fill={COLORS.trim} />
      <Path d="M112 128l40-16h86l40 16v42H112z" fill={COLORS.shadedWall} />
      <Path d="M148 170v-64l13-32 34-19 34 19 13 32v64z" fill={COLORS.wall} />
      <Path
        d="m143 110 15-38 37-20 37 20 15 38M106 130l40-16m138 16-40-16"
        fill="none"
        stroke={COLORS.roof}
        strokeWidth="6"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <G fill={COLORS.door} stroke={COLORS.trim} strokeWidth="3" strokeLinejoin="round">
        <Path d="M170 120h50v49h-50z" />
        <Path d="M195 120v49m-25-49 25 49 25-49m-50 49 25-49 25 49" fill="none" strokeWidth="2" />
        <Circle cx="195" cy="90" r="10" fill={COLORS.sun} />
        <Path d="M123 138h15v14h-15zM252 138h15v14h-15z" fill={COLORS.sun} strokeWidth="2.5" />
      </G>
      <Path d="M0 194c110-20 270-18 390 0v26H0z" fill={COLORS.nearHill} />
      <Path d="M174 170h42c4 20 26 32 44 50H138c20-16 34-30 36-50z" fill={COLORS.path} />
      <Path
        d="M0 182l128-8M0 194l128-8M10 175v28m28-30v28m28-30v28m28-29v27m28-29v27M390 182l-122-8m122 20-122-8m112-11v28m-26-30v28m-27-30v28m-27-29v27m-26-29v27"
        stroke={COLORS.trim}
        strokeWidth="3.5"
        strokeLinecap="round"
      />
    </Svg>
  );
}
