import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { hasStarted, type RuleContext } from "@/lib/booking-rules/rules";
import { hasEnded } from "@/lib/bookings/agenda";
import {
  findBookingStatus,
  getActivityName,
  getBookingTypeName,
} from "@/lib/bookings/descriptions";
import type { StatusLabel } from "@/lib/core/labels";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { getProfileName } from "@/lib/core/selectors";
import { getFirstName } from "@/lib/core/text";
import type { BookingRecord } from "@/types/api.generated";

/** Names the activity, or the other person if the activity's name would repeat the type's. */
export function getDetailHeading(
  records: BarnRecords,
  booking: BookingRecord,
  viewer: Profile,
): string {
  const activityName = getActivityName(records, booking);
  if (activityName !== getBookingTypeName(booking)) return activityName;
  const { trainerProfileId, clientProfileId } = booking;
  const otherProfileId = viewer.id === trainerProfileId ? clientProfileId : trainerProfileId;
  return `With ${getFirstName(getProfileName(records, otherProfileId))}`;
}

/** Unlike a card's status, this one also names the default states. */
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
