import type { Profile } from "@/lib/core/records";
import { isClosedProfile, isMember } from "@/lib/core/selectors";
import type { GroupClassRecord } from "@/types/api.generated";

export function canEditProfile(editor: Profile, profile: Profile): boolean {
  const isBarnOrSelf = editor.role === "barn" || editor.id === profile.id;
  return isBarnOrSelf && isMember(editor) && !isClosedProfile(profile);
}

/** A client's phone holds no assignments, horses or bookings of another client. */
export function canSeeRecordsOf(viewer: Profile, member: Profile): boolean {
  return viewer.role !== "client" || viewer.id === member.id;
}

export function canManageClass(viewer: Profile, groupClass: GroupClassRecord): boolean {
  return viewer.role === "barn" || viewer.id === groupClass.trainerProfileId;
}
