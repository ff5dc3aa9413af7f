import { useAccess } from "@/hooks/useClock";
import { useProfile, useProfileState } from "@/hooks/useProfileSession";
import type { Profile } from "@/lib/core/records";
import { canWrite } from "@/lib/permissions";

/** False while the profile is read-only or the barn is paused. */
export function useCanWrite(): boolean {
  return canWrite(useAccess());
}

/** True if the profile has write access and a permission from lib/permissions.ts. */
export function useWritePermission(hasPermission: (actor: Profile) => boolean): boolean {
  const profile = useProfile();
  return useCanWrite() && hasPermission(profile);
}

/** True if another account holds the profile and shares it with this phone's account. */
export function useIsDelegate(): boolean {
  return useProfileState(
    ({ profile, deviceProfile }) => profile.accountId !== deviceProfile.accountId,
  );
}

/** Returns the check for removing or linking away a profile; the holder's own need the holder. */
export function useCanCloseProfile(): (member: Profile) => boolean {
  const { accountId } = useProfile();
  const isDelegate = useIsDelegate();
  return (member) => !isDelegate || member.accountId !== accountId;
}
