import type { QueuedMutation } from "@/lib/sync/queue";

/** All that remains of an erased profile's queue, because a description can name a rider. */
export interface LostChangeCounts {
  unsavedCount: number;
  /** The mutations of which the server may have stored some or all. */
  unconfirmedCount: number;
}

export function countLostChanges(queue: QueuedMutation[]): LostChangeCounts {
  const lostItems = queue.filter(({ outcome }) => outcome?.status !== "applied");
  const unconfirmedCount = lostItems.filter(
    ({ isAttempted, outcome }) => isAttempted && outcome?.status !== "rejected",
  ).length;
  return { unsavedCount: lostItems.length - unconfirmedCount, unconfirmedCount };
}
