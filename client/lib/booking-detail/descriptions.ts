import { hasEnded } from "@/lib/agenda";
import { convertToBarnTime } from "@/lib/barn-time";
import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { hasStarted, type RuleContext } from "@/lib/booking-rules/rules";
import { findBookingStatus, getActivityName } from "@/lib/format/bookings";
import { formatDate, formatTime } from "@/lib/format/dates";
import type { StatusLabel } from "@/lib/format/labels";
import type { BarnRecords } from "@/lib/records";
import { getProfileName } from "@/lib/selectors";
import type { Occurrence } from "@/lib/series";
import type { BookingRecord, NewBooking } from "@/services/api/types.generated";

export function getBookingTypeName(occurrence: Occurrence): string {
  if (!("kind" in occurrence)) return "Class";
  if (occurrence.kind === "training") return "Training day";
  return occurrence.groupClassId ? "Class spot" : "Lesson";
}

/** Names the activity, or the trainer if the activity's name would repeat the type's. */
export function getDetailHeading(records: BarnRecords, booking: BookingRecord): string {
  const activityName = getActivityName(records, booking);
  if (activityName !== getBookingTypeName(booking)) return activityName;
  return `With ${getProfileName(records, booking.trainerProfileId)}`;
}

/** Gives "Tue, Jan 12 at 10:00 AM", or only the date for a training day. */
export function formatStart({ date, start }: Pick<NewBooking, "date" | "start">): string {
  const dateText = formatDate(date, "short");
  return start ? `${dateText} at ${formatTime(start)}` : dateText;
}

export function formatInstant(instant: string, timeZone: string): string {
  const { date, time } = convertToBarnTime(Date.parse(instant), timeZone);
  return formatStart({ date, start: time });
}

/** Unlike a card's status, this one also names the ordinary states. */
export function getDetailStatus(
  records: BarnRecords,
  booking: BookingRecord,
  isUnsent: boolean,
  context: RuleContext,
): StatusLabel {
  const cardStatus = findBookingStatus(records, booking, isUnsent);
  if (cardStatus && cardStatus.tone !== "offSite") return cardStatus;
  if (hasEnded(booking, context.now)) return { label: "Completed", tone: "neutral" };
  const isStarted = hasStarted(buildBookingEntry(booking), context);
  return { label: isStarted ? "In progress" : "Booked", tone: "primary" };
}
