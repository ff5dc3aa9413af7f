import { useEffect, useEffectEvent, useState } from "react";

import { useBarnTime } from "@/hooks/useClock";
import { useProfileState } from "@/hooks/useProfileSession";
import { useRuntime } from "@/hooks/useRuntime";
import type { HistoryFilter, MonthTotals } from "@/lib/bookings/history";
import { describeError } from "@/lib/core/error-messages";
import type { Database } from "@/services/database/database";
import {
  type HistoryQuery,
  loadHistory,
  loadMonthTotals,
  prepareHistoryQuery,
} from "@/services/database/history";
import type { BookingRecord } from "@/types/api.generated";

const PAGE_SIZE = 50;

interface LoadedHistory {
  query: HistoryQuery;
  bookings: BookingRecord[];
  monthTotals: MonthTotals[];
  hasMore: boolean;
}

interface HistoryPagination {
  /** Undefined until the first page has been read. */
  history: LoadedHistory | undefined;
  errorMessage: string | undefined;
  loadNextPage: () => void;
  retryLoading: () => void;
}

async function appendPage(
  database: Database,
  { query, bookings: loadedBookings }: Pick<LoadedHistory, "query" | "bookings">,
  limit: number,
): Promise<LoadedHistory> {
  const page = await loadHistory(database, query, { after: loadedBookings.at(-1), limit });
  const bookings = [...loadedBookings, ...page];
  const oldestDate = bookings.at(-1)?.date;
  const monthTotals = oldestDate ? await loadMonthTotals(database, query, oldestDate) : [];
  return { query, bookings, monthTotals, hasMore: page.length === limit };
}

/** Pages through the history, and reads it again when the profile's data or the minute changes. */
export function useHistory(filter: HistoryFilter): HistoryPagination {
  const { database } = useRuntime();
  const profileState = useProfileState((state) => state);
  const { date, time } = useBarnTime();
  const [history, setHistory] = useState<LoadedHistory>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [retryCount, setRetryCount] = useState(0);
  // A reload reads as many rows as are showing, so that the scroll position survives it.
  const getReloadLimit = useEffectEvent(() => Math.max(PAGE_SIZE, history?.bookings.length ?? 0));

  useEffect(() => {
    let isCurrent = true;
    const limit = getReloadLimit();
    prepareHistoryQuery(database, profileState, filter, { date, time })
      .then((query) => appendPage(database, { query, bookings: [] }, limit))
      .then((reloadedHistory) => {
        if (!isCurrent) return;
        setHistory(reloadedHistory);
        setErrorMessage(undefined);
      })
      .catch((error: unknown) => reportFailure(error, setErrorMessage));
    return () => {
      isCurrent = false;
    };
  }, [database, profileState, filter, date, time, retryCount]);

  function loadNextPage(): void {
    if (!history?.hasMore) return;
    appendPage(database, history, PAGE_SIZE)
      // A reload that finished in the meantime has newer data than this page.
      .then((extended) => setHistory((current) => (current === history ? extended : current)))
      .catch((error: unknown) => reportFailure(error, setErrorMessage));
  }

  return { history, errorMessage, loadNextPage, retryLoading: () => setRetryCount(retryCount + 1) };
}

/** Rethrows `error`, which must reach the crash reporter. */
function reportFailure(error: unknown, setErrorMessage: (message: string) => void): never {
  setErrorMessage(describeError(error));
  throw error;
}
