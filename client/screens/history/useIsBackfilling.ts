import { useProfileState } from "@/hooks/useProfileSession";

/** True while SQLite lacks some of the profile's past bookings. */
export function useIsBackfilling(): boolean {
  return useProfileState(({ deviceProfile }) => deviceProfile.backfill !== null);
}
