import { isHorseResting, listRides, type Schedule } from "@/lib/booking-rules/schedule";
import { formatCount } from "@/lib/core/text";
import type { HorseRecord } from "@/types/api.generated";

export type LoadLevel = "idle" | "available" | "full" | "exceeded" | "resting";

export interface DayLoad {
  date: string;
  rideCount: number;
  maxRideCount: number | null;
  isResting: boolean;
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
