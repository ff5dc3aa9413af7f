import type { AgendaItem } from "@/lib/bookings/agenda";
import { sortByName } from "@/lib/core/collections";
import { type DateRange, includesDate } from "@/lib/core/dates";
import type { BarnRecords } from "@/lib/core/records";
import { getProfileName } from "@/lib/core/selectors";
import type { MutationDraft } from "@/types/mutations";

/** A null id matches every trainer or venue. */
export interface CancellationFilter extends DateRange {
  trainerProfileId: string | null;
  venueId: string | null;
}

export function matchesFilter(item: AgendaItem, filter: CancellationFilter): boolean {
  return (
    includesDate(filter, item.date) &&
    (filter.trainerProfileId === null || item.trainerProfileId === filter.trainerProfileId) &&
    (filter.venueId === null || item.venueId === filter.venueId)
  );
}

/** Names each client once who has one of `items` or a seat in one. */
export function listClientNames(records: BarnRecords, items: AgendaItem[]): string[] {
  const itemIds = new Set(items.map(({ id }) => id));
  const clientIds = records.bookings
    .filter(({ id, groupClassId, state }) => state === "booked" && itemIds.has(groupClassId ?? id))
    .map(({ clientProfileId }) => clientProfileId);
  const names = [...new Set(clientIds)].map((id) => getProfileName(records, id));
  return sortByName(names, (name) => name);
}

/** One mutation for all `items`, so that the server sends each person one notification. */
export function buildCancellationDraft(items: AgendaItem[], reason: string): MutationDraft {
  return {
    type: "cancelBookings",
    payload: {
      bookingIds: items.filter(({ type }) => type === "booking").map(({ id }) => id),
      groupClassIds: items.filter(({ type }) => type === "groupClass").map(({ id }) => id),
      reason: reason || null,
    },
  };
}
