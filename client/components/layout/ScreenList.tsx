import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { ListCell } from "@/components/layout/ListCell";
import { CENTERED_COLUMN } from "@/components/layout/ScreenBody";
import { LIGHT_THEME } from "@/constants/theme";
import { useBottomInset } from "@/hooks/layout/useBottomInset";

const GUTTER = LIGHT_THEME.spacing.l;
/** In points. FlashList renders twice this much ahead of the screen. */
const DRAW_DISTANCE = 250;
/** Shorter, so that a list opens faster. */
const INITIAL_DRAW_DISTANCE = 25;

/** A virtualized list with the page's gutters, for a screen that sets `hasOwnScrolling`. */
export function ScreenList<Item>(props: Omit<FlashListProps<Item>, "onScroll">): ReactNode {
  const bottomInset = useBottomInset();
  const [hasScrolled, setHasScrolled] = useState(false);
  return (
    <Box {...CENTERED_COLUMN} flex={1}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        drawDistance={hasScrolled ? DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
        onScroll={() => setHasScrolled(true)}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={ItemGap}
        contentContainerStyle={{ padding: GUTTER, paddingBottom: GUTTER + bottomInset }}
        {...props}
      />
    </Box>
  );
}

function ItemGap(): ReactNode {
  return <Box paddingTop="m" />;
}
