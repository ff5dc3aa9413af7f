import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Box } from "@/components/base/Box";
import { countMinutesBetween } from "@/lib/core/dates";
import { BoardText } from "@/screens/home/board/BoardText";
import { EntryBlock } from "@/screens/home/board/EntryBlock";
import { FreeTime } from "@/screens/home/board/FreeTime";
import type { BoardColumn } from "@/screens/home/board/model/columns";
import type { BoardEntry } from "@/screens/home/board/model/entries";
import { type Block, clipIntervals } from "@/screens/home/board/model/layout";
import { getFrame, type Timeline } from "@/screens/home/board/model/timeline";
import type { UnavailableRange } from "@/screens/home/board/model/unavailability";
import { formatInterval } from "@/services/locale";

/** A long interval repeats its label, so that one is in view at any scroll offset. */
const MINUTES_PER_LABEL = 240;

interface ColumnBodyProps {
  column: BoardColumn;
  blocks: Block<BoardEntry>[];
  timeline: Timeline;
}

export function ColumnBody({ column, blocks, timeline }: ColumnBodyProps): ReactNode {
  const { title, unavailableRanges } = column;
  return (
    <>
      {clipIntervals(unavailableRanges, timeline.range).map((interval) => (
        <UnavailableBlock
          key={interval.start}
          title={title}
          interval={interval}
          timeline={timeline}
        />
      ))}
      <FreeTime column={column} blocks={blocks} timeline={timeline} />
      {blocks.map((block) => (
        <EntryBlock key={block.entry.id} block={block} columnTitle={title} timeline={timeline} />
      ))}
    </>
  );
}

interface UnavailableBlockProps {
  title: string;
  interval: UnavailableRange;
  timeline: Timeline;
}

function UnavailableBlock({ title, interval, timeline }: UnavailableBlockProps): ReactNode {
  const { start, end, label } = interval;
  const labelCount = Math.ceil(countMinutesBetween(start, end) / MINUTES_PER_LABEL);
  return (
    <Box
      accessible
      aria-label={`${title}, ${formatInterval(interval)}, ${label}`}
      overflow="hidden"
      style={getFrame(timeline, interval)}
    >
      <Box backgroundColor="border" opacity={0.45} style={StyleSheet.absoluteFill} />
      {Array.from({ length: labelCount }, (_, index) => (
        <BoardText
          key={index}
          textAlign="center"
          padding="xs"
          style={{ height: MINUTES_PER_LABEL * timeline.minuteSize, flexShrink: 0 }}
        >
          {label}
        </BoardText>
      ))}
    </Box>
  );
}
