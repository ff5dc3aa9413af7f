import type { ReactNode } from "react";
import { Circle, G, Path, Svg } from "react-native-svg";

import { ILLUSTRATION_COLORS as COLORS } from "@/constants/theme";
import { useColors } from "@/hooks/layout/useColors";

interface LogoProps {
  size: number;
}

/** For use on the brand gradient. */
export function Logo({ size }: LogoProps): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" fill="none">
      <Path
        d="M21 12h15a3 3 0 0 1 2.6 4.5C33 26 28.5 36 28.5 48c0 14 8.5 23 19.5 23s19.5-9 19.5-23c0-12-4.5-22-10.1-31.5A3 3 0 0 1 60 12h15a3 3 0 0 1 3 3v3a3 3 0 0 1-2.4 2.9C80 30 83 39 83 49c0 22-15 37-35 37S13 71 13 49c0-10 3-19 7.4-28.1A3 3 0 0 1 18 18v-3a3 3 0 0 1 3-3z"
        fill={colors.onBrand}
      />
      <G fill={COLORS.foliage}>
        <Circle cx="23.5" cy="35" r="2.2" />
        <Circle cx="20.8" cy="50" r="2.2" />
        <Circle cx="25" cy="65" r="2.2" />
        <Circle cx="72.5" cy="35" r="2.2" />
        <Circle cx="75.2" cy="50" r="2.2" />
        <Circle cx="71" cy="65" r="2.2" />
      </G>
      <Path
        d="m38.5 48 7 7 12.5-14"
        stroke={COLORS.sun}
        strokeWidth="6"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
