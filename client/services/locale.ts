import { getCalendars, getLocales } from "expo-localization";

import { DateFormatter } from "@/lib/core/date-formatter";

const [calendar] = getCalendars();

export const LANGUAGE_TAG = getLocales()[0].languageTag;
/** Null if the phone leaves the clock format to the language. */
export const USES_24_HOUR_CLOCK = calendar.uses24hourClock;
/** 0 is Sunday; expo-localization counts from 1. */
export const FIRST_WEEKDAY = (calendar.firstWeekday ?? 1) - 1;
export const PHONE_TIME_ZONE = calendar.timeZone ?? "UTC";

/** The argument for the functions of `lib/` that format dates. */
export const dateFormatter = new DateFormatter(LANGUAGE_TAG, USES_24_HOUR_CLOCK, () =>
  new Date().getFullYear(),
);
export const {
  formatBarnDate,
  formatBlockedTimes,
  formatBookingTime,
  formatCompactRange,
  formatCompactTime,
  formatDate,
  formatDateList,
  formatDatePhrase,
  formatDateRange,
  formatInstant,
  formatInterval,
  formatRelativeDate,
  formatStart,
  formatTime,
  formatTimeParts,
  formatWeekday,
} = dateFormatter;
