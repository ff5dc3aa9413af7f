import { millisecondsInMinute } from "date-fns/constants";
import { memoize } from "es-toolkit/function/memoize";

import { convertToBarnTime } from "@/lib/core/barn-time";
import {
  convertTimeToMinutes,
  countDaysBetween,
  type DateRange,
  shiftDate,
} from "@/lib/core/dates";
import { isCovered, WHOLE_DAY } from "@/lib/core/intervals";
import type { Barn } from "@/lib/core/records";
import { formatList, preventLineBreaks } from "@/lib/core/text";
import type { BookingRecord, NewBooking, TimeRange } from "@/types/api.generated";

const DATE_STYLES = {
  /** 14 */
  day: { day: "numeric" },
  /** Thu */
  weekday: { weekday: "short" },
  /** Thursday */
  longWeekday: { weekday: "long" },
  /** January */
  month: { month: "long" },
  /** January 2027 */
  monthYear: { month: "long", year: "numeric" },
  /** Jan 14 */
  monthDay: { month: "short", day: "numeric" },
  /** Jan 14, 2027 */
  monthDayYear: { month: "short", day: "numeric", year: "numeric" },
  /** Thu, Jan 14 */
  short: { weekday: "short", month: "short", day: "numeric" },
  /** Thursday, January 14 */
  long: { weekday: "long", month: "long", day: "numeric" },
} as const;

type DateStyle = keyof typeof DATE_STYLES;

/** These also give the year of a date that is not in the current one. */
const STYLES_WITH_OPTIONAL_YEAR: DateStyle[] = ["monthDay", "short", "long"];

const RELATIVE_DAY_NAMES = new Map([
  [-1, "Yesterday"],
  [0, "Today"],
  [1, "Tomorrow"],
]);
const REFERENCE_SUNDAY = "2023-01-01";

/** Formats wall-clock dates and times as UTC, so that the phone's time zone never shifts them. */
export class DateFormatter {
  // Constructing a format, and each call to it, is slow on Hermes.
  private readonly dateFormatsByKey = new Map<string, (date: string) => string>();
  private readonly timeFormat: Intl.DateTimeFormat;

