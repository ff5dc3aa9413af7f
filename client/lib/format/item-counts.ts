import { formatCount, formatList } from "@/lib/format/text";
import type { BookingRecord, GroupClassRecord, NewBooking } from "@/services/api/types.generated";

type Item = BookingRecord | GroupClassRecord;

const KIND_NAMES = [
  { kind: "lesson", singular: "lesson", plural: "lessons" },
  { kind: "class", singular: "class", plural: "classes" },
  { kind: "seat", singular: "class spot", plural: "class spots" },
  { kind: "training", singular: "training day", plural: "training days" },
] as const;

function getItemKind(item: Item): (typeof KIND_NAMES)[number]["kind"] {
  if ("capacity" in item) return "class";
  return item.groupClassId ? "seat" : item.kind;
}

/** Gives "3 lessons and 1 training day", or "" for no items. */
export function summarizeItems(items: Item[]): string {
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
