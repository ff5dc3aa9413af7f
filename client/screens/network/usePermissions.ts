import { useAccess } from "@/hooks/useClock";
import { useProfile } from "@/hooks/useProfileSession";
import { canWrite } from "@/lib/core/access";
import type { Profile } from "@/lib/core/records";
import { canEditProfile } from "@/lib/memberships/permissions";

/** True for the barn profile, unless the barn is paused. */
export function useCanManageBarn(): boolean {
  const { role } = useProfile();
  const access = useAccess();
  return role === "barn" && canWrite(access);
}

/** True for the barn profile and for `member` itself, while the viewer has access. */
export function useCanEditMember(member: Profile): boolean {
  const viewer = useProfile();
  const access = useAccess();
  return canEditProfile(viewer, member) && canWrite(access);
}
