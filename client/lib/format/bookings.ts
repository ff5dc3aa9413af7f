import type { Tone } from "@/constants/theme";
import type { BookingLocation } from "@/lib/booking-forms/location";
import { findById } from "@/lib/collections";
import { formatInterval } from "@/lib/format/dates";
import type { StatusLabel } from "@/lib/format/labels";
import type { BarnRecords, Role } from "@/lib/records";
import { getProfileName } from "@/lib/selectors";
import type { Occurrence } from "@/lib/series";
import type { BookingRecord } from "@/services/api/types.generated";

export const UNSENT_STATUS: StatusLabel = { label: "Not sent yet", tone: "neutral" };
export const CANCELLED_STATUS: StatusLabel = { label: "Cancelled", tone: "danger" };

export function isOffSite(
  records: BarnRecords,
  { venueId, offSiteText }: BookingLocation,
): boolean {
  return Boolean(offSiteText) || findById(records.venues, venueId)?.offSite === true;
}

export function findLocationName(
  records: BarnRecords,
  { venueId, offSiteText }: BookingLocation,
): string | undefined {
  return offSiteText || findById(records.venues, venueId)?.name;
}

export function getBookingTone(records: BarnRecords, booking: BookingRecord): Tone {
  if (booking.state === "cancelled") return "neutral";
  if (booking.kind === "training") return "training";
  if (booking.groupClassId) return "class";
  return isOffSite(records, booking) ? "offSite" : "primary";
}

/** Names the activity: "Jumping", "Pony club" or "Juniper in training". */
export function getActivityName(records: BarnRecords, booking: BookingRecord): string {
  if (booking.kind === "training") return `${booking.horseName ?? "Horse"} in training`;
  return (
    booking.groupClassTitle ?? findById(records.categories, booking.categoryId)?.name ?? "Lesson"
  );
}

/** Names the activity for a client, and the rider for staff. */
export function getBookingTitle(
  records: BarnRecords,
  booking: BookingRecord,
  viewerRole: Role,
): string {
  if (viewerRole === "client" || booking.kind === "training")
    return getActivityName(records, booking);
  const riderName = getProfileName(records, booking.clientProfileId);
  return booking.horseName ? `${riderName} on ${booking.horseName}` : riderName;
}

export function formatBookingTime({ start, end }: Pick<BookingRecord, "start" | "end">): string {
  return start && end ? formatInterval({ start, end }) : "All day";
}

/** Returns the most important thing that sets the booking apart from an ordinary one. */
export function findBookingStatus(
  records: BarnRecords,
  booking: BookingRecord,
  isUnsent: boolean,
): StatusLabel | undefined {
  if (isUnsent) return UNSENT_STATUS;
  if (booking.isLateCancellation) return { label: "Cancelled late", tone: "danger" };
  if (booking.state === "cancelled") return CANCELLED_STATUS;
  if (booking.attendance === "noShow") return { label: "No-show", tone: "warning" };
  if (isOffSite(records, booking)) return { label: "Off-site", tone: "offSite" };
  return undefined;
}

export function getBookingTypeName(occurrence: Occurrence): string {
  if (!("kind" in occurrence)) return "Class";
  if (occurrence.kind === "training") return "Training day";
  return occurrence.groupClassId ? "Class spot" : "Lesson";
}

export function describeRiderHorse(horseName: string | null): string {
  return horseName ? `On ${horseName}` : "No horse yet";
}
