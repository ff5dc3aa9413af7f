import { useBarnTime } from "@/hooks/useClock";
import { getBookingWindow } from "@/lib/booking-rules/rules";
import type { DateRange } from "@/lib/dates";

/** Returns the range from today to the last date that can be booked. */
export function useUpcomingDates(): DateRange {
  return getBookingWindow({ now: useBarnTime(), isStaff: false });
}
