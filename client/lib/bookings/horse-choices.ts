import { type ConflictCode, findHorseConflict } from "@/lib/booking-rules/rules";
import { listRides, type Schedule, type ScheduleEntry } from "@/lib/booking-rules/schedule";
import { sortByName, sortChronologically } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { isLessonHorse } from "@/lib/core/selectors";
import type { HorseRecord } from "@/types/api.generated";

export interface HorseChoice {
  horse: HorseRecord;
  isLastRidden: boolean;
  /** The horse's lessons and class seats on the entry's date. */
  rideCount: number;
  conflictCode: ConflictCode | null;
}

/**
 * Lists the horses for `entry`: the rider's last horse, their own, lesson horses, then the rest.
 * A client's `records` hold only their own horses.
 */
export function listHorseChoices(
  records: BarnRecords,
  schedule: Schedule,
  entry: ScheduleEntry,
): HorseChoice[] {
  const lastHorseId = findLastHorseId(records, entry);

  function getRank(horse: HorseRecord): number {
    if (horse.id === lastHorseId) return 0;
    if (horse.ownerProfileId === entry.clientProfileId) return 1;
    return isLessonHorse(records, horse) ? 2 : 3;
  }

  return sortByName(schedule.horses, ({ name }) => name)
    .sort((first, second) => getRank(first) - getRank(second))
    .map((horse) => ({
      horse,
      isLastRidden: horse.id === lastHorseId,
      rideCount: listRides(schedule, horse.id, entry.date).length,
      conflictCode: findHorseConflict({ ...entry, horseId: horse.id }, schedule),
    }));
}

function findLastHorseId(records: BarnRecords, entry: ScheduleEntry): string | null {
  const earlierRides = records.bookings.filter(
    (booking) =>
      booking.clientProfileId === entry.clientProfileId &&
      booking.id !== entry.id &&
      booking.kind === "lesson" &&
      booking.state === "booked" &&
      booking.horseId !== null &&
      booking.date <= entry.date,
  );
  return sortChronologically(earlierRides).at(-1)?.horseId ?? null;
}
