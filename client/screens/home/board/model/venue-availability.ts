import { listBarnIntervals } from "@/lib/booking-rules/schedule";
import { countMinutesBetween } from "@/lib/core/dates";
import { hasOverlap, invertIntervals, isCovered, WHOLE_DAY } from "@/lib/core/intervals";
import { formatList, preventLineBreaks } from "@/lib/core/text";
import type { BoardColumn } from "@/screens/home/board/model/columns";
import type { BoardDay } from "@/screens/home/board/model/day";
import { CELL_MINUTES, clipIntervals } from "@/screens/home/board/model/layout";
import { formatCompactRange, formatCompactTime } from "@/services/locale";

/** Gives "free until 4 PM and from 6 PM". For today it covers only the time that is left. */
export function describeVenueAvailability(
  { schedule, date, now }: BoardDay,
  { entries, unavailableRanges }: BoardColumn,
): string {
  const barnIntervals = listBarnIntervals(schedule, date);
  const hasOpened = date === now.date && barnIntervals.some(({ start }) => start < now.time);
  const remainingTime = hasOpened ? { ...WHOLE_DAY, start: now.time } : WHOLE_DAY;
  const period = hasOpened ? "for the rest of the day" : "all day";
  const openIntervals = clipIntervals(barnIntervals, remainingTime);
  const firstTime = openIntervals[0]?.start;
  // A short gap between two bookings is too short to ride in.
  const freeIntervals = clipIntervals(
    invertIntervals([...entries, ...unavailableRanges]),
    remainingTime,
  ).filter(
    ({ start, end }) => start === firstTime || countMinutesBetween(start, end) >= CELL_MINUTES,
  );

  if (openIntervals.length === 0) return `closed ${period}`;
  if (openIntervals.every((open) => isCovered(open, freeIntervals))) return `free ${period}`;
  if (freeIntervals.length === 0) {
    const isBooked = entries.some((entry) => hasOverlap(entry, remainingTime));
    return `${isBooked ? "busy" : "blocked"} ${period}`;
  }
  const phrases = freeIntervals.map((free) => {
    if (free.start === firstTime) return `until ${formatCompactTime(free.end)}`;
    if (free.end === openIntervals.at(-1)?.end) return `from ${formatCompactTime(free.start)}`;
    return preventLineBreaks(formatCompactRange(free));
  });
  return `free ${formatList(phrases)}`;
}
