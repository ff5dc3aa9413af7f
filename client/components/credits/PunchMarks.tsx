import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Icon } from "@/components/base/Icon";

const MARKS_PER_ROW = 10;
const MAX_MARK_COUNT = 30;
const MAX_MARK_SIZE = 30;

const MARK_STYLES = {
  used: { backgroundColor: "primary", borderColor: "primary" },
  booked: { backgroundColor: "primaryTint", borderColor: "primary" },
  unbooked: { borderColor: "disabledText", borderStyle: "dashed" },
} as const;

interface PunchMarksProps {
  totalCount: number;
  usedCount: number;
  bookedCount: number;
}

/** Draws a package's counts, which the text beside it also gives; a large package is a bar. */
export function PunchMarks({ totalCount, usedCount, bookedCount }: PunchMarksProps): ReactNode {
  if (totalCount > MAX_MARK_COUNT) {
    return (
      <Box
        height={12}
        flexDirection="row"
        overflow="hidden"
        borderRadius="round"
        backgroundColor="border"
      >
        <Box flex={usedCount} backgroundColor="primary" />
        <Box flex={bookedCount} backgroundColor="primary" opacity={0.4} />
        <Box flex={totalCount - usedCount - bookedCount} />
      </Box>
    );
  }

  function renderMark(index: number): ReactNode {
    const unusedStyle = index < usedCount + bookedCount ? MARK_STYLES.booked : MARK_STYLES.unbooked;
    return (
      <Box key={index} width={`${100 / MARKS_PER_ROW}%`} paddingRight="xs">
        <Box
          {...(index < usedCount ? MARK_STYLES.used : unusedStyle)}
          maxWidth={MAX_MARK_SIZE}
          maxHeight={MAX_MARK_SIZE}
          aspectRatio={1}
          alignItems="center"
          justifyContent="center"
          borderWidth={2}
          borderRadius="round"
        >
          {index < usedCount && <Icon name="checkmark" color="onPrimary" size={14} />}
        </Box>
      </Box>
    );
  }

  return (
    <Box aria-hidden flexDirection="row" flexWrap="wrap" rowGap="xs">
      {Array.from({ length: totalCount }, (_, index) => renderMark(index))}
    </Box>
  );
}
