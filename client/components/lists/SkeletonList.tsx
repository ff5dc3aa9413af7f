import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";

const ROW_OPACITIES = [1, 0.8, 0.6, 0.4];

export function SkeletonList(): ReactNode {
  return (
    <Box accessible role="progressbar" aria-label="Loading" gap="m">
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} opacity={opacity} flexDirection="row" alignItems="center" gap="m">
          <Box width={44} height={44} borderRadius="round" backgroundColor="neutralTint" />
          <Box flex={1} gap="s">
            <Box width="55%" height={14} borderRadius="round" backgroundColor="neutralTint" />
            <Box width="80%" height={12} borderRadius="round" backgroundColor="neutralTint" />
          </Box>
        </Card>
      ))}
    </Box>
  );
}
