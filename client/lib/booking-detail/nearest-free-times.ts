import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { findBookingConflict, hasStarted, type RuleContext } from "@/lib/booking-rules/rules";
import { listFreeSlots } from "@/lib/booking-rules/slots";
import { sortChronologically } from "@/lib/collections";
import { countDaysBetween, countMinutesBetween, listDates, shiftDate } from "@/lib/dates";
import type { BookingRecord, NewBooking } from "@/services/api/types.generated";

const SEARCH_RADIUS_DAYS = 7;
const MAX_RESULT_COUNT = 4;
const DAY_MINUTES = 24 * 60;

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
    return Math.abs(countDaysBetween(original.date, date) * DAY_MINUTES + minuteCount);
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
  const hours = context.schedule.trainerHours.find(
    (other) => other.trainerProfileId === trainerProfileId,
  );
  // A client books exactly the trainer's lesson length, which may have changed since.
  const slotMinutes =
    hours && !context.isStaff ? hours.slotMinutes : countMinutesBetween(start, end);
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
