import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Divider } from "@/components/base/Divider";
import { LIGHT_THEME } from "@/constants/theme";

interface CardCellProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualized list, drawn so that consecutive rows form one card. */
export function CardCell({ index, rowCount, children }: CardCellProps): ReactNode {
  const isFirst = index === 0;
  const isLast = index === rowCount - 1;
  const { spacing } = LIGHT_THEME;
  return (
    <Box
      overflow="hidden"
      paddingHorizontal="l"
      paddingTop={isFirst ? "xs" : "none"}
      paddingBottom={isLast ? "s" : "none"}
      style={{ marginHorizontal: -spacing.l }}
    >
      {/* Towards a neighbour the card extends past the cell, which clips its corners and shadow. */}
      <Card
        position="absolute"
        left={spacing.l}
        right={spacing.l}
        top={isFirst ? spacing.xs : -spacing.l}
        bottom={isLast ? spacing.s : -spacing.l}
      />
      {!isFirst && <Divider />}
      {children}
    </Box>
  );
}
