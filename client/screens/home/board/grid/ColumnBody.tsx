import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Box } from "@/components/base/Box";
import { BoardText } from "@/screens/home/board/BoardText";
import { EntryBlock } from "@/screens/home/board/EntryBlock";
import { FreeTime } from "@/screens/home/board/FreeTime";
import type { BoardColumn } from "@/screens/home/board/model/columns";
import type { BoardEntry } from "@/screens/home/board/model/entries";
import { type Block, clipIntervals, listLabelIntervals } from "@/screens/home/board/model/layout";
import { getFrame, type Timeline } from "@/screens/home/board/model/timeline";
import type { UnavailableRange } from "@/screens/home/board/model/unavailability";
import { formatInterval } from "@/services/locale";

const LABEL_SPACING = { minMinutes: 30, repeatMinutes: 180 };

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
          blocks={blocks}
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
  blocks: Block<BoardEntry>[];
  timeline: Timeline;
}

function UnavailableBlock({ title, interval, blocks, timeline }: UnavailableBlockProps): ReactNode {
  return (
    <Box
      accessible
      aria-label={`${title}, ${formatInterval(interval)}, ${interval.label}`}
      style={getFrame(timeline, interval)}
    >
      <Box backgroundColor="border" opacity={0.45} style={StyleSheet.absoluteFill} />
      {listLabelIntervals(interval, blocks, LABEL_SPACING).map((labelInterval) => (
        <BoardText
          key={labelInterval.start}
          textAlign="center"
          padding="xs"
          style={getFrame({ ...timeline, range: interval }, labelInterval)}
        >
          {interval.label}
        </BoardText>
      ))}
    </Box>
  );
}
