import { useCanCloseProfile } from "@/hooks/usePermissions";
import { useRecords } from "@/hooks/useProfileSession";
import type { Profile } from "@/lib/core/records";
import { orderLinkPair } from "@/lib/memberships/linking";
import { listLinkCandidates } from "@/screens/network/transfer/effects";

/** Lists the members that this phone's account may link with `profile`. */
export function useLinkCandidates(profile: Profile | undefined): Profile[] {
  const records = useRecords();
  const canCloseProfile = useCanCloseProfile();
  if (!profile) return [];
  return listLinkCandidates(records, profile).filter((candidate) =>
    canCloseProfile(orderLinkPair(profile, candidate).oldProfile),
  );
}
