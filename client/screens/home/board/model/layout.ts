// The geometry of the Board's time grid.
import { sortByKey } from "@/lib/core/collections";
import { convertMinutesToTime, convertTimeToMinutes, countMinutesBetween } from "@/lib/core/dates";
import { hasOverlap, invertIntervals, splitInterval, WHOLE_DAY } from "@/lib/core/intervals";
import type { TimeRange } from "@/types/api.generated";

/** The length of a free cell, and the least that an entry is drawn with. */
export const CELL_MINUTES = 30;

/** The part of the next column that shows when the columns scroll sideways. */
const PARTIAL_COLUMN_FRACTION = 0.3;
const CLOSED_DAY_RANGE: TimeRange = { start: "08:00", end: "18:00" };

export interface Block<Entry> extends TimeRange {
  entry: Entry;
  laneIndex: number;
  laneCount: number;
}

/** Returns the whole hours that hold all of `intervals`. */
export function getGridRange(intervals: readonly TimeRange[]): TimeRange {
  if (intervals.length === 0) return CLOSED_DAY_RANGE;
  const times = intervals.flatMap(({ start, end }) => [start, end]);
  const hours = times.map((time) => convertTimeToMinutes(time) / 60);
  return {
    start: convertMinutesToTime(Math.floor(Math.min(...hours)) * 60),
    end: convertMinutesToTime(Math.ceil(Math.max(...hours)) * 60),
  };
}

/** Returns `minWidth` if all columns fit, and otherwise a width that cuts one at the edge. */
export function getColumnWidth(
  viewportWidth: number,
  columnCount: number,
  minWidth: number,
): number {
  if (columnCount * minWidth <= viewportWidth) return minWidth;
  const wholeCount = Math.max(1, Math.floor(viewportWidth / minWidth - PARTIAL_COLUMN_FRACTION));
  return Math.max(minWidth, Math.floor(viewportWidth / (wholeCount + PARTIAL_COLUMN_FRACTION)));
}

export function clipIntervals<T extends TimeRange>(intervals: readonly T[], range: TimeRange): T[] {
  return intervals
    .filter((interval) => hasOverlap(interval, range))
    .map((interval) => ({
      ...interval,
      start: interval.start > range.start ? interval.start : range.start,
      end: interval.end < range.end ? interval.end : range.end,
    }));
}

/** Lists the parts of `range` that are free for at least `CELL_MINUTES`. */
export function listBookableIntervals(
  range: TimeRange,
  occupied: readonly TimeRange[],
): TimeRange[] {
  return clipIntervals(invertIntervals(occupied), range).filter(
    ({ start, end }) => countMinutesBetween(start, end) >= CELL_MINUTES,
  );
}

/**
 * Lists where the label of `interval` has room between `blocks`. It repeats, so that one is in
 * view at any scroll offset.
 */
export function listLabelIntervals(
  interval: TimeRange,
  blocks: readonly TimeRange[],
  { minMinutes, repeatMinutes }: { minMinutes: number; repeatMinutes: number },
): TimeRange[] {
  return clipIntervals(invertIntervals(blocks), interval).flatMap((gap) => {
    const gapMinutes = countMinutesBetween(gap.start, gap.end);
    return gapMinutes < minMinutes ? [] : splitInterval(gap, Math.min(gapMinutes, repeatMinutes));
  });
}

/** Returns the time that an entry covers on the grid, which is at least `CELL_MINUTES`. */
function getDrawnInterval({ start, end }: TimeRange): TimeRange {
  const minimumEnd = convertMinutesToTime(
    Math.min(convertTimeToMinutes(start) + CELL_MINUTES, convertTimeToMinutes(WHOLE_DAY.end)),
  );
  return { start, end: end > minimumEnd ? end : minimumEnd };
}

/** Puts overlapping entries side by side. Entries linked by overlaps share one lane count. */
export function layOutBlocks<Entry extends TimeRange>(entries: readonly Entry[]): Block<Entry>[] {
  const clusters: Omit<Block<Entry>, "laneCount">[][] = [];
  let laneEnds: string[] = [];
  for (const entry of sortByKey(entries, ({ start }) => start)) {
    const { start, end } = getDrawnInterval(entry);
    if (laneEnds.every((laneEnd) => laneEnd <= start)) {
      clusters.push([]);
      laneEnds = [];
    }
    const freeLaneIndex = laneEnds.findIndex((laneEnd) => laneEnd <= start);
    const laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
    laneEnds[laneIndex] = end;
    clusters.at(-1)?.push({ entry, start, end, laneIndex });
  }
  return clusters.flatMap((blocks) => {
    const laneCount = Math.max(...blocks.map(({ laneIndex }) => laneIndex)) + 1;
    return blocks.map((block) => ({ ...block, laneCount }));
  });
}
