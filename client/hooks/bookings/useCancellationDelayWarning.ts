import { useProfileState } from "@/hooks/useProfileSession";
import { useDeviceState } from "@/hooks/useRuntime";

const SYNC_FAILURE_CAUSES = {
  ok: undefined,
  failed: "Can’t reach Tackboard",
  signedOut: "You’re signed out",
};

/** Returns a warning whenever a cancellation would stay in the queue. */
export function useCancellationDelayWarning(): string | undefined {
  const isOnline = useDeviceState((state) => state.isOnline);
  const syncStatus = useProfileState((state) => state.syncStatus);
  const cause = isOnline ? SYNC_FAILURE_CAUSES[syncStatus] : "No signal";
  return cause && `${cause}. A cancellation only counts once it reaches the barn.`;
}