  /** `uses24HourClock` is null if the phone leaves the clock format to the language. */
  constructor(
    private readonly languageTag: string,
    uses24HourClock: boolean | null,
    private readonly getCurrentYear: () => number,
  ) {
    this.timeFormat = this.createFormat({
      // On a 24-hour clock, "2:30" could be taken for the afternoon.
      hour: uses24HourClock ? "2-digit" : "numeric",
      minute: "2-digit",
      ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? "h23" : "h12" }),
    });
  }

  formatDate = (date: string, style: DateStyle): string => {
    const needsYear =
      STYLES_WITH_OPTIONAL_YEAR.includes(style) && !date.startsWith(String(this.getCurrentYear()));
    const key = `${style} ${needsYear}`;
    const applyFormat =
      this.dateFormatsByKey.get(key) ??
      this.createDateFormat({ ...DATE_STYLES[style], ...(needsYear && { year: "numeric" }) });
    this.dateFormatsByKey.set(key, applyFormat);
    return applyFormat(date);
  };

  formatRelativeDate = (date: string, today: string): string =>
    RELATIVE_DAY_NAMES.get(countDaysBetween(today, date)) ?? this.formatDate(date, "short");

  /** Gives "today", "tomorrow" or "on Thu, Jan 14", for the middle of a sentence. */
  formatDatePhrase = (date: string, today: string): string =>
    ["today", "tomorrow"][countDaysBetween(today, date)] ?? `on ${this.formatDate(date, "short")}`;

  formatDateRange = (startDate: string, endDate: string): string => {
    if (startDate === endDate) return this.formatDate(startDate, "short");
    return `${this.formatDate(startDate, "monthDay")} – ${this.formatDate(endDate, "monthDay")}`;
  };

  /** Gives "Jan 18, Jan 20 and Jan 25", with no line break inside a date. */
  formatDateList = (dates: string[]): string =>
    formatList(dates.map((date) => preventLineBreaks(this.formatDate(date, "monthDay"))));

  formatWeekday = (weekday: number, style: "weekday" | "longWeekday"): string =>
    this.formatDate(shiftDate(REFERENCE_SUNDAY, weekday), style);

  // Before "PM", platforms put either a space that can break or a narrow one that the font lacks.
  formatTime = memoize((time: string): string =>
    preventLineBreaks(this.timeFormat.format(convertTimeToMinutes(time) * millisecondsInMinute)),
  );

  /** Splits "4:00 PM" into its digits and its period, which is empty on a 24-hour clock. */
  formatTimeParts = (time: string): { digits: string; period: string } => {
    const text = this.formatTime(time);
    const digits = /\d+\D\d+/.exec(text)?.[0] ?? text;
    return { digits, period: text.replace(digits, "").trim() };
  };

  /** Gives "6:00 – 7:00 PM", naming the period once if both ends share it. */
  formatInterval = ({ start, end }: TimeRange): string => {
    const { digits, period } = this.formatTimeParts(start);
    // 24:00 has the morning's period, but belongs to the next day.
    const sharesPeriod = end !== WHOLE_DAY.end && period === this.formatTimeParts(end).period;
    return `${sharesPeriod ? digits : this.formatTime(start)} – ${this.formatTime(end)}`;
  };

  /** Gives "4 PM" or "4:30 PM". A 24-hour clock keeps its minutes. */
  formatCompactTime = (time: string): string => {
    const text = this.formatTime(time);
    return this.formatTimeParts(time).period ? text.replace(":00", "") : text;
  };

  /** Gives "9 AM – 12 PM" or "3 – 6:30 PM". A 24-hour clock keeps its minutes. */
  formatCompactRange = (range: TimeRange): string => {
    if (isCovered(WHOLE_DAY, [range])) return "All day";
    const { start, end } = range;
    const text =
      end === WHOLE_DAY.end ? `${this.formatTime(start)} – midnight` : this.formatInterval(range);
    return this.formatTimeParts(start).period ? text.replace(/:00/g, "") : text;
  };

  formatBlockedTimes = (period: DateRange & TimeRange): string => {
    const { startDate, start, endDate, end } = period;
    if (startDate === endDate || isCovered(WHOLE_DAY, [period]))
      return this.formatCompactRange(period);
    const endTime = end === WHOLE_DAY.end ? "midnight" : this.formatTime(end);
    return `${this.formatDate(startDate, "weekday")} ${this.formatTime(start)} – ${this.formatDate(endDate, "weekday")} ${endTime}`;
  };

  formatBookingTime = ({ start, end }: Pick<BookingRecord, "start" | "end">): string =>
    start && end ? this.formatInterval({ start, end }) : "All day";

  /** Gives "Tue, Jan 12 at 10:00 AM", or only the date for a training day. */
  formatStart = ({ date, start }: Pick<NewBooking, "date" | "start">): string => {
    const dateText = this.formatDate(date, "short");
    return start ? `${dateText} at ${this.formatTime(start)}` : dateText;
  };

  formatInstant = (instant: string, timeZone: string): string => {
    const { date, time } = convertToBarnTime(Date.parse(instant), timeZone);
    return this.formatStart({ date, start: time });
  };

  formatBarnDate = (instant: string, barn: Barn): string =>
    this.formatDate(convertToBarnTime(Date.parse(instant), barn.timeZone).date, "monthDayYear");

  private createDateFormat(options: Intl.DateTimeFormatOptions): (date: string) => string {
    const dateFormat = this.createFormat(options);
    return memoize((date: string) => dateFormat.format(Date.parse(date)));
  }

  private createFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    return new Intl.DateTimeFormat(this.languageTag, { ...options, timeZone: "UTC" });
  }
}
