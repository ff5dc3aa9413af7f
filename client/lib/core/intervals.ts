// Arithmetic on ranges of `HH:mm` times that include their start and exclude their end.
import { sortByKey } from "@/lib/core/collections";
import { convertMinutesToTime, convertTimeToMinutes } from "@/lib/core/dates";
import type { TimeRange } from "@/types/api.generated";

export const WHOLE_DAY: TimeRange = { start: "00:00", end: "24:00" };

export function hasOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Sorts `intervals`, and joins those that touch or overlap. */
export function mergeIntervals(intervals: readonly TimeRange[]): TimeRange[] {
  const merged: TimeRange[] = [];
  for (const { start, end } of sortByKey(intervals, (interval) => interval.start)) {
    const previous = merged.at(-1);
    if (!previous || previous.end < start) {
      merged.push({ start, end });
    } else if (previous.end < end) {
      previous.end = end;
    }
  }
  return merged;
}

export function isCovered(interval: TimeRange, mergedIntervals: TimeRange[]): boolean {
  return mergedIntervals.some(({ start, end }) => start <= interval.start && interval.end <= end);
}

/** Returns the parts of the day that no interval covers. */
export function invertIntervals(intervals: readonly TimeRange[]): TimeRange[] {
  const gaps: TimeRange[] = [];
  let gapStart = WHOLE_DAY.start;
  for (const { start, end } of mergeIntervals(intervals)) {
    gaps.push({ start: gapStart, end: start });
    gapStart = end;
  }
  gaps.push({ start: gapStart, end: WHOLE_DAY.end });
  return gaps.filter(({ start, end }) => start < end);
}

/** Drops a remainder that is shorter than `stepMinutes`. */
export function splitInterval(interval: TimeRange, stepMinutes: number): TimeRange[] {
  const parts: TimeRange[] = [];
  const lastStart = convertTimeToMinutes(interval.end) - stepMinutes;
  for (let start = convertTimeToMinutes(interval.start); start <= lastStart; start += stepMinutes) {
    parts.push({
      start: convertMinutesToTime(start),
      end: convertMinutesToTime(start + stepMinutes),
    });
  }
  return parts;
}
