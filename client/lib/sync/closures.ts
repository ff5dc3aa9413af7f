// The changes to hours and venue blocks that stop new bookings for a period.
import {
  listBarnIntervals,
  listTrainerIntervals,
  type Schedule,
} from "@/lib/booking-rules/schedule";
import {
  countDaysBetween,
  type DateRange,
  includesDate,
  listDates,
  shiftDate,
} from "@/lib/core/dates";
import { hasOverlap, invertIntervals, isCovered, WHOLE_DAY } from "@/lib/core/intervals";
import type { DailyPeriod, TimeRange } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

export function buildVenueBlockDrafts(
  block: DailyPeriod & { venueId: string; reason: string },
  generateId: () => string,
): MutationDraft[] {
  const { venueId, start, end, reason } = block;
  // One block would also cover the nights between its dates.
  const dateRanges = isCovered(WHOLE_DAY, [block]) ? [block] : splitIntoDays(block);
  return dateRanges.map(({ startDate, endDate }) => ({
    type: "saveVenueBlock",
    payload: { id: generateId(), venueId, startDate, endDate, start, end, reason },
  }));
}

/** Removes `period` from a trainer's hours, or from the barn's if `trainerProfileId` is null. */
export function buildClosedHoursDrafts(
  schedule: Schedule,
  period: DailyPeriod & { trainerProfileId: string | null },
  generateId: () => string,
): MutationDraft[] {
  const { trainerProfileId } = period;
  const buildDraft = ({ startDate, endDate }: DateRange, ranges: TimeRange[]): MutationDraft => ({
    type: "saveHoursException",
    payload: { id: generateId(), trainerProfileId, startDate, endDate, ranges },
  });
  if (isCovered(WHOLE_DAY, [period])) return [buildDraft(period, [])];

  // The ranges of two exceptions on one date add up, so a stored one must release these dates.
  const replacedExceptions = schedule.hoursExceptions.filter(
    (exception) =>
      exception.trainerProfileId === trainerProfileId &&
      exception.ranges.length > 0 &&
      exception.startDate <= period.endDate &&
      period.startDate <= exception.endDate,
  );
  const dayDrafts = splitIntoDays(period).flatMap((day) => {
    const openRanges = trainerProfileId
      ? listTrainerIntervals(schedule, trainerProfileId, day.startDate)
      : listBarnIntervals(schedule, day.startDate);
    const needsException =
      openRanges.some((range) => hasOverlap(range, period)) ||
      replacedExceptions.some((exception) => includesDate(exception, day.startDate));
    if (!needsException) return [];
    return [buildDraft(day, invertIntervals([...invertIntervals(openRanges), period]))];
  });
  const replacementDrafts = replacedExceptions.flatMap((exception): MutationDraft[] => [
    ...subtractDates(exception, period).map((dates) => buildDraft(dates, exception.ranges)),
    { type: "deleteHoursException", payload: { hoursExceptionId: exception.id } },
  ]);
  return [...dayDrafts, ...replacementDrafts];
}

function splitIntoDays({ startDate, endDate }: DateRange): DateRange[] {
  const dates = listDates(startDate, countDaysBetween(startDate, endDate) + 1);
  return dates.map((date) => ({ startDate: date, endDate: date }));
}

/** Returns the parts of `range` before and after `removedRange`, which overlaps it. */
function subtractDates(range: DateRange, removedRange: DateRange): DateRange[] {
  return [
    { startDate: range.startDate, endDate: shiftDate(removedRange.startDate, -1) },
    { startDate: shiftDate(removedRange.endDate, 1), endDate: range.endDate },
  ].filter(({ startDate, endDate }) => startDate <= endDate);
}
