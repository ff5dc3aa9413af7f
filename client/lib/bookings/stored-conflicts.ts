// Checks bookings and classes that are already in the schedule, as `onlyIfInvalid` does.
import {
  buildBookingEntry,
  buildGroupClassEntry,
  buildSchedule,
} from "@/lib/booking-rules/build-schedule";
import { listEntries, type Schedule, type ScheduleEntry } from "@/lib/booking-rules/schedule";
import { planEntries, type SkippedEntry } from "@/lib/bookings/series/series";
import { groupByKey, sortByKey } from "@/lib/core/collections";
import { WHOLE_DAY } from "@/lib/core/intervals";
import type { BarnRecords } from "@/lib/core/records";

/** Checks `entries` in order against the rest of `schedule`, which takes precedence under a limit. */
export function listStoredConflicts(schedule: Schedule, entries: ScheduleEntry[]): SkippedEntry[] {
  return [...groupByKey(entries, ({ date }) => date)].flatMap(([date, dayEntries]) => {
    const context = {
      schedule: { ...schedule, entriesByDate: new Map([[date, listEntries(schedule, date)]]) },
      // The booking window never invalidates a stored entry, so each is checked on its own date.
      now: { date, time: WHOLE_DAY.start },
      isStaff: true,
    };
    return planEntries(dayEntries, (entry) => entry, context).skipped;
  });
}

/** Lists those of `ids` that break a rule. Room under a limit goes to classes, then to the first booked. */
export function listInvalidIds(records: BarnRecords, ids: string[]): string[] {
  const idSet = new Set(ids);
  const listByBookingOrder = <T extends { id: string; state: string; createdAt: string }>(
    items: T[],
  ): T[] =>
    sortByKey(
      items.filter(({ id, state }) => state === "booked" && idSet.has(id)),
      ({ createdAt }) => createdAt,
    );
  const entries = [
    ...listByBookingOrder(records.groupClasses).map(buildGroupClassEntry),
    ...listByBookingOrder(records.bookings).map(buildBookingEntry),
  ];
  return listStoredConflicts(buildSchedule(records), entries).map(({ id }) => id);
}
