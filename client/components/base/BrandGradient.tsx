import { LinearGradient } from "expo-linear-gradient";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Box } from "@/components/base/Box";
import { BRAND_GRADIENT } from "@/constants/theme";

/** A box filled with the brand gradient. Text on it uses the `onBrand` colours. */
export function BrandGradient({ children, ...props }: ComponentProps<typeof Box>): ReactNode {
  return (
    <Box overflow="hidden" {...props}>
      <LinearGradient
        colors={BRAND_GRADIENT}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Box>
  );
}
