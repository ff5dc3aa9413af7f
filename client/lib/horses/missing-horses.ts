import { hasEnded } from "@/lib/bookings/agenda";
import type { BarnTime } from "@/lib/core/barn-time";
import { findById, sortChronologically } from "@/lib/core/collections";
import type { DateFormatter } from "@/lib/core/date-formatter";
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

/** True for a lesson with no horse, or a resting or deleted one, in a barn with lesson horses. */
export function needsHorse(records: BarnRecords, booking: BookingRecord): boolean {
  if (booking.kind !== "lesson" || booking.state !== "booked") return false;
  if (!records.horses.some((horse) => isLessonHorse(records, horse))) return false;
  return (
    findById(records.horses, booking.horseId) === undefined ||
    findRestPeriod(records, booking) !== undefined
  );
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

/** Says why `needsHorse` is true for `lesson`. */
export function describeMissingHorse(
  records: BarnRecords,
  lesson: BookingRecord,
  { formatDate }: DateFormatter,
): string {
  if (lesson.horseName === null) return "No horse picked yet";
  const restPeriod = findRestPeriod(records, lesson);
  return restPeriod && findById(records.horses, lesson.horseId)
    ? `${lesson.horseName} is resting until ${formatDate(restPeriod.endDate, "monthDay")}`
    : `${lesson.horseName} is no longer at the barn`;
}
