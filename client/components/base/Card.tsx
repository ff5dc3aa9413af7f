import type { ComponentProps, ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { SHADOWS, type Tone } from "@/constants/theme";

interface CardProps extends Omit<ComponentProps<typeof Box>, "style"> {
  /** Colours the left edge. */
  accent?: Tone;
}

export function Card({ accent, ...props }: CardProps): ReactNode {
  return (
    <Box
      padding="l"
      borderRadius="card"
      backgroundColor="card"
      borderLeftWidth={accent ? 4 : 0}
      borderLeftColor={accent ?? "transparent"}
      style={{ boxShadow: SHADOWS.card }}
      {...props}
    />
  );
}
