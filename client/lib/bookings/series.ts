// Repeating bookings and classes. Each occurrence is its own record, and they share a `seriesId`.
import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import {
  type ConflictCode,
  findBookingConflict,
  type RuleContext,
} from "@/lib/booking-rules/rules";
import type { ScheduleEntry } from "@/lib/booking-rules/schedule";
import { findById, groupByKey, sortChronologically } from "@/lib/core/collections";
import { countDaysBetween, shiftDate } from "@/lib/core/dates";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { isStaffForBooking } from "@/lib/permissions";
import type { BookingRecord, GroupClassRecord, NewBooking } from "@/types/api.generated";

const ENDING_SERIES_DAY_COUNT = 21;
export const DEFAULT_REPEAT_WEEK_COUNT = 12;

export type RepeatWeeks = NonNullable<BookingRecord["repeatWeeks"]>;

export interface Repeat {
  repeatWeeks: RepeatWeeks;
  untilDate: string;
}

export type SeriesScope = "single" | "following";

export type Occurrence = BookingRecord | GroupClassRecord;

export interface SkippedEntry extends ScheduleEntry {
  code: ConflictCode;
}

export interface Plan<Item> {
  accepted: Item[];
  skipped: SkippedEntry[];
  /** Includes the accepted items, so that seats can be planned after their classes. */
  context: RuleContext;
}

/** Lists `firstDate` and its repeats up to and including `repeat.untilDate`. */
export function listRepeatDates(firstDate: string, repeat: Repeat | null): string[] {
  if (!repeat) return [firstDate];
  const stepDays = 7 * repeat.repeatWeeks;
  const repeatCount = Math.max(
    0,
    Math.floor(countDaysBetween(firstDate, repeat.untilDate) / stepDays),
  );
  return Array.from({ length: repeatCount + 1 }, (_, index) =>
    shiftDate(firstDate, index * stepDays),
  );
}

/** Lists `occurrence` and, for the scope "following", the later booked ones of its series. */
export function listOccurrencesInScope<T extends Occurrence>(
  candidates: readonly T[],
  occurrence: T,
  scope: SeriesScope,
): T[] {
  if (scope === "single" || occurrence.seriesId === null) return [occurrence];
  const laterOccurrences = candidates.filter(
    (other) =>
      other.seriesId === occurrence.seriesId &&
      other.id !== occurrence.id &&
      other.state === "booked" &&
      other.date >= occurrence.date &&
      getSeriesKey(other) === getSeriesKey(occurrence),
  );
  return [occurrence, ...sortChronologically(laterOccurrences)];
}

export function hasFollowingOccurrences<T extends Occurrence>(
  candidates: readonly T[],
  occurrence: T,
): boolean {
  return listOccurrencesInScope(candidates, occurrence, "following").length > 1;
}

/** Includes the client, so that a change to one rider's seats never reaches another's. */
function getSeriesKey(occurrence: Occurrence): string {
  return `${occurrence.seriesId} ${"clientProfileId" in occurrence ? occurrence.clientProfileId : ""}`;
}

/** Returns a copy of `context` whose schedule lacks the stored copies of `items`. */
export function removeEntries(context: RuleContext, items: readonly { id: string }[]): RuleContext {
  const itemIds = new Set(items.map(({ id }) => id));
  const entriesByDate = new Map(
    [...context.schedule.entriesByDate].map(([date, entries]) => [
      date,
      entries.filter(({ id }) => !itemIds.has(id)),
    ]),
  );
  return { ...context, schedule: { ...context.schedule, entriesByDate } };
}

/**
 * Checks `items` in order, each with the earlier accepted ones in the schedule. As on the server,
 * their stored copies are removed first, so that a series can move onto its own dates.
 */
export function planEntries<Item extends { id: string }>(
  items: readonly Item[],
  buildEntry: (item: Item) => ScheduleEntry,
  context: RuleContext,
): Plan<Item> {
  const plan: Plan<Item> = { accepted: [], skipped: [], context: removeEntries(context, items) };
  const { entriesByDate } = plan.context.schedule;
  for (const item of items) {
    const entry = buildEntry(item);
    const code = findBookingConflict(entry, plan.context);
    if (code) {
      plan.skipped.push({ ...entry, code });
    } else {
      plan.accepted.push(item);
      entriesByDate.set(entry.date, [...(entriesByDate.get(entry.date) ?? []), entry]);
    }
  }
  return plan;
}

export function planBookings<Booking extends NewBooking>(
  bookings: readonly Booking[],
  context: RuleContext,
): Plan<Booking> {
  return planEntries(bookings, buildBookingEntry, context);
}

/** Lists the booked classes that follow the class of `seat` in that class's series. */
export function listClassesAfterSeat(
  records: BarnRecords,
  seat: BookingRecord,
): GroupClassRecord[] {
  const groupClass = findById(records.groupClasses, seat.groupClassId);
  if (!groupClass) return [];
  return listOccurrencesInScope(records.groupClasses, groupClass, "following").slice(1);
}

export interface EndingSeries {
  seriesId: string;
  /** The last occurrence that is still booked. */
  lastOccurrence: Occurrence;
}

/** Lists the series in their last three weeks that `viewer` can extend. */
export function listEndingSeries(
  records: BarnRecords,
  viewer: Profile,
  today: string,
): EndingSeries[] {
  const ownClasses = records.groupClasses.filter((item) => isStaffForBooking(viewer, item));
  const upcomingOccurrences = sortChronologically<Occurrence>(
    [...records.bookings, ...ownClasses].filter(
      ({ seriesId, date }) => seriesId !== null && date >= today,
    ),
  );
  return [...groupByKey(upcomingOccurrences, getSeriesKey).values()].flatMap((occurrences) => {
    const lastOccurrence = occurrences.filter(({ state }) => state === "booked").at(-1);
    // Cancelled dates count towards the end, so that a series which was stopped is not offered.
    const finalOccurrence = occurrences.at(-1);
    if (!lastOccurrence?.seriesId || !finalOccurrence) return [];
    const isEnding = countDaysBetween(today, finalOccurrence.date) < ENDING_SERIES_DAY_COUNT;
    return isEnding && !isSeatInFinalClass(records, finalOccurrence)
      ? [{ seriesId: lastOccurrence.seriesId, lastOccurrence }]
      : [];
  });
}

function isSeatInFinalClass(records: BarnRecords, occurrence: Occurrence): boolean {
  return (
    "groupClassId" in occurrence &&
    occurrence.groupClassId !== null &&
    listClassesAfterSeat(records, occurrence).length === 0
  );
}
