import { useProfile } from "@/hooks/useProfileSession";
import { useDeviceState } from "@/hooks/useRuntime";
import { isClient } from "@/lib/permissions";

/** Returns the active client's name if the phone has other profiles to tell it apart from. */
export function useRiderName(): string | undefined {
  const profile = useProfile();
  const hasSeveralProfiles = useDeviceState(({ sessions }) => sessions.length > 1);
  return hasSeveralProfiles && isClient(profile) ? profile.displayName : undefined;
}
