import { useAccess } from "@/hooks/useClock";
import { useProfile } from "@/hooks/useProfileSession";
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
