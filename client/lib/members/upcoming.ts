import { buildBookingEntry, buildGroupClassEntry } from "@/lib/booking-rules/build-schedule";
import { findBookingConflict, hasStarted, type RuleContext } from "@/lib/booking-rules/rules";
import type { ScheduleEntry } from "@/lib/booking-rules/schedule";
import { sortChronologically } from "@/lib/collections";
import { formatCount, formatList } from "@/lib/format/text";
import type { BarnRecords } from "@/lib/records";
import type { BookingRecord, GroupClassRecord } from "@/services/api/types.generated";

export type UpcomingItem = BookingRecord | GroupClassRecord;

const KIND_NAMES = [
  { kind: "lesson", singular: "lesson", plural: "lessons" },
  { kind: "class", singular: "class", plural: "classes" },
  { kind: "seat", singular: "class spot", plural: "class spots" },
  { kind: "training", singular: "training day", plural: "training days" },
] as const;

export function isGroupClass(item: UpcomingItem): item is GroupClassRecord {
  return "capacity" in item;
}

function buildEntry(item: UpcomingItem): ScheduleEntry {
  return isGroupClass(item) ? buildGroupClassEntry(item) : buildBookingEntry(item);
}

/** Lists what the profile has yet to ride in or teach; a trainer's class stands for its seats. */
export function listUpcomingItems(
  records: BarnRecords,
  profileId: string,
  context: RuleContext,
): UpcomingItem[] {
  const bookings = records.bookings.filter(
    ({ clientProfileId, trainerProfileId, groupClassId }) =>
      clientProfileId === profileId || (trainerProfileId === profileId && groupClassId === null),
  );
  const groupClasses = records.groupClasses.filter(
    ({ trainerProfileId }) => trainerProfileId === profileId,
  );
  return sortChronologically(
    [...bookings, ...groupClasses].filter(
      (item) => item.state === "booked" && !hasStarted(buildEntry(item), context),
    ),
  );
}

/** Gives "3 lessons and 1 training day", or "" for no items. */
export function summarizeItems(items: UpcomingItem[]): string {
  const entries = items.map(buildEntry);
  return formatList(
    KIND_NAMES.flatMap(({ kind, singular, plural }) => {
      const count = entries.filter((entry) => entry.kind === kind).length;
      return count > 0 ? [formatCount(count, singular, plural)] : [];
    }),
  );
}

/** Lists the items outside the trainer's hours or offers, which a hand-over does not check. */
export function listUnavailableItems(
  items: UpcomingItem[],
  trainerProfileId: string,
  context: RuleContext,
): UpcomingItem[] {
  return items.filter(
    (item) =>
      findBookingConflict({ ...buildEntry(item), trainerProfileId }, context) ===
      "trainer_unavailable",
  );
}
