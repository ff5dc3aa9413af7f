// A form's choice of how a series repeats, and the dates that it gives.
import { getBookingWindow } from "@/lib/booking-rules/rules";
import {
  getLatestDate,
  listPatternDates,
  type RepeatWeeks,
} from "@/lib/bookings/series/series-pattern";
import type { BarnTime } from "@/lib/core/barn-time";
import { clampDate, type DateRange, includesDate, shiftDate } from "@/lib/core/dates";
import type { NewBooking } from "@/types/api.generated";

/** How far ahead the server keeps an open-ended series booked. */
export const HORIZON_WEEK_COUNT = 16;
const DEFAULT_TERM_WEEK_COUNT = 12;

export interface RepeatEnd {
  isOpenEnded: boolean;
  /** Undefined until the user picks one. */
  untilDate?: string;
}

export interface Repeat extends RepeatEnd {
  repeatWeeks: RepeatWeeks;
}

export interface RepeatPeriod {
  /** The last date that the form books. */
  untilDate: string;
  /** The dates that the user can pick instead. */
  bounds: DateRange;
}

/** A picked `untilDate` gives way to the default once it lies before `minUntilDate`. */
export function resolveRepeatPeriod(
  { isOpenEnded, untilDate }: RepeatEnd,
  firstDate: string,
  minUntilDate: string,
  now: BarnTime,
): RepeatPeriod {
  const bookingWindow = getBookingWindow({ now, isStaff: true });
  const bounds = { ...bookingWindow, startDate: clampDate(minUntilDate, bookingWindow) };
  if (!isOpenEnded && untilDate && includesDate(bounds, untilDate)) return { untilDate, bounds };
  const defaultDate = isOpenEnded
    ? shiftDate(now.date, 7 * HORIZON_WEEK_COUNT)
    : shiftDate(firstDate, 7 * DEFAULT_TERM_WEEK_COUNT - 1);
  return { untilDate: clampDate(defaultDate, bounds), bounds };
}

/** Returns a period in which each of the sorted `firstDates` repeats at least once. */
export function resolveNewPeriod(
  repeat: Repeat,
  firstDates: string[],
  now: BarnTime,
): RepeatPeriod {
  const [firstDate = now.date] = firstDates;
  const minUntilDate = shiftDate(getLatestDate([firstDate, ...firstDates]), 7 * repeat.repeatWeeks);
  return resolveRepeatPeriod(repeat, firstDate, minUntilDate, now);
}

type OccurrenceDraft = Pick<NewBooking, "id" | "date" | "repeatWeeks" | "isOpenEnded">;

/** Lists `firstDates` and their repeats in order. A date is the placeholder for an id. */
export function listOccurrenceDrafts(
  firstDates: string[],
  repeat: Repeat | null,
  now: BarnTime,
): OccurrenceDraft[] {
  const singleDrafts = firstDates.map((date) => ({ id: date, date, repeatWeeks: null }));
  if (!repeat) return singleDrafts;
  const { repeatWeeks, isOpenEnded } = repeat;
  const { untilDate } = resolveNewPeriod(repeat, firstDates, now);
  const dates = listPatternDates({ nextDates: firstDates, repeatWeeks }, untilDate);
  // At the end of the booking window there is no room for a repeat.
  if (dates.length <= firstDates.length) return singleDrafts;
  return dates.map((date) => ({ id: date, date, repeatWeeks, isOpenEnded }));
}
