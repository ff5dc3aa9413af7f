import { sortByName } from "@/lib/collections";
import { describeAccess, type StatusLabel } from "@/lib/format/labels";
import { joinDetails } from "@/lib/format/text";
import { containsEveryWord } from "@/lib/input/search";
import { canSeeRecordsOf } from "@/lib/members/permissions";
import { describeOffers, describeTrainerWorkload } from "@/lib/members/trainers";
import type { BarnRecords, Profile } from "@/lib/records";
import { findAssignedTrainer } from "@/lib/selectors";

export function searchProfiles(profiles: Profile[], query: string): Profile[] {
  return profiles.filter(({ displayName }) => containsEveryWord(displayName, query));
}

export function listPendingProfiles(records: BarnRecords): Profile[] {
  const pendingProfiles = records.profiles.filter(({ state }) => state === "pending");
  return sortByName(pendingProfiles, ({ displayName }) => displayName);
}

export function describeMemberState({ state, accountId }: Profile): StatusLabel {
  if (state === "trialFaceToFace") return { label: "Face-to-face", tone: "primary" };
  if (state === "active" && accountId === null) return { label: "No phone", tone: "neutral" };
  return describeAccess({ status: state === "expired" ? "member_expired" : state });
}

/** Returns what sets `member` apart from an ordinary one; a trainer's row has room only for expiry. */
export function findRosterStatus(
  records: BarnRecords,
  viewer: Profile,
  member: Profile,
): StatusLabel | undefined {
  const needsTrainer = member.role === "client" && !findAssignedTrainer(records, member.id);
  if (viewer.role === "barn" && needsTrainer) return { label: "Assign", tone: "warning" };
  const isOrdinary =
    member.role === "trainer"
      ? member.state !== "expired"
      : member.state === "active" && member.accountId !== null;
  return isOrdinary ? undefined : describeMemberState(member);
}

export function describeRosterMember(
  records: BarnRecords,
  viewer: Profile,
  member: Profile,
): string {
  const describeRole = member.role === "trainer" ? describeTrainer : describeClient;
  return joinDetails(member.id === viewer.id && "You", describeRole(records, viewer, member));
}

function describeTrainer(records: BarnRecords, viewer: Profile, trainer: Profile): string {
  if (viewer.role !== "client") return describeTrainerWorkload(records, trainer);
  const isOwnTrainer = findAssignedTrainer(records, viewer.id)?.id === trainer.id;
  return joinDetails(isOwnTrainer && "Your trainer", describeOffers(trainer));
}

function describeClient(records: BarnRecords, viewer: Profile, client: Profile): string {
  if (!canSeeRecordsOf(viewer, client)) return "";
  const trainer = findAssignedTrainer(records, client.id);
  return trainer ? `With ${trainer.displayName}` : "No trainer yet";
}
