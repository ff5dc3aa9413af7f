import { hasEnded } from "@/lib/bookings/agenda";
import type { BarnTime } from "@/lib/core/barn-time";
import { sortChronologically } from "@/lib/core/collections";
import { includesDate, shiftDate } from "@/lib/core/dates";
import type { BarnRecords } from "@/lib/core/records";
import { isLessonHorse } from "@/lib/core/selectors";
import type { BookingRecord, HorseRestPeriodRecord } from "@/types/api.generated";

const LOOKAHEAD_DAYS = 7;

export function findRestPeriod(
  records: BarnRecords,
  { horseId, date }: Pick<BookingRecord, "horseId" | "date">,
): HorseRestPeriodRecord | undefined {
  return records.horseRestPeriods.find(
    (period) => period.horseId === horseId && includesDate(period, date),
  );
}

/** True for a lesson with no horse in a barn with lesson horses; an unavailable one is a problem. */
export function needsHorse(records: BarnRecords, booking: BookingRecord): boolean {
  const lacksHorse =
    booking.kind === "lesson" && booking.state === "booked" && booking.horseId === null;
  return lacksHorse && records.horses.some((horse) => isLessonHorse(records, horse));
}

/** Lists the lessons and class seats of the next seven days that need a horse, earliest first. */
export function listLessonsWithoutHorse(records: BarnRecords, now: BarnTime): BookingRecord[] {
  const endDate = shiftDate(now.date, LOOKAHEAD_DAYS);
  return sortChronologically(
    records.bookings.filter(
      (booking) =>
        booking.date < endDate && !hasEnded(booking, now) && needsHorse(records, booking),
    ),
  );
}
