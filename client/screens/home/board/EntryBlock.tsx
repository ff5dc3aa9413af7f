import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Icon } from "@/components/base/Icon";
import { Touchable } from "@/components/base/Touchable";
import { FONTS } from "@/constants/theme";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useProfileState } from "@/hooks/useProfileSession";
import { UNSENT_STATUS } from "@/lib/bookings/descriptions";
import { countMinutesBetween } from "@/lib/core/dates";
import { BoardText } from "@/screens/home/board/BoardText";
import { type BoardEntry, listEntryLines } from "@/screens/home/board/model/entries";
import type { Block } from "@/screens/home/board/model/layout";
import { useBoardMetrics } from "@/screens/home/board/useBoardMetrics";
import { formatInterval } from "@/services/locale";

const BLOCK_STYLE = {
  margin: 2,
  paddingVertical: 3,
  paddingLeft: 5,
  paddingRight: 2,
  borderRadius: 8,
};
const VERTICAL_INSET = 2 * (BLOCK_STYLE.margin + BLOCK_STYLE.paddingVertical);

interface EntryBlockProps {
  block: Block<BoardEntry>;
  columnTitle: string;
}

export function EntryBlock({ block, columnTitle }: EntryBlockProps): ReactNode {
  const { entry } = block;
  const { details, problemDescriptions } = entry;
  const openRoute = useOpenRoute();
  const { minuteHeight, lineHeight } = useBoardMetrics();
  const isUnsent = useProfileState(({ unsentIds }) => unsentIds.has(entry.id));

  const [title, ...entryLines] = listEntryLines(entry);
  const lines = [
    ...problemDescriptions,
    ...(isUnsent ? [UNSENT_STATUS.label] : []),
    ...entryLines.filter((line) => line !== columnTitle),
    formatInterval(entry),
  ];
  const textHeight = countMinutesBetween(block.start, block.end) * minuteHeight - VERTICAL_INSET;
  const lineCapacity = Math.max(0, Math.floor(textHeight / lineHeight) - 1);
  const hasProblem = problemDescriptions.length > 0;
  const tone = hasProblem ? "warning" : (details?.tone ?? "neutral");
  const accessibilityLabel = [title, ...lines, columnTitle].join(", ");

  const content = (
    <Box
      flex={1}
      overflow="hidden"
      borderLeftWidth={3}
      borderLeftColor={tone}
      backgroundColor={details ? `${tone}Tint` : "border"}
      style={BLOCK_STYLE}
    >
      <Box flexDirection="row" alignItems="center" gap="xs">
        {hasProblem && <Icon name="warning" color="warning" size={13} />}
        <BoardText color="text" fontFamily={FONTS.extraBold} fontSize={13} flexShrink={1}>
          {title}
        </BoardText>
      </Box>
      {lines.slice(0, lineCapacity).map((line, index) => (
        <BoardText key={index} color={tone}>
          {line}
        </BoardText>
      ))}
    </Box>
  );
  return details ? (
    <Touchable flex={1} aria-label={accessibilityLabel} onPress={() => openRoute(details.route)}>
      {content}
    </Touchable>
  ) : (
    <Box flex={1} accessible aria-label={accessibilityLabel}>
      {content}
    </Box>
  );
}
