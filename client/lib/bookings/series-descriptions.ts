import type { Tone } from "@/constants/theme";
import { REPEAT_LABELS } from "@/lib/bookings/descriptions";
import type { Occurrence } from "@/lib/bookings/series";
import type { Pattern } from "@/lib/bookings/series-pattern";
import type { DateFormatter } from "@/lib/core/date-formatter";
import { countDaysBetween, getWeekday, listWeekdays } from "@/lib/core/dates";
import { formatList } from "@/lib/core/text";
import type { SeriesRecord } from "@/types/api.generated";

const MONDAY = 1;

export const SERIES_TONES: Record<SeriesRecord["kind"], Tone> = {
  lesson: "primary",
  training: "training",
  class: "class",
  seat: "class",
};

/** Gives what follows "every": "Tuesday", "other Tuesday" or "Monday and Friday". */
export function describePatternDays(
  { nextDates, repeatWeeks }: Pattern,
  { formatWeekday }: DateFormatter,
): string {
  const weekdayNames = listWeekdays(MONDAY)
    .filter((weekday) => nextDates.some((date) => getWeekday(date) === weekday))
    .map((weekday) => formatWeekday(weekday, "longWeekday"));
  return `${repeatWeeks === 2 ? "other " : ""}${formatList(weekdayNames)}`;
}

/** Gives "Moved from Tuesday", or undefined for an occurrence on its original date. */
export function describeMove(
  { date, originalDate }: Occurrence,
  { formatDate }: DateFormatter,
): string | undefined {
  if (originalDate === null || originalDate === date) return undefined;
  const isWithinWeek = Math.abs(countDaysBetween(originalDate, date)) < 7;
  return `Moved from ${formatDate(originalDate, isWithinWeek ? "longWeekday" : "monthDay")}`;
}

/** Gives "Every week" or "Moved from Tuesday", or undefined outside a series. */
export function findRepeatLabel(
  occurrence: Occurrence,
  dateFormatter: DateFormatter,
): string | undefined {
  if (occurrence.repeatWeeks === null) return undefined;
  return describeMove(occurrence, dateFormatter) ?? REPEAT_LABELS[occurrence.repeatWeeks];
}
