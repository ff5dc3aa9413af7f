// What waits for the user's attention in one profile.
import { listFailedMutations, listUnsentMutations } from "@/lib/sync/queue";
import type { ProfileState } from "@/stores/profile-store";

export function countUnreadMessages({ records, deviceProfile }: ProfileState): number {
  return records.notifications.filter(
    ({ createdAt }) => Date.parse(createdAt) > deviceProfile.inboxReadAtMs,
  ).length;
}

export function countRefusedChanges({ queue, deviceProfile }: ProfileState): number {
  const blockedCount = deviceProfile.isQueueBlocked ? listUnsentMutations(queue).length : 0;
  return listFailedMutations(queue).length + blockedCount;
}
