import type { DateFormatter } from "@/lib/core/date-formatter";
import type { BarnRecords } from "@/lib/core/records";
import { foldIntoQueue } from "@/lib/sync/folding";
import { describeMutation } from "@/lib/sync/mutation-descriptions";
import { addMissingRecords } from "@/lib/sync/optimistic/list-edits";
import { type QueuedMutation, type QueueItem, resolveStoredCreations } from "@/lib/sync/queue";
import { applyQueue, type ProfileState } from "@/stores/profile-store";
import type { BookingRecord } from "@/types/api.generated";

/**
 * Returns the queue of `state` with `items` described, and folded in or appended.
 * `namedBookings` lets a description name a booking that is too old for the store.
 */
export function extendQueue(
  state: ProfileState,
  items: QueueItem[],
  namedBookings: BookingRecord[],
  dateFormatter: DateFormatter,
): QueuedMutation[] {
  const { confirmedRecords, deviceProfile } = state;
  const previewQueue = (queue: QueueItem[]): BarnRecords =>
    applyQueue(confirmedRecords, { deviceProfile, queue });
  let { queue, records } = state;
  for (const item of items) {
    queue = addMissingDescriptions(
      { ...records, bookings: addMissingRecords(records.bookings, namedBookings) },
      foldIntoQueue(queue, item, previewQueue),
      dateFormatter,
    );
    records = applyQueue(records, { deviceProfile, queue: [item] });
  }
  return resolveStoredCreations(queue, confirmedRecords);
}

/** Describes the items that are new, rewritten, or from a version that stored no description. */
export function addMissingDescriptions(
  records: BarnRecords,
  queue: QueueItem[],
  dateFormatter: DateFormatter,
): QueuedMutation[] {
  return queue.map((item) =>
    hasDescription(item)
      ? item
      : { ...item, description: describeMutation(records, item.mutation, dateFormatter) },
  );
}

function hasDescription(item: QueueItem): item is QueuedMutation {
  return item.description !== undefined;
}
