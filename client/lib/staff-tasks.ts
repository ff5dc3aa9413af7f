import type { BarnRecords, Profile } from "@/lib/records";
import { listBookableTrainers, listMembers } from "@/lib/selectors";

interface SetupProgress {
  hasTrainer: boolean;
  hasClient: boolean;
  hasAssignment: boolean;
  hasBooking: boolean;
}

export function getSetupProgress(records: BarnRecords): SetupProgress {
  return {
    hasTrainer: listBookableTrainers(records).length > 0,
    hasClient: listMembers(records, "client").length > 0,
    hasAssignment: records.assignments.length > 0,
    hasBooking: records.bookings.length > 0 || records.groupClasses.length > 0,
  };
}

export function listUnassignedClients(records: BarnRecords): Profile[] {
  const assignedIds = new Set(records.assignments.map(({ clientProfileId }) => clientProfileId));
  return listMembers(records, "client").filter(({ id }) => !assignedIds.has(id));
}

export function listExpiredTrainers(records: BarnRecords): Profile[] {
  return listMembers(records, "trainer").filter(({ state }) => state === "expired");
}
