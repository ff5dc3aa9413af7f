import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import type { SkippedEntry } from "@/lib/bookings/series/series";
import { sortChronologically } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import type { BookingRecord } from "@/types/api.generated";

export type ConfirmationStatus = "unsent" | "booked" | "partlyBooked" | "notBooked" | "cancelled";

interface Confirmation {
  status: ConfirmationStatus;
  /** The bookings in the state "booked", sent or not. */
  bookings: BookingRecord[];
  /** The bookings that the server stored as cancelled, because they broke a rule. */
  conflicts: SkippedEntry[];
  /** The first booking that was accepted and then cancelled. */
  cancelledBooking: BookingRecord | undefined;
}

export function summarizeConfirmation(
  records: BarnRecords,
  unsentIds: Set<string>,
  bookingIds: string[],
): Confirmation {
  const storedBookings = sortChronologically(
    records.bookings.filter(({ id }) => bookingIds.includes(id)),
  );
  const bookings = storedBookings.filter(({ state }) => state === "booked");
  const conflicts = storedBookings.flatMap((booking) =>
    booking.conflictCode ? [{ ...buildBookingEntry(booking), code: booking.conflictCode }] : [],
  );

  // A booking that someone has cancelled since was accepted too.
  const acceptedCount = storedBookings.length - conflicts.length;

  function getStatus(): ConfirmationStatus {
    if (acceptedCount === 0) return "notBooked";
    if (bookings.length === 0) return "cancelled";
    if (bookings.some(({ id }) => unsentIds.has(id))) return "unsent";
    return acceptedCount === bookingIds.length ? "booked" : "partlyBooked";
  }

  const cancelledBooking = storedBookings.find(
    ({ state, conflictCode }) => state === "cancelled" && !conflictCode,
  );
  return { status: getStatus(), bookings, conflicts, cancelledBooking };
}
