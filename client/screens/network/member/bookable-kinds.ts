import type { BarnRecords, Profile } from "@/lib/core/records";
import { findAssignedTrainer, listMemberHorses } from "@/lib/core/selectors";
import { canManageProfile, isClient, isTrainer } from "@/lib/permissions";

/** Decides what `viewer` can book for the client, or with the trainer, that `member` is. */
export function getBookableKinds(
  records: BarnRecords,
  viewer: Profile,
  member: Profile,
): { canBookLesson: boolean; canBookTraining: boolean } {
  const trainer = [viewer, member].find(isTrainer);
  const isAllowed = isBookingParty(records, viewer, member) && trainer?.state !== "expired";
  const hasHorse = isTrainer(member) || listMemberHorses(records, member.id).length > 0;
  return {
    canBookLesson: isAllowed && (trainer?.offersLessons ?? true),
    canBookTraining: isAllowed && hasHorse && (trainer?.offersTraining ?? true),
  };
}

function isBookingParty(records: BarnRecords, viewer: Profile, member: Profile): boolean {
  if (canManageProfile(viewer, member.id)) return true;
  if (isTrainer(viewer)) return isClient(member);
  return findAssignedTrainer(records, viewer.id)?.id === member.id;
}
