import { buildBookingEntry, buildGroupClassEntry } from "@/lib/booking-rules/build-schedule";
import { hasStarted, isTrainerAvailable, type RuleContext } from "@/lib/booking-rules/rules";
import type { ScheduleEntry } from "@/lib/booking-rules/schedule";
import { type BarnTime, isAtOrBefore } from "@/lib/core/barn-time";
import { findById, groupByKey, sortChronologically } from "@/lib/core/collections";
import { WHOLE_DAY } from "@/lib/core/intervals";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { isClient, isStaffForBooking } from "@/lib/permissions";
import type { BookingRecord, GroupClassRecord, WaitlistEntryRecord } from "@/types/api.generated";
import type { StackRoute } from "@/types/routes";

type Timing = Pick<BookingRecord, "date" | "start" | "end">;

export type BookingItem = BookingRecord & { type: "booking" };
type GroupClassItem = GroupClassRecord & { type: "groupClass" };
/** A class that the client waits for. */
export type WaitlistItem = GroupClassRecord & { type: "waitlist"; entry: WaitlistEntryRecord };

export type AgendaItem = BookingItem | GroupClassItem | WaitlistItem;

export interface DateHeading {
  type: "heading";
  id: string;
  date: string;
}

/** Lists the profile's schedule from `firstDate` on. Staff get a class in place of its seats. */
export function listAgendaItems(
  records: BarnRecords,
  profile: Profile,
  firstDate: string,
): AgendaItem[] {
  const isIncluded = ({ state, date }: BookingRecord | GroupClassRecord): boolean =>
    state === "booked" && date >= firstDate;
  const bookings = records.bookings.filter(isIncluded);
  const groupClasses = records.groupClasses.filter(isIncluded).map(buildGroupClassItem);

  if (isClient(profile)) {
    const waitlistItems = records.waitlistEntries.flatMap((entry): WaitlistItem[] => {
      const groupClass = findById(groupClasses, entry.groupClassId);
      return groupClass ? [{ ...groupClass, type: "waitlist", entry }] : [];
    });
    return sortChronologically([...bookings.map(buildBookingItem), ...waitlistItems]);
  }
  // A trainer's bookings are all their own: those they teach, and those of a horse that they own.
  return sortChronologically([
    ...bookings.filter(({ groupClassId }) => groupClassId === null).map(buildBookingItem),
    ...groupClasses.filter((groupClass) => isStaffForBooking(profile, groupClass)),
  ]);
}

/** Lists the part of the profile's schedule that has not ended. */
export function listUnfinishedItems(
  records: BarnRecords,
  profile: Profile,
  now: BarnTime,
): AgendaItem[] {
  return listAgendaItems(records, profile, now.date).filter((item) => !hasEnded(item, now));
}

export function buildBookingItem(booking: BookingRecord): BookingItem {
  return { ...booking, type: "booking" };
}

export function buildGroupClassItem(groupClass: GroupClassRecord): GroupClassItem {
  return { ...groupClass, type: "groupClass" };
}

export function buildItemEntry(item: AgendaItem): ScheduleEntry {
  return item.type === "booking" ? buildBookingEntry(item) : buildGroupClassEntry(item);
}

export function splitItemIds(items: AgendaItem[]): {
  bookingIds: string[];
  groupClassIds: string[];
} {
  return {
    bookingIds: items.filter(({ type }) => type === "booking").map(({ id }) => id),
    groupClassIds: items.filter(({ type }) => type === "groupClass").map(({ id }) => id),
  };
}

export function hasEnded({ date, end }: Timing, now: BarnTime): boolean {
  return isAtOrBefore({ date, time: end ?? WHOLE_DAY.end }, now);
}

export function isLessonItem(item: AgendaItem): item is BookingItem & { kind: "lesson" } {
  return item.type === "booking" && item.kind === "lesson";
}

export function getDetailRoute({ type, id }: Pick<AgendaItem, "type" | "id">): StackRoute {
  return type === "booking"
    ? { name: "BookingDetail", params: { bookingId: id } }
    : { name: "GroupClassDetail", params: { groupClassId: id } };
}

/** Puts a heading before each run of the sorted `items` that share a `getHeadingDate`. */
export function insertDateHeadings<Item>(
  items: Item[],
  getHeadingDate: (item: Item) => string,
): (Item | DateHeading)[] {
  return [...groupByKey(items, getHeadingDate)].flatMap(([date, group]) => {
    const heading: DateHeading = { type: "heading", id: date, date };
    return [heading, ...group];
  });
}

/** Lists what `member` rides in or teaches that has not started, as far as `records` hold it. */
export function listUpcomingItems(
  records: BarnRecords,
  member: Profile,
  context: RuleContext,
): AgendaItem[] {
  const involvesMember = (item: AgendaItem): boolean =>
    item.trainerProfileId === member.id ||
    (item.type === "booking" && item.clientProfileId === member.id);
  return listAgendaItems(records, member, context.now.date).filter(
    (item) => involvesMember(item) && !hasStarted(buildItemEntry(item), context),
  );
}

/** Lists the items outside the trainer's hours or offers, which a hand-over does not check. */
export function listUnavailableItems(
  items: AgendaItem[],
  trainerProfileId: string,
  { schedule }: RuleContext,
): AgendaItem[] {
  return items.filter(
    (item) => !isTrainerAvailable({ ...buildItemEntry(item), trainerProfileId }, schedule),
  );
}
