// Reads the bookings that balances and monthly totals need, and allocates each client's credits.
import { ALL_DATES } from "@/lib/bookings/history";
import { groupByKey, hasSameItems } from "@/lib/core/collections";
import type { DateRange } from "@/lib/core/dates";
import { allocateCredits, trimLedger } from "@/lib/credits/allocation";
import { listPrepayments } from "@/lib/credits/balances";
import type { CreditBooking, Ledger, Prepayment } from "@/lib/credits/ledger";
import { addMissingRecords } from "@/lib/sync/optimistic/list-edits";
import type { Database } from "@/services/database/database";
import { loadQueuedBookings } from "@/services/database/history";
import { CREDIT_FIELDS_SQL } from "@/services/database/migrations";
import type { ProfileState } from "@/stores/profile-store";

// ?2 maps each client's id to a range of dates. One JSON array a client crosses the native boundary.
const CLIENT_BOOKINGS_SQL = `
  SELECT key AS clientProfileId, (
    SELECT '[' || coalesce(group_concat(${CREDIT_FIELDS_SQL}), '') || ']' FROM records
    WHERE profile_id = ?1 AND collection = 'bookings' AND data ->> 'clientProfileId' = key
      AND date BETWEEN value ->> 'startDate' AND value ->> 'endDate'
  ) AS json
  FROM json_each(?2)`;

/** Each row holds the values of `CREDIT_FIELDS_SQL`, in its order. */
function parseBookings(json: string, clientProfileId: string): CreditBooking[] {
  const bookings: CreditBooking[] = [];
  for (const row of JSON.parse(json)) {
    bookings.push({
      clientProfileId,
      id: row[0],
      kind: row[1],
      state: row[2],
      trainerProfileId: row[3],
      groupClassId: row[4],
      seriesId: row[5],
      date: row[6],
      start: row[7],
      end: row[8],
      attendance: row[9],
      isWaived: row[10],
      conflictCode: row[11],
      cancelledAt: row[12],
      cancellationCause: row[13],
      isLateCancellation: row[14],
      originalDate: row[15],
      trainingOutcome: row[16],
    });
  }
  return bookings;
}

function overlayBookings(
  storedBookings: CreditBooking[],
  queuedBookings: CreditBooking[] | undefined,
): CreditBooking[] {
  return queuedBookings ? addMissingRecords(queuedBookings, storedBookings) : storedBookings;
}

/** A later booking matters too: once cancelled, it can earn a make-up for an earlier one. */
function getRequiredDates(prepayments: Prepayment[], month: DateRange): DateRange {
  const [firstDate] = prepayments.map(({ startDate }) => startDate).sort();
  if (!firstDate) return month;
  return { ...ALL_DATES, startDate: firstDate < month.startDate ? firstDate : month.startDate };
}

/** "month" applies `trimLedger`, so that a whole barn's history is never in memory at once. */
export type LedgerScope = "month" | "history";

interface LedgerRequest {
  clientProfileIds: string[];
  month: DateRange;
  scope: LedgerScope;
  /** An earlier result of the same request. A ledger whose inputs are unchanged is reused. */
  previousLedgers?: Map<string, Ledger>;
}

const inputsByLedger = new WeakMap<Ledger, unknown[]>();

/** Each ledger has complete balances, and a line for every booking in `month`. */
export async function loadLedgers(
  database: Database,
  state: ProfileState,
  { clientProfileIds, month, scope, previousLedgers }: LedgerRequest,
): Promise<Map<string, Ledger>> {
  const { records } = state;
  const { timeZone } = records.barn;
  const getClientId = (record: Prepayment | CreditBooking): string => record.clientProfileId;
  const packagesByClient = groupByKey(records.packages, getClientId);
  const tuitionsByClient = groupByKey(records.tuitions, getClientId);
  const prepaymentsByClient = groupByKey(listPrepayments(records), getClientId);
  const datesByClient = clientProfileIds.map((id) => [
    id,
    getRequiredDates(prepaymentsByClient.get(id) ?? [], month),
  ]);
  const rows = await database.queryRows<{ clientProfileId: string; json: string }>(
    CLIENT_BOOKINGS_SQL,
    [state.deviceProfile.profileId, JSON.stringify(Object.fromEntries(datesByClient))],
  );
  const queuedBookings = await loadQueuedBookings(database, state);
  const queuedBookingsByClient = groupByKey(queuedBookings, getClientId);

  function buildLedger(clientId: string, json: string): Ledger {
    const packages = packagesByClient.get(clientId) ?? [];
    const tuitions = tuitionsByClient.get(clientId) ?? [];
    const changedBookings = queuedBookingsByClient.get(clientId);
    const inputs = [json, timeZone, changedBookings, ...packages, ...tuitions];
    const previousLedger = previousLedgers?.get(clientId);
    if (previousLedger && hasSameItems(inputsByLedger.get(previousLedger) ?? [], inputs)) {
      return previousLedger;
    }
    const bookings = overlayBookings(parseBookings(json, clientId), changedBookings);
    const fullLedger = allocateCredits({ bookings, packages, tuitions, timeZone });
    const ledger = scope === "month" ? trimLedger(fullLedger, month) : fullLedger;
    inputsByLedger.set(ledger, inputs);
    return ledger;
  }

  return new Map(rows.map(({ clientProfileId: id, json }) => [id, buildLedger(id, json)]));
}
