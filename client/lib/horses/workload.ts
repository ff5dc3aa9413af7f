import {
  isHorseResting,
  listEntries,
  type Schedule,
  type ScheduleEntry,
} from "@/lib/booking-rules/schedule";
import { sortChronologically } from "@/lib/collections";
import { formatCount } from "@/lib/format/text";
import type { HorseRecord } from "@/services/api/types.generated";

export type LoadLevel = "idle" | "available" | "full" | "exceeded" | "resting";

export interface DayLoad {
  date: string;
  rideCount: number;
  maxRideCount: number | null;
  isResting: boolean;
}

/** Lists the horse's lessons and class seats on `date`, earliest first. */
export function listRides(schedule: Schedule, horseId: string, date: string): ScheduleEntry[] {
  return sortChronologically(
    listEntries(schedule, date).filter(
      (entry) => entry.horseId === horseId && entry.kind !== "training",
    ),
  );
}

export function getDayLoad(schedule: Schedule, horse: HorseRecord, date: string): DayLoad {
  return {
    date,
    rideCount: listRides(schedule, horse.id, date).length,
    maxRideCount: horse.maxLessonsPerDay,
    isResting: isHorseResting(schedule, horse.id, date),
  };
}

export function getLoadLevel({ rideCount, maxRideCount, isResting }: DayLoad): LoadLevel {
  if (rideCount === 0) return isResting ? "resting" : "idle";
  if (isResting || rideCount > (maxRideCount ?? Infinity)) return "exceeded";
  return rideCount === maxRideCount ? "full" : "available";
}

/** Gives "2 of 3 rides", or "2 rides" without a daily maximum. */
export function formatRideCount(rideCount: number, maxRideCount: number | null): string {
  if (maxRideCount === null) return formatCount(rideCount, "ride");
  return `${rideCount} of ${formatCount(maxRideCount, "ride")}`;
}

/** Omits the daily maximum on a rest day. */
export function formatDayLoad({ rideCount, maxRideCount, isResting }: DayLoad): string {
  return formatRideCount(rideCount, isResting ? null : maxRideCount);
}
