import type { BarnRecords } from "@/lib/core/records";
import { listBookableTrainers, listMembers } from "@/lib/core/selectors";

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
