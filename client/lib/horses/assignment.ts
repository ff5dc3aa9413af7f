import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { findHorseConflict } from "@/lib/booking-rules/rules";
import type { Schedule, ScheduleEntry } from "@/lib/booking-rules/schedule";
import { findById } from "@/lib/collections";
import { formatDate, formatDateList } from "@/lib/format/dates";
import type { BarnRecords } from "@/lib/records";
import { getProfileName } from "@/lib/selectors";
import type { Plan } from "@/lib/series";
import type { BookingRecord } from "@/services/api/types.generated";

export type HorseAssignment = Omit<Plan<ScheduleEntry>, "context">;

/** Splits the `seats` that have another horse into those that can take `horseId` and the rest. */
export function planHorseAssignment(
  seats: BookingRecord[],
  horseId: string | null,
  schedule: Schedule,
): HorseAssignment {
  const entries = seats
    .filter((seat) => seat.horseId !== horseId)
    .map((seat) => buildBookingEntry({ ...seat, horseId }));
  const skipped = entries.flatMap((entry) => {
    const code = findHorseConflict(entry, schedule);
    return code ? [{ ...entry, code }] : [];
  });
  return { accepted: entries.filter(({ id }) => !findById(skipped, id)), skipped };
}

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
