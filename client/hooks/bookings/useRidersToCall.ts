import { useBarnTime } from "@/hooks/useClock";
import { useProfileState, useRecords } from "@/hooks/useProfileSession";
import { listRidersToCall, type RiderToCall } from "@/lib/bookings/riders-to-call";

/** Returns the riders who get no email about a change that was made on this phone. */
export function useRidersToCall(): RiderToCall[] {
  const trackedBookings = useProfileState(({ deviceProfile }) => deviceProfile.trackedBookings);
  return listRidersToCall(useRecords(), trackedBookings, useBarnTime().date);
}
