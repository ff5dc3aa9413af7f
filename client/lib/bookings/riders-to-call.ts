// The riders whom no email tells that staff cancelled or moved their bookings.
import { pick } from "es-toolkit/object/pick";

import { PLACEMENT_FIELDS } from "@/lib/bookings/placement";
import { findById, groupByKey, sortByKey, sortChronologically } from "@/lib/core/collections";
import { WHOLE_DAY } from "@/lib/core/intervals";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { isMember } from "@/lib/core/selectors";
import type { BookingRecord } from "@/types/api.generated";

/** A rider's earliest booking that one action changed, as it was before that action. */
export interface TrackedBooking extends Pick<
  BookingRecord,
  "id" | (typeof PLACEMENT_FIELDS)[number]
> {
  laterBookingCount: number;
}

export interface BookingChange {
  before: TrackedBooking;
  after: BookingRecord;
}

export interface RiderToCall {
  rider: Profile;
  changes: BookingChange[];
}

function isCancelledOrMoved(before: TrackedBooking | BookingRecord, after: BookingRecord): boolean {
  if (after.state === "cancelled") return after.cancelledBy !== after.clientProfileId;
  return PLACEMENT_FIELDS.some((field) => before[field] !== after[field]);
}

/** Returns those of `before` that are cancelled or moved in `after`. */
export function listChangedBookings(
  before: BookingRecord[],
  after: BookingRecord[],
): BookingRecord[] {
  if (before === after) return [];
  const bookingsById = new Map(after.map((booking) => [booking.id, booking]));
  return before.filter((booking) => {
    const current = bookingsById.get(booking.id) ?? booking;
    return (
      current !== booking && booking.state === "booked" && isCancelledOrMoved(booking, current)
    );
  });
}

/** Adds one entry for each rider of `bookings`, and drops the entries that are in the past. */
export function addTrackedBookings(
  records: BarnRecords,
  trackedBookings: TrackedBooking[],
  bookings: BookingRecord[],
  today: string,
): TrackedBooking[] {
  const bookingsByRider = groupByKey(
    // A date's training days come last, because the rider arrives only for a lesson.
    sortByKey(
      bookings.filter(({ date }) => date >= today),
      ({ date, start }) => `${date} ${start ?? WHOLE_DAY.end}`,
    ),
    ({ clientProfileId }) => clientProfileId,
  );
  const entries = listUpcomingChanges(records, trackedBookings, today).map(({ before }) => before);
  for (const [booking, ...laterBookings] of bookingsByRider.values()) {
    if (!booking || findById(entries, booking.id)) continue;
    const placement = pick(booking, ["id", ...PLACEMENT_FIELDS]);
    entries.push({ ...placement, laterBookingCount: laterBookings.length });
  }
  return entries;
}

/** Compares with the current records, so a change that was refused or undone is not listed. */
function listUpcomingChanges(
  records: BarnRecords,
  trackedBookings: TrackedBooking[],
  today: string,
): BookingChange[] {
  if (trackedBookings.length === 0) return [];
  const trackedIds = new Set(trackedBookings.map(({ id }) => id));
  const bookings = records.bookings.filter(({ id }) => trackedIds.has(id));
  return sortChronologically(trackedBookings).flatMap((before) => {
    const after = findById(bookings, before.id);
    const isUpcoming = after && (before.date >= today || after.date >= today);
    return isUpcoming && isCancelledOrMoved(before, after) ? [{ before, after }] : [];
  });
}

/** Lists first the rider who would arrive first. */
export function listRidersToCall(
  records: BarnRecords,
  trackedBookings: TrackedBooking[],
  today: string,
): RiderToCall[] {
  const changesByRider = groupByKey(
    listUpcomingChanges(records, trackedBookings, today),
    ({ after }) => after.clientProfileId,
  );
  return [...changesByRider].flatMap(([riderId, changes]) => {
    const reachability = records.emailReachability.find(({ profileId }) => profileId === riderId);
    if (!reachability || reachability.isReachable) return [];
    const rider = findById(records.profiles, riderId);
    return rider && isMember(rider) ? [{ rider, changes }] : [];
  });
}
