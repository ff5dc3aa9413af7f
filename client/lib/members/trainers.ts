import { formatCount, joinDetails } from "@/lib/format/text";
import type { BarnRecords, Profile } from "@/lib/records";
import { listMembers } from "@/lib/selectors";

export function listTrainerClients(records: BarnRecords, trainerProfileId: string): Profile[] {
  const clientIds = new Set(
    records.assignments
      .filter((assignment) => assignment.trainerProfileId === trainerProfileId)
      .map((assignment) => assignment.clientProfileId),
  );
  return listMembers(records, "client").filter(({ id }) => clientIds.has(id));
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
