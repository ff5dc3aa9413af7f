import type { Tone } from "@/constants/theme";
import { REPEAT_LABELS } from "@/lib/bookings/descriptions";
import type { Occurrence } from "@/lib/bookings/series/series";
import {
  getLatestDate,
  listPatternDates,
  type Pattern,
  PATTERN_FIRST_WEEKDAY,
} from "@/lib/bookings/series/series-pattern";
import type { DateFormatter } from "@/lib/core/date-formatter";
import { countDaysBetween, getWeekday, listWeekdays } from "@/lib/core/dates";
import { formatList } from "@/lib/core/text";
import type { SeriesRecord } from "@/types/api.generated";

/** A pattern is given only if it is this many times shorter than the list of its dates. */
const MIN_PATTERN_RATIO = 3;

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
  const weekdayNames = listWeekdays(PATTERN_FIRST_WEEKDAY)
    .filter((weekday) => nextDates.some((date) => getWeekday(date) === weekday))
    .map((weekday) => formatWeekday(weekday, "longWeekday"));
  return `${repeatWeeks === 2 ? "other " : ""}${formatList(weekdayNames)}`;
}

/** Gives "Jan 12 and Jan 19", or "Every Tuesday, Jan 12 – Mar 30, except Feb 2". */
export function describeDates(dates: string[], dateFormatter: DateFormatter): string {
  const { formatDateList, formatDateRange } = dateFormatter;
  const sortedDates = [...new Set(dates)].sort();
  const lastDate = getLatestDate(sortedDates);
  const [firstDate = lastDate] = sortedDates;
  const weekdayCount = new Set(sortedDates.map(getWeekday)).size;
  for (const repeatWeeks of [1, 2] as const) {
    const pattern = { nextDates: sortedDates, repeatWeeks };
    const gaps = listPatternDates(pattern, lastDate).filter((date) => !sortedDates.includes(date));
    if (MIN_PATTERN_RATIO * (weekdayCount + gaps.length) >= sortedDates.length) continue;
    const exceptions = gaps.length > 0 ? `, except ${formatDateList(gaps)}` : "";
    const days = describePatternDays(pattern, dateFormatter);
    return `Every ${days}, ${formatDateRange(firstDate, lastDate)}${exceptions}`;
  }
  return formatDateList(sortedDates);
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
