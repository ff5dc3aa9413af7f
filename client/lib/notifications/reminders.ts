import { millisecondsInMinute } from "date-fns/constants";

import { getActivityName, getBookingTitle } from "@/lib/bookings/descriptions";
import { findLocationName } from "@/lib/bookings/location";
import { convertToBarnTime, convertToInstantMs, isAtOrBefore } from "@/lib/core/barn-time";
import { sortChronologically } from "@/lib/core/collections";
import type { DateFormatter } from "@/lib/core/date-formatter";
import type { ProfileRecords } from "@/lib/core/records";
import { getProfileName } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import type { Reminder } from "@/lib/notifications/messages";
import type { BookingRecord, GroupClassRecord } from "@/types/api.generated";

// iOS keeps at most 64 scheduled notifications for an app.
const MAX_REMINDER_COUNT = 60;

type TimedOccurrence = (BookingRecord & { start: string }) | GroupClassRecord;

/** Lists the lessons and classes that the profile rides in or teaches. */
function listTimedOccurrences({ profile, records }: ProfileRecords): TimedOccurrence[] {
  const lessons = records.bookings
    .filter(
      ({ clientProfileId, trainerProfileId, groupClassId }) =>
        clientProfileId === profile.id || (trainerProfileId === profile.id && !groupClassId),
    )
    .flatMap((booking) => (booking.start ? [{ ...booking, start: booking.start }] : []));
  const groupClasses = records.groupClasses.filter(
    ({ trainerProfileId }) => trainerProfileId === profile.id,
  );
  return [...lessons, ...groupClasses].filter(({ state }) => state === "booked");
}

function buildReminder(
  { profile, records }: ProfileRecords,
  occurrence: TimedOccurrence,
  leadMs: number,
  { formatRelativeDate, formatTime }: DateFormatter,
): Reminder {
  const { id, date, start, trainerProfileId } = occurrence;
  const { timeZone, name: barnName } = records.barn;
  const triggerAtMs = convertToInstantMs({ date, time: start }, timeZone) - leadMs;
  const triggerDate = convertToBarnTime(triggerAtMs, timeZone).date;
  const isBooking = "kind" in occurrence;
  const activityName = isBooking ? getActivityName(records, occurrence) : occurrence.title;
  // Names the rider too, because one phone can hold several riders' profiles.
  const participant = isBooking
    ? getBookingTitle(records, occurrence, { role: "trainer" })
    : "Class";
  return {
    id: `reminder-${profile.id}-${id}`,
    title: joinDetails(
      activityName,
      `${formatRelativeDate(date, triggerDate)} at ${formatTime(start)}`,
    ),
    body: joinDetails(
      `${participant} with ${getProfileName(records, trainerProfileId)}`,
      findLocationName(records, occurrence),
      barnName,
    ),
    subject: {
      profileId: profile.id,
      subjectType: isBooking ? "booking" : "groupClass",
      subjectId: id,
    },
    triggerAtMs,
  };
}

/** Lists the nearest reminders, due or not, for what `profiles` have starting after `nowMs`. */
export function listReminders(
  profiles: ProfileRecords[],
  leadMinutes: number,
  nowMs: number,
  dateFormatter: DateFormatter,
): Reminder[] {
  const leadMs = leadMinutes * millisecondsInMinute;
  const reminders = profiles.flatMap((profileRecords) => {
    const cutoff = convertToBarnTime(nowMs, profileRecords.records.barn.timeZone);
    const occurrences = listTimedOccurrences(profileRecords).filter(
      ({ date, start }) => !isAtOrBefore({ date, time: start }, cutoff),
    );
    // Limited before the time zone conversions, which are slow on Hermes.
    return sortChronologically(occurrences)
      .slice(0, MAX_REMINDER_COUNT)
      .map((occurrence) => buildReminder(profileRecords, occurrence, leadMs, dateFormatter));
  });
  return reminders
    .sort((first, second) => first.triggerAtMs - second.triggerAtMs)
    .slice(0, MAX_REMINDER_COUNT);
}
