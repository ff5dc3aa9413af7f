import { type AgendaItem, listAgendaItems } from "@/lib/agenda";
import { buildBookingEntry, buildGroupClassEntry } from "@/lib/booking-rules/build-schedule";
import { findBookingConflict, hasStarted, type RuleContext } from "@/lib/booking-rules/rules";
import type { ScheduleEntry } from "@/lib/booking-rules/schedule";
import { formatCount, formatList } from "@/lib/format/text";
import type { BarnRecords, Profile } from "@/lib/records";
import type { BookingRecord, GroupClassRecord } from "@/services/api/types.generated";

type ScheduledRecord = BookingRecord | GroupClassRecord;

const KIND_NAMES = [
  { kind: "lesson", singular: "lesson", plural: "lessons" },
  { kind: "class", singular: "class", plural: "classes" },
  { kind: "seat", singular: "class spot", plural: "class spots" },
  { kind: "training", singular: "training day", plural: "training days" },
] as const;

function buildEntry(item: ScheduledRecord): ScheduleEntry {
  return "capacity" in item ? buildGroupClassEntry(item) : buildBookingEntry(item);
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
    (item) => involvesMember(item) && !hasStarted(buildEntry(item), context),
  );
}

/** Gives "3 lessons and 1 training day", or "" for no items. */
export function summarizeItems(items: ScheduledRecord[]): string {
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
  items: AgendaItem[],
  trainerProfileId: string,
  context: RuleContext,
): AgendaItem[] {
  return items.filter(
    (item) =>
      findBookingConflict({ ...buildEntry(item), trainerProfileId }, context) ===
      "trainer_unavailable",
  );
}
