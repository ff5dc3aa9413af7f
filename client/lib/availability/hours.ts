import { sortByKey } from "@/lib/collections";
import { type DateRange, listWeekdays, shiftTime } from "@/lib/dates";
import { isCovered, mergeIntervals, WHOLE_DAY } from "@/lib/intervals";
import type { TimeRange, WeeklyRange } from "@/services/api/types.generated";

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
