import { useEffect, useState } from "react";

import { useIsBackfilling, useProfile, useRecords } from "@/hooks/useProfileSession";
import { useRuntime } from "@/hooks/useRuntime";
import { listFilterHorses, type NamedHorse } from "@/lib/bookings/history";
import { loadBookedHorses } from "@/services/database/history";

export function useFilterHorses(): NamedHorse[] {
  const { database } = useRuntime();
  const { id: profileId } = useProfile();
  const records = useRecords();
  const isBackfilling = useIsBackfilling();
  const [storedHorses, setStoredHorses] = useState<NamedHorse[]>([]);

  // This scans every booking, so it runs again only after a backfill: `records` has the rest.
  useEffect(() => {
    void loadBookedHorses(database, profileId).then(setStoredHorses);
  }, [database, profileId, isBackfilling]);

  return listFilterHorses(records, storedHorses);
}
