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
  };
}

/**
 * Finds the booking that was made in place of `refused`. No field links the two, so this is a
 * similar one-off booking that changed after the refusal and is no closer to another refused one.
 */
export function findReplacement(
  bookings: BookingRecord[],
  refused: BookingRecord,
): BookingRecord | undefined {
  const refusedAtMs = Date.parse(refused.cancelledAt ?? refused.updatedAt);
  const similarBookings = bookings.filter(
    ({ kind, clientProfileId, horseId, groupClassId }) =>
      kind === refused.kind &&
      groupClassId === refused.groupClassId &&
      (kind === "training"
        ? horseId === refused.horseId
        : clientProfileId === refused.clientProfileId),
  );
  const refusedDates = similarBookings
    .filter(({ conflictCode }) => conflictCode)
    .map(({ date }) => date);

  return similarBookings.find(({ state, seriesId, updatedAt, date }) => {
    if (state !== "booked" || seriesId !== null || Date.parse(updatedAt) <= refusedAtMs)
      return false;
    const countDaysTo = (otherDate: string): number => Math.abs(countDaysBetween(date, otherDate));
    return (
      countDaysTo(refused.date) <= Math.min(SEARCH_RADIUS_DAYS, ...refusedDates.map(countDaysTo))
    );
  });
}
