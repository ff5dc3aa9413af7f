import { buildSchedule } from "@/lib/booking-rules/build-schedule";
import { hasStarted } from "@/lib/booking-rules/rules";
import {
  isHorseResting,
  listRides,
  type Schedule,
  type ScheduleEntry,
} from "@/lib/booking-rules/schedule";
import { type BookingItem, buildBookingItem, hasEnded } from "@/lib/bookings/agenda";
import type { BookingContext } from "@/lib/bookings/forms/form";
import type { BarnTime } from "@/lib/core/barn-time";
import { findById, sortChronologically } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { isStaffForBooking } from "@/lib/permissions";
import { previewDrafts } from "@/lib/sync/apply-mutations";
import type { MutationDraft } from "@/types/mutations";

export interface AffectedBookings {
  items: BookingItem[];
  /** Other trainers' lessons, which a trainer has only as busy records and cannot change. */
  busyCount: number;
}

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

/** Finds the bookings that `drafts` would newly break by resting, deleting or limiting the horse. */
export function findAffectedBookings(
  horseId: string,
  drafts: MutationDraft[],
  context: BookingContext,
): AffectedBookings {
  const { records, viewer, schedule: before, now } = context;
  const after = buildSchedule(previewDrafts(records, drafts));
  const isDeleted = !findById(after.horses, horseId);
  const isNewRestDay = (date: string): boolean =>
    isHorseResting(after, horseId, date) && !isHorseResting(before, horseId, date);
  const entries = [...before.entriesByDate.values()]
    .flat()
    .filter((entry) => entry.horseId === horseId)
    // A booking's client cannot change it after its start.
    .filter((entry) =>
      entry.clientProfileId === viewer.id && !isStaffForBooking(viewer, entry)
        ? !hasStarted(entry, context)
        : !hasEnded(entry, now),
    )
    .filter(
      (entry) =>
        isDeleted ||
        isNewRestDay(entry.date) ||
        exceedsLoweredMaximum(entry, horseId, before, after),
    );
  const items = listHorseBookings(records, horseId, now).filter(({ id }) => findById(entries, id));
  return { items, busyCount: entries.length - items.length };
}

/** The earliest rides of a day stay within the maximum. */
function exceedsLoweredMaximum(
  entry: ScheduleEntry,
  horseId: string,
  before: Schedule,
  after: Schedule,
): boolean {
  const maximum = getDailyMaximum(after, horseId);
  if (maximum >= getDailyMaximum(before, horseId)) return false;
  return listRides(after, horseId, entry.date).findIndex(({ id }) => id === entry.id) >= maximum;
}

function getDailyMaximum(schedule: Schedule, horseId: string): number {
  return findById(schedule.horses, horseId)?.maxLessonsPerDay ?? Infinity;
}
