import { isHorseCode } from "@/lib/booking-rules/rules";
import { hasEnded, isLessonItem } from "@/lib/bookings/agenda";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { needsDecision, type ScheduleProblem } from "@/lib/bookings/problems";
import type { BarnTime } from "@/lib/core/barn-time";
import { sortChronologically } from "@/lib/core/collections";
import { type DateRange, includesDate, shiftDate } from "@/lib/core/dates";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { isLessonHorse } from "@/lib/core/selectors";
import { isStaffForBooking } from "@/lib/permissions";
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

/** Lists the viewer's lessons in `range` that have no horse, or an undecided problem with theirs. */
export function listLessonsToAssign(
  { records, viewer, now }: Pick<BookingContext, "records" | "viewer" | "now">,
  problems: ScheduleProblem[],
  range: DateRange,
): BookingRecord[] {
  const lessons = [
    ...records.bookings.filter((booking) => needsHorse(records, booking)),
    ...listLessonsWithHorseProblem(problems.filter((problem) => needsDecision(problem, viewer))),
  ];
  return lessons.filter(
    (lesson) =>
      includesDate(range, lesson.date) &&
      !hasEnded(lesson, now) &&
      isStaffForBooking(viewer, lesson),
  );
}

/** Lists the viewer's lessons that `horseId` can no longer take, even those that staff have kept. */
export function listLessonsToSwap(
  problems: ScheduleProblem[],
  viewer: Profile,
  horseId: string,
): BookingRecord[] {
  return listLessonsWithHorseProblem(problems).filter(
    (lesson) => lesson.horseId === horseId && isStaffForBooking(viewer, lesson),
  );
}

export function listLessonsWithHorseProblem(problems: ScheduleProblem[]): BookingRecord[] {
  return problems.flatMap(({ item, code }) =>
    isLessonItem(item) && isHorseCode(code) ? item : [],
  );
}
