import type { ComponentProps, ReactNode } from "react";

import { Text } from "@/components/base/Text";
import { MAX_BOARD_FONT_SCALE } from "@/screens/home/board/useBoardMetrics";

/** One line of text on the grid, which scales as far as the grid does. */
export function BoardText(props: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BOARD_FONT_SCALE}
      {...props}
    />
  );
}
