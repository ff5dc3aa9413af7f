import type { ReactNode } from "react";
import { Pressable, StyleSheet, type ViewStyle } from "react-native";

import { Box } from "@/components/Box";
import { useColors } from "@/hooks/useColors";
import { useOpenTab } from "@/hooks/useOpenTab";
import type { BoardColumn } from "@/lib/board/columns";
import type { BoardEntry } from "@/lib/board/entries";
import { type Block, clipIntervals, listFreeCells } from "@/lib/board/layout";
import type { BoardShade } from "@/lib/board/shades";
import { countMinutesBetween } from "@/lib/dates";
import { formatInterval, formatTime } from "@/lib/format/dates";
import { BoardText } from "@/screens/home/board/BoardText";
import { EntryBlock } from "@/screens/home/board/EntryBlock";
import { HourLines } from "@/screens/home/board/TimeAxis";
import { useBoardMetrics } from "@/screens/home/board/useBoardMetrics";
import { useCanScheduleLessons } from "@/screens/home/useCanScheduleLessons";
import type { TimeRange } from "@/services/api/types.generated";

/** A long shade repeats its label, so that one is in view at any scroll offset. */
const MINUTES_PER_SHADE_LABEL = 120;

interface ColumnBodyProps {
  column: BoardColumn;
  blocks: Block<BoardEntry>[];
  date: string;
  range: TimeRange;
}

export function ColumnBody({ column, blocks, date, range }: ColumnBodyProps): ReactNode {
  const openTab = useOpenTab();
  const colors = useColors();
  const canScheduleLessons = useCanScheduleLessons();
  const { minuteHeight } = useBoardMetrics();
  const { title, shades, prefill } = column;
  const freeCells =
    prefill && canScheduleLessons ? listFreeCells(range, [...shades, ...blocks]) : [];

  function getFrame({ start, end }: TimeRange): ViewStyle {
    return {
      position: "absolute",
      top: countMinutesBetween(range.start, start) * minuteHeight,
      height: countMinutesBetween(start, end) * minuteHeight,
      width: "100%",
    };
  }

  return (
    <Box>
      {clipIntervals(shades, range).map((shade) => (
        <Box
          key={shade.start}
          accessible
          aria-label={`${title}, ${formatInterval(shade)}, ${shade.label}`}
          overflow="hidden"
          style={getFrame(shade)}
        >
          <ShadeFill shade={shade} />
        </Box>
      ))}
      <HourLines range={range} />
      {/* A day has hundreds of cells, so they do without the animation of `Touchable`. */}
      {freeCells.map((cell) => (
        <Pressable
          key={cell.start}
          role="button"
          aria-label={`Book ${title} at ${formatTime(cell.start)}`}
          onPress={() =>
            openTab({ screen: "Lesson", params: { ...prefill, date, start: cell.start } })
          }
          style={({ pressed }) => [
            getFrame(cell),
            pressed && { backgroundColor: colors.primaryTint },
          ]}
        />
      ))}
      {blocks.map((block) => {
        const laneWidth = 100 / block.laneCount;
        return (
          <Box
            key={block.entry.id}
            style={[
              getFrame(block),
              { left: `${block.laneIndex * laneWidth}%`, width: `${laneWidth}%` },
            ]}
          >
            <EntryBlock block={block} columnTitle={title} />
          </Box>
        );
      })}
    </Box>
  );
}

function ShadeFill({ shade }: { shade: BoardShade }): ReactNode {
  const { minuteHeight } = useBoardMetrics();
  const labelCount = Math.ceil(
    countMinutesBetween(shade.start, shade.end) / MINUTES_PER_SHADE_LABEL,
  );
  return (
    <>
      <Box backgroundColor="border" opacity={0.45} style={StyleSheet.absoluteFill} />
      {Array.from({ length: labelCount }, (_, index) => (
        <Box key={index} height={MINUTES_PER_SHADE_LABEL * minuteHeight} padding="xs">
          <BoardText textAlign="center">{shade.label}</BoardText>
        </Box>
      ))}
    </>
  );
}
