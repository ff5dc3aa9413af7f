// Finding and describing two profiles of one person.
import { groupByKey } from "@/lib/core/collections";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { findAssignedTrainer, listMemberHorses, listMembers } from "@/lib/core/selectors";
import { formatList, getNameKey, joinDetails, preventLineBreaks } from "@/lib/core/text";
import { listPendingProfiles } from "@/lib/memberships/roster";
import { isClient } from "@/lib/permissions";
import { getContactValues } from "@/lib/profiles/contacts";

export interface LinkPair {
  oldProfile: Profile;
  newProfile: Profile;
}

export interface LinkSuggestion extends LinkPair {
  /** True if a third profile has the same name, so that the barn must choose. */
  isAmbiguous: boolean;
}

function hasAccount({ accountId }: Profile): boolean {
  return accountId !== null;
}

/** Keeps `profile`, unless that would close the only one of the two that has an account. */
export function orderLinkPair(profile: Profile, counterpart: Profile): LinkPair {
  return !hasAccount(profile) && hasAccount(counterpart)
    ? { oldProfile: profile, newProfile: counterpart }
    : { oldProfile: counterpart, newProfile: profile };
}

/** Pairs each client or applicant with a rider of the same name who has no account. */
export function listLinkSuggestions(records: BarnRecords): LinkSuggestion[] {
  if (records.profiles.every(hasAccount)) return [];
  const clients = [
    ...listPendingProfiles(records).filter(isClient),
    ...listMembers(records, "client"),
  ];
  const groups = groupByKey(clients, ({ displayName }) => getNameKey(displayName));
  return [...groups.values()].flatMap((group) => {
    const oldProfile = group.find((profile) => !hasAccount(profile));
    if (!oldProfile) return [];
    // A profile that has been linked already found its rider; one that remains is a namesake.
    return group
      .filter((profile) => hasAccount(profile) && !profile.linkedFromProfileId)
      .map((newProfile) => ({ oldProfile, newProfile, isAmbiguous: group.length > 2 }));
  });
}

/** Gives the facts that tell `profile` from another with the same name. */
export function describeLinkProfile(records: BarnRecords, profile: Profile): string {
  const trainer = findAssignedTrainer(records, profile.id);
  return joinDetails(
    hasAccount(profile) ? "Uses the app" : "No app",
    preventLineBreaks(getContactValues(records, profile.id).phone),
    trainer && `With ${trainer.displayName}`,
    formatList(listMemberHorses(records, profile.id).map(({ name }) => name)),
  );
}
