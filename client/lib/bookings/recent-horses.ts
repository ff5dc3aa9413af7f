import { hasEnded } from "@/lib/bookings/agenda";
import type { BarnTime } from "@/lib/core/barn-time";
import { sortChronologically } from "@/lib/core/collections";
import type { BookingRecord } from "@/types/api.generated";

const RECENT_RIDE_COUNT = 6;

export interface RecentHorse {
  horseId: string;
  rideCount: number;
  /** The length of the shortest run of the rider's latest rides that includes all `rideCount`. */
  spanRideCount: number;
}

/** Lists the horses of one rider's latest rides, the most recently ridden first. */
export function listRecentHorses(riderBookings: BookingRecord[], now: BarnTime): RecentHorse[] {
  const rides = riderBookings.filter(
    (booking) =>
      booking.kind === "lesson" &&
      booking.state === "booked" &&
      booking.attendance !== "noShow" &&
      hasEnded(booking, now),
  );
  const horseIds = sortChronologically(rides)
    .flatMap(({ horseId }) => horseId ?? [])
    .slice(-RECENT_RIDE_COUNT)
    .reverse();
  return [...new Set(horseIds)].map((horseId) => ({
    horseId,
    rideCount: horseIds.filter((id) => id === horseId).length,
    spanRideCount: horseIds.lastIndexOf(horseId) + 1,
  }));
}

export function describeRecentHorse({ rideCount, spanRideCount }: RecentHorse): string {
  if (spanRideCount === 1) return "Rode last time";
  if (rideCount === spanRideCount) return `Rode the last ${rideCount} times`;
  return `Rode ${rideCount} of the last ${spanRideCount} times`;
}
