import { type BarnTime, isAtOrBefore } from "@/lib/barn-time";
import { sortByName, sortChronologically } from "@/lib/collections";
import { type DateRange, includesDate } from "@/lib/dates";
import { WHOLE_DAY } from "@/lib/intervals";
import type { MutationDraft } from "@/lib/mutations/queue";
import type { BarnRecords } from "@/lib/records";
import { getProfileName } from "@/lib/selectors";
import type { BookingRecord, GroupClassRecord } from "@/services/api/types.generated";

/** A lesson, a training day or a whole class, which stands for its seats. */
export type CancellableItem = BookingRecord | GroupClassRecord;

/** A null id matches every trainer or venue. */
export interface CancellationFilter extends DateRange {
  trainerProfileId: string | null;
  venueId: string | null;
}

export function isGroupClass(item: CancellableItem): item is GroupClassRecord {
  return "capacity" in item;
}

/** Lists what is booked and has not ended, in chronological order. */
export function listCancellableItems(records: BarnRecords, now: BarnTime): CancellableItem[] {
  const bookings = records.bookings.filter(({ groupClassId }) => groupClassId === null);
  return sortChronologically(
    [...bookings, ...records.groupClasses].filter(
      ({ state, date, end }) =>
        state === "booked" && !isAtOrBefore({ date, time: end ?? WHOLE_DAY.end }, now),
    ),
  );
}

export function matchesFilter(item: CancellableItem, filter: CancellationFilter): boolean {
  return (
    includesDate(filter, item.date) &&
    (filter.trainerProfileId === null || item.trainerProfileId === filter.trainerProfileId) &&
    (filter.venueId === null || item.venueId === filter.venueId)
  );
}

/** Names each client once who has one of `items` or a seat in one. */
export function listClientNames(records: BarnRecords, items: CancellableItem[]): string[] {
  const itemIds = new Set(items.map(({ id }) => id));
  const clientIds = records.bookings
    .filter(({ id, groupClassId, state }) => state === "booked" && itemIds.has(groupClassId ?? id))
    .map(({ clientProfileId }) => clientProfileId);
  const names = [...new Set(clientIds)].map((id) => getProfileName(records, id));
  return sortByName(names, (name) => name);
}

/** One mutation for all `items`, so that the server sends each person one notification. */
export function buildCancellationDraft(items: CancellableItem[], reason: string): MutationDraft {
  return {
    type: "cancelBookings",
    payload: {
      bookingIds: items.filter((item) => !isGroupClass(item)).map(({ id }) => id),
      groupClassIds: items.filter(isGroupClass).map(({ id }) => id),
      reason: reason || null,
    },
  };
}
