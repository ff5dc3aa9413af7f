import { minutesInDay } from "date-fns/constants";

import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { findBookingConflict, hasStarted, type RuleContext } from "@/lib/booking-rules/rules";
import { listFreeSlots } from "@/lib/booking-rules/slots";
import { getSlotMinutes } from "@/lib/bookings/forms/lesson";
import { sortChronologically } from "@/lib/core/collections";
import { countDaysBetween, countMinutesBetween, listDates, shiftDate } from "@/lib/core/dates";
import type { BookingRecord, NewBooking } from "@/types/api.generated";

const SEARCH_RADIUS_DAYS = 7;
const MAX_RESULT_COUNT = 4;

export type FreeTime = Pick<BookingRecord, "date" | "start" | "end">;

/** Lists the future times closest to `booking` at which the same booking passes the rules. */
export function listNearestFreeTimes(booking: BookingRecord, context: RuleContext): FreeTime[] {
  if (booking.groupClassId !== null) return [];
  const original = buildBookingEntry(booking);

  function isBookable(time: FreeTime): boolean {
    const entry = buildBookingEntry({ ...booking, ...time });
    return !hasStarted(entry, context) && findBookingConflict(entry, context) === null;
  }

  function getDistanceMinutes({ date, start }: FreeTime): number {
    const minuteCount = countMinutesBetween(original.start, start ?? original.start);
    return Math.abs(countDaysBetween(original.date, date) * minutesInDay + minuteCount);
  }

  const times = listDates(shiftDate(booking.date, -SEARCH_RADIUS_DAYS), 2 * SEARCH_RADIUS_DAYS + 1)
    .flatMap((date) => listCandidateTimes(booking, date, context))
    .filter(isBookable)
    .sort((first, second) => getDistanceMinutes(first) - getDistanceMinutes(second));
  return sortChronologically(times.slice(0, MAX_RESULT_COUNT));
}

function listCandidateTimes(
  booking: BookingRecord,
  date: string,
  context: RuleContext,
): FreeTime[] {
  const { start, end, trainerProfileId } = booking;
  if (start === null || end === null) return [{ date, start, end }];
  // A client books exactly the trainer's lesson length, which may have changed since.
  const slotMinutes = context.isStaff
    ? countMinutesBetween(start, end)
    : getSlotMinutes(context.schedule, trainerProfileId);
  return listFreeSlots({ ...booking, date, slotMinutes }, context).map((slot) => ({
    ...slot,
    date,
  }));
}

/** Copies `booking` to `time`, outside its series, whose pattern `time` does not follow. */
export function buildReplacement(booking: BookingRecord, time: FreeTime, id: string): NewBooking {
  return {
    ...time,
    id,
    kind: booking.kind,
    trainerProfileId: booking.trainerProfileId,
    clientProfileId: booking.clientProfileId,
    categoryId: booking.categoryId,
    venueId: booking.venueId,
    offSiteText: booking.offSiteText,
    horseId: booking.horseId,
    note: booking.note,
    replacesBookingId: booking.id,
  };
}

/** Lists the booked rebookings of `refusedId`, following any that was itself refused. */
export function listRebookings(bookings: BookingRecord[], refusedId: string): BookingRecord[] {
  return bookings
    .filter(({ replacesBookingId }) => replacesBookingId === refusedId)
    .flatMap((booking) => (booking.conflictCode ? listRebookings(bookings, booking.id) : booking))
    .filter(({ state }) => state === "booked");
}
