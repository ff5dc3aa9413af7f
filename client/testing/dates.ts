// The fixed dates of the test suite, in the test barn's time zone, America/New_York.

import { millisecondsInDay } from "date-fns/constants";

import { DateFormatter } from "@/lib/core/date-formatter";

/** 08:00 on MONDAY. */
export const NOW_MS = Date.parse("2027-01-11T13:00:00Z");

export const MONDAY = "2027-01-11";
export const TUESDAY = "2027-01-12";
export const WEDNESDAY = "2027-01-13";
export const FRIDAY = "2027-01-15";
export const NEXT_TUESDAY = "2027-01-19";

export function getInstantInDays(dayCount: number) {
  return new Date(NOW_MS + dayCount * millisecondsInDay).toISOString();
}

export const dateFormatter = new DateFormatter("en-US", false, () => 2027);
