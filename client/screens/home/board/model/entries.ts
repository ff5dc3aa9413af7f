import type { Tone } from "@/constants/theme";
import { buildBookingEntry, buildGroupClassEntry } from "@/lib/booking-rules/build-schedule";
import type { ScheduleEntry } from "@/lib/booking-rules/schedule";
import { getDetailRoute } from "@/lib/bookings/agenda";
import { getActivityName, getBookingTone } from "@/lib/bookings/descriptions";
import { findLocationName, isOffSite } from "@/lib/bookings/location";
import { describeItemProblems } from "@/lib/bookings/problem-descriptions";
import type { ScheduleProblem } from "@/lib/bookings/problems";
import { sortByName, sortChronologically } from "@/lib/core/collections";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { getProfileName } from "@/lib/core/selectors";
import { formatCount } from "@/lib/core/text";
import { needsHorse } from "@/lib/horses/missing-horses";
import { canSeeBooking, isStaff } from "@/lib/permissions";
import type { BookingRecord, GroupClassRecord } from "@/types/api.generated";
import type { StackRoute } from "@/types/routes";

export interface BoardRider {
  booking: BookingRecord;
  name: string;
  needsHorse: boolean;
  /** The horse's name, or a notice that the rider needs one. */
  horseLabel: string | null;
}

interface EntryDetails {
  activityName: string;
  locationName: string | undefined;
  riders: BoardRider[];
  tone: Tone;
  route: StackRoute;
}

export interface BoardEntry extends ScheduleEntry {
  trainerName: string;
  /** Null for an entry that the viewer sees only as busy. */
  details: EntryDetails | null;
  problemDescriptions: string[];
}

/** Lists everything booked on `date`. The barn sees all details, a trainer their own, a client none. */
export function listBoardEntries(
  records: BarnRecords,
  viewer: Profile,
  date: string,
  problems: ScheduleProblem[],
): BoardEntry[] {
  const isBooked = (record: BookingRecord | GroupClassRecord): boolean =>
    record.date === date && record.state === "booked";
  const bookings = records.bookings.filter(isBooked);
  const groupClasses = records.groupClasses.filter(isBooked);
  const busyBookings = records.busyBookings.filter((booking) => booking.date === date);

  function buildEntry(entry: ScheduleEntry, details: EntryDetails | null): BoardEntry {
    const isVisible = isStaff(viewer) && canSeeBooking(viewer, entry);
    const trainerName = getProfileName(records, entry.trainerProfileId);
    const problemDescriptions = isVisible ? describeItemProblems(records, problems, entry) : [];
    return { ...entry, trainerName, details: isVisible ? details : null, problemDescriptions };
  }

  return sortChronologically([
    ...bookings.map((booking) =>
      buildEntry(buildBookingEntry(booking), describeBooking(records, booking)),
    ),
    ...groupClasses.map((groupClass) =>
      buildEntry(buildGroupClassEntry(groupClass), describeClass(records, groupClass, bookings)),
    ),
    ...busyBookings.map((booking) => buildEntry(buildBookingEntry(booking), null)),
  ]);
}

export function isTimed({ kind }: BoardEntry): boolean {
  return kind !== "training";
}

/** Returns the text of an entry's block, most important line first. */
export function listEntryLines({ kind, riderCount, trainerName, details }: BoardEntry): string[] {
  if (!details) return ["Busy"];
  const { activityName, locationName, riders } = details;
  const lines =
    kind === "class"
      ? [
          activityName,
          `${riders.length} of ${formatCount(riderCount, "rider")}`,
          locationName,
          trainerName,
        ]
      : [riders[0]?.name, riders[0]?.horseLabel, locationName, trainerName, activityName];
  return lines.filter((line) => typeof line === "string");
}

function describeBooking(records: BarnRecords, booking: BookingRecord): EntryDetails {
  return {
    activityName: booking.kind === "training" ? "Training day" : getActivityName(records, booking),
    locationName: describeLocation(records, booking),
    riders: [describeRider(records, booking)],
    tone: needsHorse(records, booking) ? "warning" : getBookingTone(records, booking),
    route: getDetailRoute({ type: "booking", id: booking.id }),
  };
}

function describeClass(
  records: BarnRecords,
  groupClass: GroupClassRecord,
  bookings: BookingRecord[],
): EntryDetails {
  const riders = bookings
    .filter(({ groupClassId }) => groupClassId === groupClass.id)
    .map((seat) => describeRider(records, seat));
  return {
    activityName: groupClass.title,
    locationName: describeLocation(records, groupClass),
    riders: sortByName(riders, ({ name }) => name),
    tone: "class",
    route: getDetailRoute({ type: "groupClass", id: groupClass.id }),
  };
}

function describeRider(records: BarnRecords, booking: BookingRecord): BoardRider {
  const isHorseMissing = needsHorse(records, booking);
  return {
    booking,
    name: getProfileName(records, booking.clientProfileId),
    needsHorse: isHorseMissing,
    horseLabel: isHorseMissing ? "Needs a horse" : booking.horseName,
  };
}

function describeLocation(
  records: BarnRecords,
  record: BookingRecord | GroupClassRecord,
): string | undefined {
  const name = findLocationName(records, record);
  return isOffSite(records, record) ? `Off-site: ${name}` : name;
}
