// Hooks for balances, which need bookings of any age and so wait until all history has arrived.
import { useIsFocused } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useBarnTime } from "@/hooks/useClock";
import { useIsBackfilling, useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { useRuntime } from "@/hooks/useRuntime";
import { EMPTY_FILTER, getMonthRange } from "@/lib/bookings/history";
import type { DateRange } from "@/lib/core/dates";
import { describeQueryError } from "@/lib/core/error-messages";
import { WHOLE_DAY } from "@/lib/core/intervals";
import type { Profile } from "@/lib/core/records";
import { listMembers } from "@/lib/core/selectors";
import { findLastCreditKind, hasExpired, listPrepayments } from "@/lib/credits/balances";
import type { BookingKind, Ledger } from "@/lib/credits/ledger";
import { loadHistory, prepareHistoryQuery } from "@/services/database/history";
import { type LedgerScope, loadLedgers } from "@/services/database/ledgers";
import type { BookingRecord } from "@/types/api.generated";

export interface LedgerQuery {
  /** By client id. Undefined while loading, and while history is still arriving. */
  ledgers: Map<string, Ledger> | undefined;
  errorMessage: string | undefined;
  retry: () => void;
}

export function useLedgers(
  clientProfileIds: string[],
  month: DateRange,
  scope: LedgerScope = "month",
): LedgerQuery {
  const { database } = useRuntime();
  const { profileId, store } = useProfileSession();
  const isBackfilling = useIsBackfilling();
  const isFocused = useIsFocused();
  const query = useQuery({
    // With `isBackfilling` in the key, a snapshot discards the result from before it.
    queryKey: ["replica", profileId, "ledgers", clientProfileIds, month, scope, isBackfilling],
    queryFn: ({ client, queryKey }) =>
      loadLedgers(database, store.getState(), {
        clientProfileIds,
        month,
        scope,
        previousLedgers: client.getQueryData(queryKey),
      }),
    // A hidden screen stays mounted, and would read every client's history after each change.
    enabled: isFocused && !isBackfilling && clientProfileIds.length > 0,
  });
  return {
    ledgers: query.data,
    errorMessage: describeQueryError(query),
    retry: () => void query.refetch(),
  };
}

/** Loads only those of the clients who have a package or a tuition. */
export function usePrepaidLedgers(clientProfileIds: string[], scope: LedgerScope): LedgerQuery {
  const prepaidIds = new Set(listPrepayments(useRecords()).map((item) => item.clientProfileId));
  return useLedgers(
    [...new Set(clientProfileIds)].filter((id) => prepaidIds.has(id)),
    getMonthRange(useBarnTime().date),
    scope,
  );
}

/** Loads the full records behind a ledger's lines for `month`, upcoming ones too. */
export function useMonthBookings(
  memberId: string,
  month: DateRange,
): UseQueryResult<BookingRecord[]> {
  const { database } = useRuntime();
  const { profileId, store } = useProfileSession();
  const filter = { ...EMPTY_FILTER, period: month, memberId };
  const monthEnd = { date: month.endDate, time: WHOLE_DAY.end };
  return useQuery({
    queryKey: ["replica", profileId, "monthBookings", memberId, month],
    queryFn: async () =>
      loadHistory(
        database,
        await prepareHistoryQuery(database, store.getState(), filter, monthEnd),
      ),
  });
}

export interface LastCredit {
  client: Profile;
  kind: BookingKind;
}

/** Lists the clients who are on the last lesson or training day of their packages. */
export function useLastCredits(): LastCredit[] {
  const records = useRecords();
  const now = useBarnTime();
  const { ledgers } = usePrepaidLedgers(
    records.packages
      .filter((item) => !hasExpired(item, now.date))
      .map(({ clientProfileId }) => clientProfileId)
      .sort(),
    "month",
  );
  return listMembers(records, "client").flatMap((client) => {
    const ledger = ledgers?.get(client.id);
    const kind = ledger && findLastCreditKind(ledger, now);
    return kind ? [{ client, kind }] : [];
  });
}
