import { getBookingTypeName } from "@/lib/bookings/descriptions";
import { findLocationName } from "@/lib/bookings/location";
import type { BookingChange } from "@/lib/bookings/riders-to-call";
import type { DateFormatter } from "@/lib/core/date-formatter";
import type { BarnRecords } from "@/lib/core/records";
import { getProfileName } from "@/lib/core/selectors";
import { formatCount } from "@/lib/core/text";

/** Returns sentences that suit both staff's list and a text message to the rider. */
export function describeBookingChange(
  records: BarnRecords,
  change: BookingChange,
  dateFormatter: DateFormatter,
): string {
  const { before, after } = change;
  const subject = `${getBookingTypeName(after)} on ${dateFormatter.formatStart(before)}`;
  const reason = after.cancellationReason ? ` (${after.cancellationReason})` : "";
  const outcome =
    after.state === "cancelled"
      ? `cancelled${reason}`
      : `now ${describeNewPlacement(records, change, dateFormatter)}`;
  const laterNote =
    before.laterBookingCount > 0
      ? ` This also affects ${formatCount(before.laterBookingCount, "later booking")}.`
      : "";
  return `${subject} is ${outcome}.${laterNote}`;
}

function describeNewPlacement(
  records: BarnRecords,
  { before, after }: BookingChange,
  { formatStart, formatTime }: DateFormatter,
): string {
  const hasNewStart = before.date !== after.date || before.start !== after.start;
  const hasNewLocation =
    before.venueId !== after.venueId || before.offSiteText !== after.offSiteText;
  const hasNewTrainer = before.trainerProfileId !== after.trainerProfileId;
  return [
    hasNewStart && `on ${formatStart(after)}`,
    !hasNewStart && after.end && after.end !== before.end && `until ${formatTime(after.end)}`,
    hasNewLocation && `at ${findLocationName(records, after) ?? "the barn"}`,
    hasNewTrainer && `with ${getProfileName(records, after.trainerProfileId)}`,
  ]
    .filter(Boolean)
    .join(", ");
}
