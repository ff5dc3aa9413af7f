// Hooks that read bookings of any age from SQLite.
import { useIsFocused } from "@react-navigation/native";
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";

import { type Action, useAction } from "@/hooks/useAction";
import { useBarnTime } from "@/hooks/useClock";
import { useIsBackfilling, useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { useRuntime } from "@/hooks/useRuntime";
import { buildHistoryCsv } from "@/lib/bookings/csv";
import { type HistoryFilter, listFilterHorses, type NamedHorse } from "@/lib/bookings/history";
import { findById } from "@/lib/core/collections";
import { describeQueryError } from "@/lib/core/error-messages";
import {
  type HistoryPage,
  loadBookedHorses,
  loadBooking,
  loadClassSeats,
  loadHistory,
  loadHistoryPage,
  prepareHistoryQuery,
} from "@/services/database/history";
import type { BookingRecord } from "@/types/api.generated";

export function useHistory(
  filter: HistoryFilter,
): UseInfiniteQueryResult<InfiniteData<HistoryPage>> {
  const { database } = useRuntime();
  const { profileId, store } = useProfileSession();
  const now = useBarnTime();
  const isFocused = useIsFocused();

  async function loadPage({ pageParam }: { pageParam?: BookingRecord }): Promise<HistoryPage> {
    const query = await prepareHistoryQuery(database, store.getState(), filter, now);
    return loadHistoryPage(database, query, pageParam);
  }

  const history = useInfiniteQuery({
    queryKey: ["replica", profileId, "history", filter],
    queryFn: loadPage,
    initialPageParam: undefined,
    getNextPageParam: ({ cursor }) => cursor,
    placeholderData: keepPreviousData,
    enabled: isFocused,
  });
  // A booking enters the history at its end time, without a change to the replica.
  const { refetch } = history;
  useEffect(() => void refetch(), [refetch, now.date, now.time]);
  return history;
}

interface BookingQuery {
  /** Null if the phone does not have it; undefined until SQLite has answered. */
  booking: BookingRecord | null | undefined;
  errorMessage: string | undefined;
  retry: () => void;
}

/** Takes a recent booking from the store, and an older one from SQLite. */
export function useBooking(bookingId: string): BookingQuery {
  const { database } = useRuntime();
  const { profileId, store } = useProfileSession();
  const recentBooking = findById(useRecords().bookings, bookingId);
  const query = useQuery({
    queryKey: ["replica", profileId, "booking", bookingId],
    queryFn: async () => (await loadBooking(database, store.getState(), bookingId)) ?? null,
    enabled: !recentBooking,
  });
  return {
    booking: recentBooking ?? query.data,
    errorMessage: describeQueryError(query),
    retry: () => void query.refetch(),
  };
}

export function useStoredSeats(groupClassId: string): UseQueryResult<BookingRecord[]> {
  const { database } = useRuntime();
  const { profileId, store } = useProfileSession();
  return useQuery({
    queryKey: ["replica", profileId, "seats", groupClassId],
    queryFn: () => loadClassSeats(database, store.getState(), groupClassId),
  });
}

export function useFilterHorses(): NamedHorse[] {
  const { database } = useRuntime();
  const { profileId } = useProfileSession();
  const isBackfilling = useIsBackfilling();
  const { data: storedHorses = [] } = useQuery({
    // This scans every booking, so it runs again only after a backfill: the store has the rest.
    queryKey: ["bookedHorses", profileId, isBackfilling],
    queryFn: () => loadBookedHorses(database, profileId),
    placeholderData: keepPreviousData,
  });
  return listFilterHorses(useRecords(), storedHorses);
}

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
