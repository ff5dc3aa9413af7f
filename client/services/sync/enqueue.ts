import type { DateFormatter } from "@/lib/core/date-formatter";
import type { BarnRecords } from "@/lib/core/records";
import { foldIntoQueue } from "@/lib/sync/folding";
import { describeMutation } from "@/lib/sync/mutation-descriptions";
import { type QueuedMutation, type QueueItem, resolveStoredCreations } from "@/lib/sync/queue";
import { applyQueue, type ProfileState } from "@/stores/profile-store";

type ConfirmedState = Pick<ProfileState, "confirmedRecords" | "deviceProfile">;

/** Returns the queue of `state` with `items` described, and folded in or appended. */
export function extendQueue(
  state: ProfileState,
  items: QueueItem[],
  dateFormatter: DateFormatter,
): QueuedMutation[] {
  const { confirmedRecords, deviceProfile } = state;
  let queue: QueueItem[] = state.queue;
  let { records } = state;
  for (const item of items) {
    const description = describeMutation(records, item.mutation, dateFormatter);
    queue = foldIntoQueue(queue, { ...item, description }, (part) => previewQueue(state, part));
    records = applyQueue(records, { deviceProfile, queue: [item] });
  }
  return resolveStoredCreations(
    addMissingDescriptions(state, queue, dateFormatter),
    confirmedRecords,
  );
}

/** Describes the items that were folded, or queued by a version that stored no description. */
export function addMissingDescriptions(
  state: ConfirmedState,
  queue: QueueItem[],
  dateFormatter: DateFormatter,
): QueuedMutation[] {
  return queue.map((item, index) => {
    if (hasDescription(item)) return item;
    const records = previewQueue(state, queue.slice(0, index));
    return { ...item, description: describeMutation(records, item.mutation, dateFormatter) };
  });
}

function hasDescription(item: QueueItem): item is QueuedMutation {
  return item.description !== undefined;
}

function previewQueue(
  { confirmedRecords, deviceProfile }: ConfirmedState,
  queue: QueueItem[],
): BarnRecords {
  return applyQueue(confirmedRecords, { deviceProfile, queue });
}
