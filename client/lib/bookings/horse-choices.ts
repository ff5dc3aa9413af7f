import { findUnmetHorseLevel } from "@/lib/booking-rules/levels";
import { findHorseConflict } from "@/lib/booking-rules/rules";
import { listRides, type ScheduleEntry } from "@/lib/booking-rules/schedule";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { listRecentHorses, type RecentHorse } from "@/lib/bookings/recent-horses";
import { sortByName } from "@/lib/core/collections";
import { isLessonHorse } from "@/lib/core/selectors";
import type { HorseRecord } from "@/types/api.generated";

export interface HorseChoice {
  horse: HorseRecord;
  recentHorse: RecentHorse | undefined;
  /** The horse's lessons and class seats on the entry's date. */
  rideCount: number;
  conflictCode: ReturnType<typeof findHorseConflict>;
  isAboveLevel: boolean;
}

/**
 * Lists the horses for `entry`: the rider's recent horses, their own, the lesson horses that are
 * free and suit them, the other lesson horses, then the rest. A client has only their own horses.
 */
export function listHorseChoices(
  entry: ScheduleEntry,
  { records, schedule, now }: BookingContext,
): HorseChoice[] {
  const riderId = entry.clientProfileId;
  const recentHorses = listRecentHorses(
    records.bookings.filter(
      ({ id, clientProfileId }) => clientProfileId === riderId && id !== entry.id,
    ),
    now,
  );

  function getRank({ horse, recentHorse, conflictCode, isAboveLevel }: HorseChoice): number {
    if (recentHorse) return recentHorses.indexOf(recentHorse) - recentHorses.length;
    if (horse.ownerProfileId === riderId) return 0;
    if (!isLessonHorse(records, horse)) return 3;
    return conflictCode || isAboveLevel ? 2 : 1;
  }

  return sortByName(schedule.horses, ({ name }) => name)
    .map((horse) => ({
      horse,
      recentHorse: recentHorses.find(({ horseId }) => horseId === horse.id),
      rideCount: listRides(schedule, horse.id, entry.date).length,
      conflictCode: findHorseConflict({ ...entry, horseId: horse.id }, schedule),
      isAboveLevel: riderId !== null && findUnmetHorseLevel(records, riderId, horse) !== undefined,
    }))
    .sort((first, second) => getRank(first) - getRank(second));
}
