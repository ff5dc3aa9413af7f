import { useProfileState } from "@/hooks/useProfileSession";
import { listFailedMutations, listUnsentMutations } from "@/lib/sync/queue";

/** Tells whether the server has accepted all of `mutationIds`; a blocked queue counts as failed. */
export function useMutationStatus(mutationIds: string[]): "unsent" | "failed" | "sent" {
  return useProfileState(({ queue, deviceProfile }) => {
    const items = queue.filter(({ mutation }) => mutationIds.includes(mutation.id));
    if (listFailedMutations(items).length > 0) return "failed";
    if (listUnsentMutations(items).length === 0) return "sent";
    return deviceProfile.isQueueBlocked ? "failed" : "unsent";
  });
}
