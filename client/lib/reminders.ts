import { millisecondsInMinute } from "date-fns/constants";

import { convertToBarnTime, convertToInstantMs, isAtOrBefore } from "@/lib/barn-time";
import { sortChronologically } from "@/lib/collections";
import { findLocationName, getActivityName, getBookingTitle } from "@/lib/format/bookings";
import { formatRelativeDate, formatTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import type { ProfileRecords } from "@/lib/records";
import { getProfileName } from "@/lib/selectors";
import type { BookingRecord, GroupClassRecord } from "@/services/api/types.generated";
import type { Reminder } from "@/services/services";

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
): Reminder {
  const { id, date, start, trainerProfileId } = occurrence;
  const { timeZone, name: barnName } = records.barn;
  const triggerAtMs = convertToInstantMs({ date, time: start }, timeZone) - leadMs;
  const triggerDate = convertToBarnTime(triggerAtMs, timeZone).date;
  const isBooking = "kind" in occurrence;
  const activityName = isBooking ? getActivityName(records, occurrence) : occurrence.title;
  // Names the rider too, because one phone can hold several riders' profiles.
  const participant = isBooking ? getBookingTitle(records, occurrence, "trainer") : "Class";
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

/** Lists the nearest reminders of all `profiles` that are due after `nowMs`. */
export function listReminders(
  profiles: ProfileRecords[],
  leadMinutes: number,
  nowMs: number,
): Reminder[] {
  const leadMs = leadMinutes * millisecondsInMinute;
  const reminders = profiles.flatMap((profileRecords) => {
    const cutoff = convertToBarnTime(nowMs + leadMs, profileRecords.records.barn.timeZone);
    const occurrences = listTimedOccurrences(profileRecords).filter(
      ({ date, start }) => !isAtOrBefore({ date, time: start }, cutoff),
    );
    // Limited before the time zone conversions, which are slow on Hermes.
    return sortChronologically(occurrences)
      .slice(0, MAX_REMINDER_COUNT)
      .map((occurrence) => buildReminder(profileRecords, occurrence, leadMs));
  });
  return reminders
    .sort((first, second) => first.triggerAtMs - second.triggerAtMs)
    .slice(0, MAX_REMINDER_COUNT);
}
