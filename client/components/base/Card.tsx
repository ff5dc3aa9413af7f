import type { ComponentProps, ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { SHADOWS, type Tone } from "@/constants/theme";

interface CardProps extends ComponentProps<typeof Box> {
  /** Colours the left edge. */
  accent?: Tone;
}

export function Card({ accent, style, ...props }: CardProps): ReactNode {
  return (
    <Box
      padding="l"
      borderRadius="card"
      backgroundColor="card"
      borderLeftWidth={accent ? 4 : 0}
      borderLeftColor={accent ?? "transparent"}
      style={[{ boxShadow: SHADOWS.card }, style]}
      {...props}
    />
  );
}
