import { buildBookingEntry, buildSchedule } from "@/lib/booking-rules/build-schedule";
import { findHorseConflict } from "@/lib/booking-rules/rules";
import { type BookingItem, buildBookingItem, hasEnded } from "@/lib/bookings/agenda";
import type { BookingContext } from "@/lib/bookings/forms/form";
import type { BarnTime } from "@/lib/core/barn-time";
import { sortChronologically } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { previewDrafts } from "@/lib/sync/optimistic/apply-mutations";
import type { MutationDraft } from "@/types/mutations";

/** Lists the horse's bookings that have not ended, earliest first. */
export function listHorseBookings(
  records: BarnRecords,
  horseId: string,
  now: BarnTime,
): BookingItem[] {
  const bookings = records.bookings.filter(
    (booking) =>
      booking.horseId === horseId && booking.state === "booked" && !hasEnded(booking, now),
  );
  return sortChronologically(bookings).map(buildBookingItem);
}

/** Counts other trainers' lessons that `drafts` would newly break; a trainer cannot change them. */
export function countAffectedBusyBookings(
  horseId: string,
  drafts: MutationDraft[],
  { records, schedule, now }: BookingContext,
): number {
  const changedSchedule = buildSchedule(previewDrafts(records, drafts));
  const entries = records.busyBookings
    .filter((booking) => booking.horseId === horseId && !hasEnded(booking, now))
    .map(buildBookingEntry);
  return entries.filter((entry, index) => {
    const precedingEntries = entries.slice(0, index).filter(({ date }) => date === entry.date);
    return (
      findHorseConflict(entry, changedSchedule, precedingEntries) &&
      !findHorseConflict(entry, schedule, precedingEntries)
    );
  }).length;
}
