import type { Profile } from "@/lib/core/records";
import { isBarnProfile } from "@/lib/permissions";

export function formatProfileName(profile: Profile, barn: { name: string }): string {
  return isBarnProfile(profile) ? barn.name : `${profile.displayName} at ${barn.name}`;
}
