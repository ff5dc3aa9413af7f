import { findById, sortByName } from "@/lib/core/collections";
import type { BarnRecords, Profile, Role } from "@/lib/core/records";
import { FORMER_MEMBER_NAME } from "@/lib/core/text";
import type { CategoryRecord, HorseRecord, VenueRecord } from "@/types/api.generated";

/** True for an approved profile that has not been removed, expired or not. */
export function isMember({ state }: Profile): boolean {
  return state === "active" || state === "trialFaceToFace" || state === "expired";
}

/** True if the profile can never be a member again. */
export function isClosedProfile({ state }: Profile): boolean {
  return state === "rejected" || state === "removed";
}

export function listMembers(records: BarnRecords, role: Role): Profile[] {
  const members = records.profiles.filter((profile) => profile.role === role && isMember(profile));
  return sortByName(members, (member) => member.displayName);
}

export function listBookableTrainers(records: BarnRecords): Profile[] {
  return listMembers(records, "trainer").filter((trainer) => trainer.state !== "expired");
}

export function getProfileName(records: BarnRecords, profileId: string): string {
  return findById(records.profiles, profileId)?.displayName ?? FORMER_MEMBER_NAME;
}

export function findAssignedTrainer(
  records: BarnRecords,
  clientProfileId: string,
): Profile | undefined {
  const assignment = records.assignments.find(
    (candidate) => candidate.clientProfileId === clientProfileId,
  );
  return findById(records.profiles, assignment?.trainerProfileId);
}

/** Excludes deleted venues, which `records.venues` keeps for their names. */
export function listVenues(records: BarnRecords): VenueRecord[] {
  return sortByName(
    records.venues.filter((venue) => !venue.isDeleted),
    (venue) => venue.name,
  );
}

export function listBarnCategories(records: BarnRecords): CategoryRecord[] {
  const categories = records.categories.filter(({ id }) => records.barn.categoryIds.includes(id));
  return sortByName(categories, (category) => category.name);
}

export function listHorses(records: BarnRecords): HorseRecord[] {
  return sortByName(records.horses, (horse) => horse.name);
}

export function isLessonHorse(records: BarnRecords, horse: HorseRecord): boolean {
  return horse.ownerProfileId === records.barn.ownerProfileId;
}

export function listLessonHorses(records: BarnRecords): HorseRecord[] {
  return listHorses(records).filter((horse) => isLessonHorse(records, horse));
}

export function countTakenSeats(records: BarnRecords, groupClassId: string): number {
  const visibleSeats = records.bookings.filter(
    (seat) => seat.groupClassId === groupClassId && seat.state === "booked",
  );
  const busySeats = records.busyBookings.filter((seat) => seat.groupClassId === groupClassId);
  return visibleSeats.length + busySeats.length;
}

/** Lists the horses that a client owns, or that a trainer is assigned to. */
export function listMemberHorses(records: BarnRecords, profileId: string): HorseRecord[] {
  return listHorses(records).filter(
    ({ ownerProfileId, assignedTrainerId }) =>
      ownerProfileId === profileId || assignedTrainerId === profileId,
  );
}
