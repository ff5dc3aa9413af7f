import { maxBy } from "es-toolkit/array/maxBy";

import { sortChronologically } from "@/lib/core/collections";
import { countMinutesBetween } from "@/lib/core/dates";
import type { BoardColumn } from "@/screens/home/board/model/columns";
import type { BoardDay } from "@/screens/home/board/model/day";
import { isTimed } from "@/screens/home/board/model/entries";
import type { TimeRange } from "@/types/api.generated";

/**
 * Returns the whole hours from `range.start` to scroll past: up to today's next booking, or else
 * up to the `visibleHours` that hold the most. The viewer's own bookings take priority.
 */
export function getFocusHourIndex(
  { date, now }: BoardDay,
  columns: BoardColumn[],
  range: TimeRange,
  visibleHours: number,
): number {
  const timedEntries = sortChronologically(
    columns.flatMap(({ entries }) => entries.filter(isTimed)),
  );
  const ownEntries = timedEntries.filter(({ details }) => details);
  const candidates = ownEntries.length > 0 ? ownEntries : timedEntries;
  const countVisibleEntries = (first: TimeRange): number =>
    candidates.filter(
      ({ start, end }) =>
        start >= first.start && countMinutesBetween(first.start, end) <= visibleHours * 60,
    ).length;

  const isToday = date === now.date;
  const nextEntry = isToday ? candidates.find(({ end }) => end > now.time) : undefined;
  const entry = nextEntry ?? maxBy(candidates, countVisibleEntries);
  const time = entry?.start ?? (isToday ? now.time : range.start);
  return Math.max(0, Math.floor(countMinutesBetween(range.start, time) / 60));
}
