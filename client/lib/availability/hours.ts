import { FIELD_LIMITS } from "@/constants/limits.generated";
import { sortByKey } from "@/lib/core/collections";
import { type DateRange, listWeekdays, shiftTime } from "@/lib/core/dates";
import { isCovered, mergeIntervals, WHOLE_DAY } from "@/lib/core/intervals";
import type { TimeRange, WeeklyRange } from "@/types/api.generated";

const MAX_DAILY_RANGE_COUNT = FIELD_LIMITS.SaveHoursExceptionPayload.ranges.maxItems;

export const TIME_ORDER_MESSAGE = "The end time must be after the start time.";

export const DEFAULT_RANGE: TimeRange = { start: "09:00", end: "17:00" };

const SUGGESTED_BREAK_MINUTES = 60;
const SUGGESTED_RANGE_MINUTES = 120;

export function listDayRanges(weekly: WeeklyRange[], weekday: number): TimeRange[] {
  return mergeIntervals(weekly.filter((range) => range.weekday === weekday));
}

/** Gives each of `weekdays` exactly `ranges`. The result is sorted and merged, as the server's is. */
export function replaceDayRanges(
  weekly: WeeklyRange[],
  weekdays: number[],
  ranges: TimeRange[],
): WeeklyRange[] {
  return listWeekdays(0).flatMap((weekday) => {
    const dayRanges = weekdays.includes(weekday)
      ? mergeIntervals(ranges)
      : listDayRanges(weekly, weekday);
    return dayRanges.map((range) => ({ weekday, ...range }));
  });
}

/** Proposes a range after the last of the sorted `ranges`, if the day has room for it. */
export function suggestNextRange(ranges: TimeRange[]): TimeRange {
  const lastRange = ranges.at(-1);
  if (!lastRange) return DEFAULT_RANGE;
  const start = shiftTime(lastRange.end, SUGGESTED_BREAK_MINUTES);
  const end = shiftTime(start, SUGGESTED_RANGE_MINUTES);
  return end <= WHOLE_DAY.end ? { start, end } : DEFAULT_RANGE;
}

export function exceedsBarnHours(
  weekly: WeeklyRange[],
  barnWeekly: WeeklyRange[],
  weekday: number,
): boolean {
  const barnRanges = listDayRanges(barnWeekly, weekday);
  return listDayRanges(weekly, weekday).some((range) => !isCovered(range, barnRanges));
}

/** Lists the periods that end on or after `today`, in order of their start. */
export function listCurrentPeriods<T extends DateRange>(periods: T[], today: string): T[] {
  return sortByKey(
    periods.filter(({ endDate }) => endDate >= today),
    ({ startDate }) => startDate,
  );
}

export function findRangeError(range: TimeRange, otherRanges: TimeRange[]): string | undefined {
  if (range.end <= range.start) return TIME_ORDER_MESSAGE;
  if (mergeIntervals([...otherRanges, range]).length > MAX_DAILY_RANGE_COUNT) {
    return `A day can have at most ${MAX_DAILY_RANGE_COUNT} sets of hours.`;
  }
  return undefined;
}
