import type { BarnRecords } from "@/lib/core/records";
import type { MutationContext } from "@/lib/sync/optimistic/list-edits";
import { moveBookings, updateGroupClasses } from "@/lib/sync/optimistic/schedule-changes";
import type { ReassignBookingsPayload } from "@/types/api.generated";

export function reassignBookings(
  context: MutationContext,
  { bookingIds, groupClassIds = [], trainerProfileId, venueId }: ReassignBookingsPayload,
): Partial<BarnRecords> {
  const changes = {
    ...(trainerProfileId && { trainerProfileId }),
    ...(venueId && { venueId, offSiteText: null }),
  };
  const moves = bookingIds.map((bookingId) => ({ bookingId, ...changes }));
  const classEdits = groupClassIds.map((id) => ({ id, ...changes }));
  const records = { ...context.records, ...moveBookings(context, moves) };
  return { ...records, ...updateGroupClasses({ ...context, records }, classEdits) };
}
