import { type Action, useAction } from "@/hooks/useAction";
import { useBarnTime } from "@/hooks/useClock";
import { useProfileSession } from "@/hooks/useProfileSession";
import { useRuntime } from "@/hooks/useRuntime";
import { buildHistoryCsv } from "@/lib/bookings/csv";
import type { HistoryFilter } from "@/lib/bookings/history";
import { loadHistory, prepareHistoryQuery } from "@/services/database/history";

/** Shares every booking that matches `filter` as a CSV file. */
export function useHistoryExport(filter: HistoryFilter): Action {
  const { database, services } = useRuntime();
  const { store } = useProfileSession();
  const now = useBarnTime();
  return useAction(async () => {
    const query = await prepareHistoryQuery(database, store.getState(), filter, now);
    const bookings = await loadHistory(database, query);
    const { fileName, content } = buildHistoryCsv(store.getState().records, bookings);
    await services.sharing.shareCsv(fileName, content);
  });
}
