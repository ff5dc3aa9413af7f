// Wall-clock dates and times in the phone's locale. They are formatted as UTC, so that the phone's
// own time zone never shifts them.
import { millisecondsInMinute } from "date-fns/constants";

import { LANGUAGE_TAG, USES_24_HOUR_CLOCK } from "@/constants/locale";
import { convertToBarnTime } from "@/lib/barn-time";
import { convertTimeToMinutes, countDaysBetween, shiftDate } from "@/lib/dates";
import { formatList, preventLineBreaks } from "@/lib/format/text";
import { WHOLE_DAY } from "@/lib/intervals";
import type { Barn } from "@/lib/records";
import type { NewBooking, TimeRange } from "@/services/api/types.generated";

function createFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(LANGUAGE_TAG, { ...options, timeZone: "UTC" });
}

const DATE_FORMATTERS = {
  /** 14 */
  day: createFormatter({ day: "numeric" }),
  /** Thu */
  weekday: createFormatter({ weekday: "short" }),
  /** Thursday */
  longWeekday: createFormatter({ weekday: "long" }),
  /** January */
  month: createFormatter({ month: "long" }),
  /** January 2027 */
  monthYear: createFormatter({ month: "long", year: "numeric" }),
  /** Jan 14 */
  monthDay: createFormatter({ month: "short", day: "numeric" }),
  /** Jan 14, 2027 */
  monthDayYear: createFormatter({ month: "short", day: "numeric", year: "numeric" }),
  /** Thu, Jan 14 */
  short: createFormatter({ weekday: "short", month: "short", day: "numeric" }),
  /** Thursday, January 14 */
  long: createFormatter({ weekday: "long", month: "long", day: "numeric" }),
};

const TIME_FORMATTER = createFormatter({
  // On a 24-hour clock, "2:30" could be taken for the afternoon.
  hour: USES_24_HOUR_CLOCK ? "2-digit" : "numeric",
  minute: "2-digit",
  ...(USES_24_HOUR_CLOCK !== null && { hourCycle: USES_24_HOUR_CLOCK ? "h23" : "h12" }),
});

const RELATIVE_DAY_NAMES = new Map([
  [-1, "Yesterday"],
  [0, "Today"],
  [1, "Tomorrow"],
]);
const REFERENCE_SUNDAY = "2023-01-01";

export function formatDate(date: string, style: keyof typeof DATE_FORMATTERS): string {
  return DATE_FORMATTERS[style].format(Date.parse(date));
}

export function formatRelativeDate(date: string, today: string): string {
  return RELATIVE_DAY_NAMES.get(countDaysBetween(today, date)) ?? formatDate(date, "short");
}

export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) return formatDate(startDate, "short");
  return `${formatDate(startDate, "monthDay")} – ${formatDate(endDate, "monthDay")}`;
}

export function formatWeekday(weekday: number, style: "weekday" | "longWeekday"): string {
  return formatDate(shiftDate(REFERENCE_SUNDAY, weekday), style);
}

export function formatTime(time: string): string {
  // Before "PM", platforms put either a space that can break or a narrow one that the font lacks.
  return preventLineBreaks(
    TIME_FORMATTER.format(convertTimeToMinutes(time) * millisecondsInMinute),
  );
}

/** Splits "4:00 PM" into its digits and its period, which is empty on a 24-hour clock. */
export function formatTimeParts(time: string): { digits: string; period: string } {
  const text = formatTime(time);
  const digits = /\d+\D\d+/.exec(text)?.[0] ?? text;
  return { digits, period: text.replace(digits, "").trim() };
}

/** Gives "6:00 – 7:00 PM", naming the period once if both ends share it. */
export function formatInterval({ start, end }: TimeRange): string {
  const startParts = formatTimeParts(start);
  // 24:00 has the morning's period, but belongs to the next day.
  const sharesPeriod = end !== WHOLE_DAY.end && startParts.period === formatTimeParts(end).period;
  return `${sharesPeriod ? startParts.digits : formatTime(start)} – ${formatTime(end)}`;
}

/** Gives "Tue, Jan 12 at 10:00 AM", or only the date for a training day. */
export function formatStart({ date, start }: Pick<NewBooking, "date" | "start">): string {
  const dateText = formatDate(date, "short");
  return start ? `${dateText} at ${formatTime(start)}` : dateText;
}

export function formatInstant(instant: string, timeZone: string): string {
  const { date, time } = convertToBarnTime(Date.parse(instant), timeZone);
  return formatStart({ date, start: time });
}

export function formatBarnDate(instant: string, barn: Barn): string {
  return formatDate(convertToBarnTime(Date.parse(instant), barn.timeZone).date, "monthDayYear");
}

/** Gives "Jan 18, Jan 20 and Jan 25", with no line break inside a date. */
export function formatDateList(dates: string[]): string {
  return formatList(dates.map((date) => preventLineBreaks(formatDate(date, "monthDay"))));
}
