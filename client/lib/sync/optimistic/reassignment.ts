import type { BarnRecords } from "@/lib/core/records";
import { clearProblems, editBookings } from "@/lib/sync/optimistic/booking-changes";
import { updateGroupClasses } from "@/lib/sync/optimistic/class-changes";
import type { MutationContext } from "@/lib/sync/optimistic/list-edits";
import type { ReassignBookingsPayload } from "@/types/api.generated";

export function reassignBookings(
  context: MutationContext,
  { bookingIds, groupClassIds = [], trainerProfileId, venueId }: ReassignBookingsPayload,
): Partial<BarnRecords> {
  const changes = {
    ...(trainerProfileId && { trainerProfileId }),
    ...(venueId && { venueId, offSiteText: null }),
  };
  const bookingChanges = editBookings(
    context.records,
    (booking) => bookingIds.includes(booking.id) && { ...changes, ...clearProblems(booking) },
  );
  const classEdits = groupClassIds.map((id) => ({ id, ...changes }));
  const records = { ...context.records, ...bookingChanges };
  return { ...records, ...updateGroupClasses({ ...context, records }, classEdits) };
}
