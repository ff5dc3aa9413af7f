// Date arithmetic on a series' pattern. `server/tackboard/bookings/series_pattern.py` repeats it.
import { countDaysBetween, getWeekStart, shiftDate } from "@/lib/core/dates";
import type { SeriesRecord } from "@/types/api.generated";

/** A pattern's weeks start on Monday, whatever the phone's locale. */
export const PATTERN_FIRST_WEEKDAY = 1;

export type RepeatWeeks = SeriesRecord["repeatWeeks"];

/** Each of `nextDates` repeats every `repeatWeeks` weeks. */
export type Pattern = Pick<SeriesRecord, "nextDates" | "repeatWeeks">;

export function getPatternDate(occurrence: { date: string; originalDate?: string | null }): string {
  return occurrence.originalDate ?? occurrence.date;
}

function countCycles(date: string, lastDate: string, repeatWeeks: RepeatWeeks): number {
  return Math.max(0, Math.floor(countDaysBetween(date, lastDate) / (7 * repeatWeeks)) + 1);
}

/** Lists the dates of `pattern` up to and including `lastDate`, in order. */
export function listPatternDates({ nextDates, repeatWeeks }: Pattern, lastDate: string): string[] {
  const dates = nextDates.flatMap((date) =>
    Array.from({ length: countCycles(date, lastDate, repeatWeeks) }, (_, index) =>
      shiftDate(date, 7 * repeatWeeks * index),
    ),
  );
  return [...new Set(dates)].sort();
}

/** Lists the first repeat of each of the pattern's dates after `lastDate`, in order. */
export function listDatesAfter({ nextDates, repeatWeeks }: Pattern, lastDate: string): string[] {
  const dates = nextDates.map((date) =>
    shiftDate(date, 7 * repeatWeeks * countCycles(date, lastDate, repeatWeeks)),
  );
  return [...new Set(dates)].sort();
}

export function countWeeksBetween(startDate: string, endDate: string): number {
  return (
    countDaysBetween(
      getWeekStart(startDate, PATTERN_FIRST_WEEKDAY),
      getWeekStart(endDate, PATTERN_FIRST_WEEKDAY),
    ) / 7
  );
}

/**
 * Returns what `date` becomes when the pattern changes from `oldDate` to `newDate`. Of several
 * weekdays, only that of `oldDate` changes. With one, `date` keeps its distance in calendar weeks,
 * so that it takes the new weekday even if an earlier change gave it another.
 */
export function shiftPatternDate(
  { nextDates, repeatWeeks }: Pattern,
  date: string,
  oldDate: string,
  newDate: string,
): string {
  if (nextDates.length > 1 && countDaysBetween(oldDate, date) % (7 * repeatWeeks) !== 0)
    return date;
  return shiftDate(newDate, 7 * countWeeksBetween(oldDate, date));
}

export function getLatestDate(dates: string[]): string {
  return dates.reduce((latestDate, date) => (date > latestDate ? date : latestDate));
}

/** Returns the last date that the series has reached. */
export function getLastPatternDate({ nextDates, repeatWeeks }: Pattern): string {
  return shiftDate(getLatestDate(nextDates), -7 * repeatWeeks);
}
