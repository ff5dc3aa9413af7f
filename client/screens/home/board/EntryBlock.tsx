import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Icon } from "@/components/base/Icon";
import { PlainTouchable } from "@/components/base/PlainTouchable";
import { FONTS } from "@/constants/theme";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useIsUnsent } from "@/hooks/useProfileSession";
import { UNSENT_STATUS } from "@/lib/bookings/descriptions";
import { countMinutesBetween } from "@/lib/core/dates";
import { getFirstName } from "@/lib/core/text";
import { BoardText } from "@/screens/home/board/BoardText";
import { type BoardEntry, listEntryLines } from "@/screens/home/board/model/entries";
import type { Block } from "@/screens/home/board/model/layout";
import { getFrame, type Timeline } from "@/screens/home/board/model/timeline";
import { formatInterval } from "@/services/locale";

const BLOCK_STYLE = { margin: 1.5, paddingVertical: 3, paddingLeft: 3, borderRadius: 8 };
/** The height of one line of text with its share of the block's insets, at any text size. */
const MINUTES_PER_LINE = 19;

interface EntryBlockProps {
  block: Block<BoardEntry>;
  columnTitle: string;
  timeline: Timeline;
}

/** On a horizontal timeline, a block has room only for a first name. */
export function EntryBlock({ block, columnTitle, timeline }: EntryBlockProps): ReactNode {
  const { entry } = block;
  const { details, problemDescriptions } = entry;
  const { isHorizontal } = timeline;
  const openRoute = useOpenRoute();
  const isUnsent = useIsUnsent(entry.id);

  const [title = "", ...entryLines] = listEntryLines(entry);
  const lines = [
    ...problemDescriptions,
    ...(isUnsent ? [UNSENT_STATUS.label] : []),
    ...entryLines.filter((line) => line !== columnTitle),
    formatInterval(entry),
  ];
  const lineCount = Math.floor(countMinutesBetween(block.start, block.end) / MINUTES_PER_LINE);
  const visibleLines = isHorizontal ? [] : lines.slice(0, Math.max(0, lineCount - 1));
  const hasProblem = problemDescriptions.length > 0;
  const tone = hasProblem ? "warning" : (details?.tone ?? "neutral");
  const frameProps = {
    "aria-label": [title, ...lines, columnTitle].join(", "),
    style: getFrame(timeline, block),
  };

  const content = (
    <Box
      flex={1}
      overflow="hidden"
      justifyContent={isHorizontal ? "center" : "flex-start"}
      borderLeftWidth={3}
      borderLeftColor={tone}
      backgroundColor={details ? `${tone}Tint` : "border"}
      style={BLOCK_STYLE}
    >
      <BoardText color="text" fontFamily={FONTS.extraBold} fontSize={isHorizontal ? 12 : 13}>
        {hasProblem && <Icon name="warning" color="warning" size={12} />}
        {hasProblem && " "}
        {isHorizontal ? getFirstName(title) : title}
      </BoardText>
      {visibleLines.map((line, index) => (
        <BoardText key={index} color={tone}>
          {line}
        </BoardText>
      ))}
    </Box>
  );
  return details ? (
    <PlainTouchable {...frameProps} onPress={() => openRoute(details.route)}>
      {content}
    </PlainTouchable>
  ) : (
    <Box {...frameProps} accessible>
      {content}
    </Box>
  );
}
