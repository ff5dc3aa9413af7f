import type { Profile } from "@/lib/records";
import { isClosedProfile, isMember } from "@/lib/selectors";

export function canEditProfile(editor: Profile, profile: Profile): boolean {
  const isBarnOrSelf = editor.role === "barn" || editor.id === profile.id;
  return isBarnOrSelf && isMember(editor) && !isClosedProfile(profile);
}

/** A client's phone holds no assignments, horses or bookings of another client. */
export function canSeeRecordsOf(viewer: Profile, member: Profile): boolean {
  return viewer.role !== "client" || viewer.id === member.id;
}
