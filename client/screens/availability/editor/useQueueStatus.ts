import { useProfileState } from "@/hooks/useProfileSession";
import { listFailedMutations, listUnsentMutations } from "@/lib/mutations/queue";

/** Tells whether the server has accepted every change that this profile has queued. */
export function useQueueStatus(): "unsent" | "failed" | "sent" {
  return useProfileState(({ queue }) => {
    if (listUnsentMutations(queue).length > 0) return "unsent";
    return listFailedMutations(queue).length > 0 ? "failed" : "sent";
  });
}
