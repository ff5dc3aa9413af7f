import type { ScheduleEntry } from "@/lib/booking-rules/schedule";
import { findById } from "@/lib/collections";
import { formatDate } from "@/lib/format/dates";
import { formatDateList } from "@/lib/format/series";
import { findRestPeriod } from "@/lib/lesson-horses";
import type { BarnRecords } from "@/lib/records";
import { getProfileName } from "@/lib/selectors";
import type { Plan } from "@/lib/series";
import type { BookingRecord } from "@/services/api/types.generated";

export type HorseAssignment = Omit<Plan<ScheduleEntry>, "context">;

/** Returns undefined if the assignment gives no lesson a horse. */
export function describeHorseAssignment(
  records: BarnRecords,
  { accepted, skipped }: HorseAssignment,
): string | undefined {
  const [lesson] = accepted;
  const horse = findById(records.horses, lesson?.horseId);
  if (!horse || !lesson?.clientProfileId) return undefined;
  const dateText =
    accepted.length === 1 ? formatDate(lesson.date, "short") : `${accepted.length} dates`;
  const summary = `${getProfileName(records, lesson.clientProfileId)} rides ${horse.name} on ${dateText}.`;
  if (skipped.length === 0) return summary;
  return `${summary} ${horse.name} isn’t free on ${formatDateList(skipped.map(({ date }) => date))}.`;
}

/** Says why `needsHorse` is true for `lesson`. */
export function describeMissingHorse(records: BarnRecords, lesson: BookingRecord): string {
  if (lesson.horseName === null) return "No horse picked yet";
  const restPeriod = findRestPeriod(records, lesson);
  return restPeriod && findById(records.horses, lesson.horseId)
    ? `${lesson.horseName} is resting until ${formatDate(restPeriod.endDate, "monthDay")}`
    : `${lesson.horseName} is no longer at the barn`;
}
