import type { ReactNode } from "react";
import { Pressable, StyleSheet, type ViewStyle } from "react-native";

import { Box } from "@/components/base/Box";
import { useColors } from "@/hooks/useColors";
import { useOpenTab } from "@/hooks/useOpenRoute";
import { useWritePermission } from "@/hooks/usePermissions";
import { useRecords } from "@/hooks/useProfileSession";
import { countMinutesBetween } from "@/lib/core/dates";
import { canScheduleLessons } from "@/lib/permissions";
import { BoardText } from "@/screens/home/board/BoardText";
import { EntryBlock } from "@/screens/home/board/EntryBlock";
import type { BoardColumn } from "@/screens/home/board/model/columns";
import type { BoardEntry } from "@/screens/home/board/model/entries";
import { type Block, clipIntervals, listFreeCells } from "@/screens/home/board/model/layout";
import type { UnavailableRange } from "@/screens/home/board/model/unavailability";
import { HourLines } from "@/screens/home/board/TimeAxis";
import { useBoardMetrics } from "@/screens/home/board/useBoardMetrics";
import { formatInterval, formatTime } from "@/services/locale";
import type { TimeRange } from "@/types/api.generated";

/** A long interval repeats its label, so that one is in view at any scroll offset. */
const MINUTES_PER_LABEL = 120;

interface ColumnBodyProps {
  column: BoardColumn;
  blocks: Block<BoardEntry>[];
  date: string;
  range: TimeRange;
}

export function ColumnBody({ column, blocks, date, range }: ColumnBodyProps): ReactNode {
  const openTab = useOpenTab();
  const colors = useColors();
  const canSchedule = useWritePermission(canScheduleLessons);
  const { minuteHeight } = useBoardMetrics();
  const { title, unavailableRanges, prefill } = column;
  const freeCells =
    prefill && canSchedule ? listFreeCells(range, [...unavailableRanges, ...blocks]) : [];
  const { trainerHours } = useRecords();
  // In a venue's or horse's column, the trainer is not known until the rider is picked.
  const slotLengths = trainerHours
    .filter(
      ({ trainerProfileId }) =>
        trainerProfileId === (prefill?.trainerProfileId ?? trainerProfileId),
    )
    .map(({ slotMinutes }) => slotMinutes);

  /** Shortens the lesson if the trainer's usual length does not fit. */
  function openBookingForm(start: string, freeMinutes: number): void {
    const slotMinutes = freeMinutes < Math.max(...slotLengths) ? freeMinutes : undefined;
    openTab({ screen: "Lesson", params: { ...prefill, date, start, slotMinutes } });
  }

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
      {clipIntervals(unavailableRanges, range).map((interval) => (
        <Box
          key={interval.start}
          accessible
          aria-label={`${title}, ${formatInterval(interval)}, ${interval.label}`}
          overflow="hidden"
          style={getFrame(interval)}
        >
          <UnavailableFill interval={interval} />
        </Box>
      ))}
      <HourLines range={range} />
      {/* A day has hundreds of cells, so they omit the animation of `Touchable`. */}
      {freeCells.map((cell) => (
        <Pressable
          key={cell.start}
          role="button"
          aria-label={`Book ${title} at ${formatTime(cell.start)}`}
          onPress={() => openBookingForm(cell.start, cell.freeMinutes)}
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

function UnavailableFill({ interval }: { interval: UnavailableRange }): ReactNode {
  const { minuteHeight } = useBoardMetrics();
  const labelCount = Math.ceil(
    countMinutesBetween(interval.start, interval.end) / MINUTES_PER_LABEL,
  );
  return (
    <>
      <Box backgroundColor="border" opacity={0.45} style={StyleSheet.absoluteFill} />
      {Array.from({ length: labelCount }, (_, index) => (
        <Box key={index} height={MINUTES_PER_LABEL * minuteHeight} padding="xs">
          <BoardText textAlign="center">{interval.label}</BoardText>
        </Box>
      ))}
    </>
  );
}
