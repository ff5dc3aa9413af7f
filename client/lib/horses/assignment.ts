import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { findHorseConflict } from "@/lib/booking-rules/rules";
import type { Schedule, ScheduleEntry } from "@/lib/booking-rules/schedule";
import type { Plan } from "@/lib/bookings/series/series";
import { findById } from "@/lib/core/collections";
import type { BookingRecord } from "@/types/api.generated";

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
