import { convertToBarnTime } from "@/lib/core/barn-time";
import { getWeekStart, shiftDate } from "@/lib/core/dates";

export const BARN_TIME_ZONE = "America/New_York";

/** Returns the date that is `dayCount` days after today in the test barns. */
export function getBarnDate(dayCount: number) {
  return shiftDate(convertToBarnTime(Date.now(), BARN_TIME_ZONE).date, dayCount);
}

/** Returns the first date after today that falls on `weekday`; 0 is Sunday. */
export function getNextWeekday(weekday: number) {
  return getWeekStart(getBarnDate(7), weekday);
}

export function getPastTuesday() {
  return shiftDate(getNextWeekday(2), -14);
}
