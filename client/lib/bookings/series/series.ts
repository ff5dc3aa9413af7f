// Repeating bookings and classes. Each occurrence is its own record, whose `seriesId` names its series.
import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import {
  type ConflictCode,
  findBookingConflict,
  type RuleContext,
} from "@/lib/booking-rules/rules";
import type { ScheduleEntry } from "@/lib/booking-rules/schedule";
import {
  countWeeksBetween,
  getLastPatternDate,
  getPatternDate,
} from "@/lib/bookings/series/series-pattern";
import { findById, groupByKey, sortByKey, sortChronologically } from "@/lib/core/collections";
import { includesDate, shiftDate } from "@/lib/core/dates";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { canSeeBooking, isStaffForBooking } from "@/lib/permissions";
import type {
  BookingRecord,
  GroupClassRecord,
  NewBooking,
  NewGroupClass,
  SeriesRecord,
} from "@/types/api.generated";

const ENDING_SERIES_DAY_COUNT = 21;
/** The server books such a date of an open-ended series once the booking policy allows it. */
const TEMPORARY_CONFLICT_CODES: ConflictCode[] = ["too_far_ahead", "upcoming_limit_reached"];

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
      getPatternDate(other) >= getPatternDate(occurrence),
  );
  return [occurrence, ...sortByKey(laterOccurrences, getPatternDate)];
}

export function hasFollowingOccurrences<T extends Occurrence>(
  candidates: readonly T[],
  occurrence: T,
): boolean {
  return listOccurrencesInScope(candidates, occurrence, "following").length > 1;
}

export function isInOpenEndedSeries(records: BarnRecords, { seriesId }: Occurrence): boolean {
  return findById(records.series, seriesId)?.state === "openEnded";
}

/** Returns the series that `viewer` can change from `occurrence` on, if any date follows it. */
export function findEditableSeries(
  { records, viewer }: { records: BarnRecords; viewer: Profile },
  occurrence: Occurrence,
): SeriesRecord | undefined {
  const series = findById(records.series, occurrence.seriesId);
  if (!series || !canSeeBooking(viewer, series)) return undefined;
  const candidates =
    series.kind === "class"
      ? records.groupClasses.filter((other) => isStaffForBooking(viewer, other))
      : records.bookings;
  const hasLaterDates =
    series.state === "openEnded" || hasFollowingOccurrences<Occurrence>(candidates, occurrence);
  return hasLaterDates ? series : undefined;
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
  const plan = planEntries(bookings, buildBookingEntry, context);
  if (!plan.accepted.some(({ isOpenEnded }) => isOpenEnded)) return plan;
  const skipped = plan.skipped.filter(({ code }) => !TEMPORARY_CONFLICT_CODES.includes(code));
  return { ...plan, skipped };
}

/** Compares weeks, so that a rider who comes every two weeks skips the classes between. */
export function isSeatDue(
  { nextDates, repeatWeeks }: SeriesRecord,
  groupClass: NewGroupClass,
): boolean {
  return nextDates.some((date) => {
    const weekCount = countWeeksBetween(date, getPatternDate(groupClass));
    return weekCount >= 0 && weekCount % repeatWeeks === 0;
  });
}

/** Lists the booked classes into which `seatSeries` can be extended. */
export function listClassesAfterSeats(
  records: BarnRecords,
  seatSeries: SeriesRecord,
): GroupClassRecord[] {
  const groupClasses = records.groupClasses.filter(
    ({ seriesId, state }) =>
      seriesId !== null && seriesId === seatSeries.classSeriesId && state === "booked",
  );
  return sortChronologically(
    groupClasses.filter((groupClass) => isSeatDue(seatSeries, groupClass)),
  );
}

export interface EndingSeries {
  seriesId: string;
  /** The last occurrence that is still booked. */
  lastOccurrence: Occurrence;
}

/** Lists the fixed-term series in their last three weeks that `viewer` can extend. */
export function listEndingSeries(
  records: BarnRecords,
  viewer: Profile,
  today: string,
): EndingSeries[] {
  const period = { startDate: today, endDate: shiftDate(today, ENDING_SERIES_DAY_COUNT - 1) };
  const extendableSeries = records.series.filter(
    (series) =>
      series.state === "fixedTerm" &&
      canSeeBooking(viewer, series) &&
      includesDate(period, getLastPatternDate(series)) &&
      (series.kind !== "seat" || listClassesAfterSeats(records, series).length > 0),
  );
  const seriesIds = new Set<string | null>(extendableSeries.map(({ id }) => id));
  const occurrences = sortChronologically<Occurrence>(
    [...records.bookings, ...records.groupClasses].filter(
      ({ seriesId, state, date }) => seriesIds.has(seriesId) && state === "booked" && date >= today,
    ),
  );
  return [...groupByKey(occurrences, ({ seriesId }) => seriesId ?? "")].flatMap(
    ([seriesId, group]) => group.slice(-1).map((lastOccurrence) => ({ seriesId, lastOccurrence })),
  );
}
