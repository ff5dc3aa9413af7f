import { formatDate } from "@/lib/format/dates";
import { formatCount, formatList } from "@/lib/format/text";
import type { RepeatWeeks } from "@/lib/series";
import type { NewBooking } from "@/services/api/types.generated";

export const REPEAT_LABELS: Record<RepeatWeeks, string> = { 1: "Every week", 2: "Every 2 weeks" };

/** Gives "3 lessons", "1 training day" or "2 spots". */
export function formatBookingCount(
  count: number,
  { kind, groupClassId }: Pick<NewBooking, "kind" | "groupClassId">,
): string {
  if (kind === "training") return formatCount(count, "training day");
  return formatCount(count, groupClassId ? "spot" : "lesson");
}

/** Gives "Jan 18, Jan 20 and Jan 25", with no line break inside a date. */
export function formatDateList(dates: string[]): string {
  return formatList(dates.map((date) => formatDate(date, "monthDay").replace(/ /g, "\u00A0")));
}
