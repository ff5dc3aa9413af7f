// The local effect of `cancelBookings`.
import { listInvalidIds } from "@/lib/bookings/stored-conflicts";
import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { isStaffForBooking } from "@/lib/permissions";
import { type MutationContext, updateRecords } from "@/lib/sync/optimistic/list-edits";
import { endSeries } from "@/lib/sync/optimistic/series-changes";
import type { BookingRecord, CancelBookingsPayload } from "@/types/api.generated";

export function cancelBookings(
  { records, metadata, profileId }: MutationContext,
  {
    bookingIds,
    groupClassIds = [],
    reason,
    onlyIfInvalid,
    cause,
    isLate = false,
  }: CancelBookingsPayload,
): Partial<BarnRecords> {
  const namedIds = [...bookingIds, ...groupClassIds];
  const ids = new Set<string | null>(onlyIfInvalid ? listInvalidIds(records, namedIds) : namedIds);
  const changes = { state: "cancelled", cancellationReason: reason || null } as const;
  const actor = findById(records.profiles, profileId);

  /** A client's late mark depends on when the mutation arrives, so only the server sets it. */
  function resolveCause(booking: BookingRecord): Partial<BookingRecord> {
    if (cause === "seriesEnd") return { cancellationCause: cause };
    if (!actor || !isStaffForBooking(actor, booking)) return { cancellationCause: "rider" };
    if (cause !== "rider" || !ids.has(booking.id)) return { cancellationCause: "barn" };
    return { cancellationCause: cause, isLateCancellation: isLate };
  }

  return {
    series: cause === "seriesEnd" && actor ? endSeries(records, actor, ids) : records.series,
    waitlistEntries: records.waitlistEntries.filter(({ groupClassId }) => !ids.has(groupClassId)),
    groupClasses: updateRecords(
      records.groupClasses,
      ({ id, state }) => state === "booked" && ids.has(id) && changes,
    ),
    bookings: updateRecords(
      records.bookings,
      (booking) =>
        booking.state === "booked" &&
        (ids.has(booking.id) || ids.has(booking.groupClassId)) && {
          ...changes,
          ...resolveCause(booking),
          cancelledAt: metadata.updatedAt,
          cancelledBy: profileId,
        },
    ),
  };
}
