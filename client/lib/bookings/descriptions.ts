import type { Tone } from "@/constants/theme";
import { isOffSite } from "@/lib/bookings/location";
import type { Occurrence } from "@/lib/bookings/series/series";
import type { RepeatWeeks } from "@/lib/bookings/series/series-pattern";
import { findById } from "@/lib/core/collections";
import type { StatusLabel } from "@/lib/core/labels";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { getProfileName } from "@/lib/core/selectors";
import { formatCount, formatList } from "@/lib/core/text";
import { isClient } from "@/lib/permissions";
import type { BookingRecord, NewBooking } from "@/types/api.generated";

export const REPEAT_LABELS: Record<RepeatWeeks, string> = { 1: "Every week", 2: "Every 2 weeks" };

export const UNSENT_STATUS: StatusLabel = { label: "Not sent yet", tone: "neutral" };
export const REFUSED_STATUS: StatusLabel = { label: "Not booked", tone: "danger" };
export const CANCELLED_STATUS: StatusLabel = { label: "Cancelled", tone: "danger" };

type TrainingOutcome = NonNullable<BookingRecord["trainingOutcome"]>;

export const TRAINING_OUTCOME_STATUSES: Record<TrainingOutcome, StatusLabel> = {
  ridden: { label: "Ridden", tone: "primary" },
  lunged: { label: "Lunged", tone: "primary" },
  groundwork: { label: "Groundwork", tone: "primary" },
  skipped: { label: "Skipped", tone: "neutral" },
};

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
  viewer: Pick<Profile, "role">,
): string {
  if (isClient(viewer) || booking.kind === "training") return getActivityName(records, booking);
  const riderName = getProfileName(records, booking.clientProfileId);
  return booking.horseName ? `${riderName} on ${booking.horseName}` : riderName;
}

/** Returns what staff marked on a booking that was not cancelled, if anything. */
export function findOutcomeStatus({
  trainingOutcome,
  attendance,
}: Pick<BookingRecord, "trainingOutcome" | "attendance">): StatusLabel | undefined {
  // As in the credits and totals, a skipped day is never a no-show.
  if (attendance === "noShow" && trainingOutcome !== "skipped")
    return { label: "No-show", tone: "warning" };
  return trainingOutcome ? TRAINING_OUTCOME_STATUSES[trainingOutcome] : undefined;
}

/** Returns the booking's highest-priority status, or undefined if it has none. */
export function findBookingStatus(
  records: BarnRecords,
  booking: BookingRecord,
  isUnsent: boolean,
): StatusLabel | undefined {
  if (isUnsent) return UNSENT_STATUS;
  if (booking.conflictCode) return REFUSED_STATUS;
  if (booking.isLateCancellation) return { label: "Cancelled late", tone: "danger" };
  if (booking.state === "cancelled") return CANCELLED_STATUS;
  const outcomeStatus = findOutcomeStatus(booking);
  if (outcomeStatus) return outcomeStatus;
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

const KIND_NAMES = [
  { kind: "lesson", singular: "lesson", plural: "lessons" },
  { kind: "class", singular: "class", plural: "classes" },
  { kind: "seat", singular: "class spot", plural: "class spots" },
  { kind: "training", singular: "training day", plural: "training days" },
] as const;

function getItemKind(item: Occurrence): (typeof KIND_NAMES)[number]["kind"] {
  if ("capacity" in item) return "class";
  return item.groupClassId ? "seat" : item.kind;
}

/** Gives "3 lessons and 1 training day", or "" for no items. */
export function summarizeItems(items: Occurrence[]): string {
  return formatList(
    KIND_NAMES.flatMap(({ kind, singular, plural }) => {
      const count = items.filter((item) => getItemKind(item) === kind).length;
      return count > 0 ? [formatCount(count, singular, plural)] : [];
    }),
  );
}

export function formatClassCount(count: number): string {
  return formatCount(count, "class", "classes");
}

/** Gives "3 lessons", "1 training day" or "2 spots". */
export function formatBookingCount(
  count: number,
  { kind, groupClassId }: Pick<NewBooking, "kind" | "groupClassId">,
): string {
  if (kind === "training") return formatCount(count, "training day");
  return formatCount(count, groupClassId ? "spot" : "lesson");
}
