import type { Profile } from "@/lib/records";
import { isMember } from "@/lib/selectors";

/** True if the profile can never be a member again. */
export function isClosedProfile({ state }: Profile): boolean {
  return state === "rejected" || state === "removed";
}

export function canEditProfile(editor: Profile, profile: Profile): boolean {
  const isBarnOrSelf = editor.role === "barn" || editor.id === profile.id;
  return isBarnOrSelf && isMember(editor) && !isClosedProfile(profile);
}
