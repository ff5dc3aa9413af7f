import { findRiderLevel } from "@/lib/booking-rules/levels";
import { sortByName } from "@/lib/core/collections";
import { describeAccess, type StatusLabel } from "@/lib/core/labels";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { findAssignedTrainer, listMembers } from "@/lib/core/selectors";
import { containsEveryWord, formatCount, joinDetails } from "@/lib/core/text";
import { canManageBarn, canSeeRecordsOf, isClient, isStaff, isTrainer } from "@/lib/permissions";

export function searchProfiles(profiles: Profile[], query: string): Profile[] {
  return profiles.filter(({ displayName }) => containsEveryWord(displayName, query));
}

export function listPendingProfiles(records: BarnRecords): Profile[] {
  const pendingProfiles = records.profiles.filter(({ state }) => state === "pending");
  return sortByName(pendingProfiles, ({ displayName }) => displayName);
}

export function describeMemberState({ state, accountId }: Profile): StatusLabel {
  if (state === "trialFaceToFace") return { label: "Face-to-face", tone: "primary" };
  if (state === "active" && accountId === null) return { label: "No app", tone: "neutral" };
  return describeAccess({ status: state === "expired" ? "member_expired" : state });
}

/** Returns the non-default status of `member`; a trainer's row has room only for expiry. */
export function findRosterStatus(
  records: BarnRecords,
  viewer: Profile,
  member: Profile,
): StatusLabel | undefined {
  const needsTrainer = isClient(member) && !findAssignedTrainer(records, member.id);
  if (canManageBarn(viewer) && needsTrainer) return { label: "Assign", tone: "warning" };
  const hasDefaultState = isTrainer(member)
    ? member.state !== "expired"
    : member.state === "active" && member.accountId !== null;
  return hasDefaultState ? undefined : describeMemberState(member);
}

export function describeRosterMember(
  records: BarnRecords,
  viewer: Profile,
  member: Profile,
): string {
  const describeRole = isTrainer(member) ? describeTrainer : describeClient;
  return joinDetails(member.id === viewer.id && "You", describeRole(records, viewer, member));
}

function describeTrainer(records: BarnRecords, viewer: Profile, trainer: Profile): string {
  if (isStaff(viewer)) return describeTrainerWorkload(records, trainer);
  const isOwnTrainer = findAssignedTrainer(records, viewer.id)?.id === trainer.id;
  return joinDetails(isOwnTrainer && "Your trainer", describeOffers(trainer));
}

function describeClient(records: BarnRecords, viewer: Profile, client: Profile): string {
  if (!canSeeRecordsOf(viewer, client)) return "";
  const trainer = findAssignedTrainer(records, client.id);
  return joinDetails(
    trainer ? `With ${trainer.displayName}` : "No trainer yet",
    findRiderLevel(records, client.id)?.name,
  );
}

export function listTrainerClients(records: BarnRecords, trainerProfileId: string): Profile[] {
  const clientIds = new Set(
    records.assignments
      .filter((assignment) => assignment.trainerProfileId === trainerProfileId)
      .map((assignment) => assignment.clientProfileId),
  );
  return listMembers(records, "client").filter(({ id }) => clientIds.has(id));
}

/** A trainer who offers no lessons offers training days, which need a horse. */
export function hasBookableOffer(
  records: BarnRecords,
  trainer: Profile,
  clientId: string | null,
): boolean {
  return trainer.offersLessons || records.horses.some((horse) => horse.ownerProfileId === clientId);
}

export function describeOffers({ offersLessons, offersTraining }: Profile): string {
  if (offersLessons && offersTraining) return "Lessons and training";
  return offersLessons ? "Lessons" : "Training";
}

/** Gives "Lessons · 11 clients". For staff only, as a client receives no other's assignment. */
export function describeTrainerWorkload(records: BarnRecords, trainer: Profile): string {
  const clientCount = listTrainerClients(records, trainer.id).length;
  return joinDetails(describeOffers(trainer), formatCount(clientCount, "client"));
}

/** Returns the one trainer profile that the barn's subscription covers. */
export function findOwnerTrainer(records: BarnRecords): Profile | undefined {
  return listMembers(records, "trainer").find((trainer) => trainer.coveredByBarn);
}
