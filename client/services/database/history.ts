// Reads bookings of any age from SQLite, with the profile's queue applied on top.
import {
  type HistoryFilter,
  type MonthTotals,
  type NamedHorse,
  resolvePeriod,
} from "@/lib/bookings/history";
import type { BarnTime } from "@/lib/core/barn-time";
import { clampDate, type DateRange, getMonthStart, shiftDate } from "@/lib/core/dates";
import { listScheduleIds } from "@/lib/sync/queue";
import type { Database, SqlValue } from "@/services/database/database";
import { applyQueue, type StoredProfileState } from "@/stores/profile-store";
import type { BookingRecord } from "@/types/api.generated";

const NO_LIMIT = -1;
const PAGE_SIZE = 50;

// ?1 is the profile id. The bookings in the JSON array ?2 replace or add to the stored ones, so
// that filters, order and totals treat an unsent change like a confirmed one.
const BOOKINGS_SQL = `
  SELECT id, date, data FROM records
  WHERE profile_id = ?1 AND collection = 'bookings'
    AND id NOT IN (SELECT value ->> 'id' FROM json_each(?2))
  UNION ALL
  SELECT CAST(value ->> 'id' AS TEXT), CAST(value ->> 'date' AS TEXT), CAST(value AS TEXT)
  FROM json_each(?2)`;

// `buildParameters` gives the values of ?1 to ?8. A refused booking never existed, so it is omitted.
const HISTORY_SQL = `
  SELECT id, date, data FROM (${BOOKINGS_SQL})
  WHERE date BETWEEN ?3 AND ?4
    AND data ->> 'conflictCode' IS NULL
    AND (data ->> 'state' = 'cancelled' OR (date, coalesce(data ->> 'end', '24:00')) <= (?5, ?6))
    AND (?7 IS NULL OR ?7 = data ->> 'horseId')
    AND (?8 IS NULL OR ?8 IN (data ->> 'clientProfileId', data ->> 'trainerProfileId'))`;

export interface HistoryQuery extends DateRange, Omit<HistoryFilter, "period"> {
  profileId: string;
  queuedBookings: BookingRecord[];
  now: BarnTime;
}

export async function prepareHistoryQuery(
  database: Database,
  state: StoredProfileState,
  { period, ...ids }: HistoryFilter,
  now: BarnTime,
): Promise<HistoryQuery> {
  return {
    ...resolvePeriod(period, now.date),
    ...ids,
    profileId: state.deviceProfile.profileId,
    queuedBookings: await loadQueuedBookings(database, state),
    now,
  };
}

/** Loads ended and cancelled bookings, newest first, starting after the booking `after`. */
export function loadHistory(
  database: Database,
  query: HistoryQuery,
  { after, limit = NO_LIMIT }: { after?: BookingRecord; limit?: number } = {},
): Promise<BookingRecord[]> {
  return queryBookings(
    database,
    `SELECT date, coalesce(data ->> 'start', '') AS start, id, data FROM (${HISTORY_SQL})
     WHERE ?9 IS NULL OR (date, start, id) < (?4, ?10, ?9)
     ORDER BY date DESC, start DESC, id DESC
     LIMIT ?11`,
    [
      ...buildParameters({ ...query, endDate: after?.date ?? query.endDate }),
      after?.id ?? null,
      after?.start ?? "",
      limit,
    ],
  );
}

export interface HistoryPage {
  bookings: BookingRecord[];
  /** Complete for the months whose newest booking is on this page. */
  monthTotals: MonthTotals[];
  /** The `after` of the next page; undefined on the last one. */
  cursor: BookingRecord | undefined;
}

export async function loadHistoryPage(
  database: Database,
  query: HistoryQuery,
  after: BookingRecord | undefined,
): Promise<HistoryPage> {
  const bookings = await loadHistory(database, query, { after, limit: PAGE_SIZE });
  const oldestDate = bookings.at(-1)?.date;
  // An earlier page has counted the month of `after`.
  const endDate = after ? shiftDate(getMonthStart(after.date), -1) : query.endDate;
  const monthTotals =
    oldestDate && oldestDate <= endDate
      ? await loadMonthTotals(database, { ...query, endDate }, oldestDate)
      : [];
  return { bookings, monthTotals, cursor: bookings[PAGE_SIZE - 1] };
}

/** Counts what matches `query` in each month back to that of `oldestDate`. */
export function loadMonthTotals(
  database: Database,
  query: HistoryQuery,
  oldestDate: string,
): Promise<MonthTotals[]> {
  return database.queryRows<MonthTotals>(
    `SELECT monthStart,
       sum(outcome = 'lesson') AS lessonCount,
       sum(outcome = 'training') AS trainingDayCount,
       sum(outcome = 'noShow') AS noShowCount,
       sum(outcome = 'cancelled') AS cancelledCount
     FROM (
       SELECT date(date, 'start of month') AS monthStart,
         CASE
           WHEN data ->> 'state' = 'cancelled' THEN 'cancelled'
           WHEN data ->> 'trainingOutcome' = 'skipped' THEN 'skipped'
           WHEN data ->> 'attendance' = 'noShow' THEN 'noShow'
           ELSE data ->> 'kind'
         END AS outcome
       FROM (${HISTORY_SQL})
     )
     GROUP BY monthStart`,
    buildParameters({ ...query, startDate: clampDate(getMonthStart(oldestDate), query) }),
  );
}

export async function loadBooking(
  database: Database,
  state: StoredProfileState,
  bookingId: string,
): Promise<BookingRecord | undefined> {
  const [booking] = await queryBookings(
    database,
    `SELECT data FROM (${BOOKINGS_SQL}) WHERE id = ?3`,
    [
      state.deviceProfile.profileId,
      JSON.stringify(await loadQueuedBookings(database, state)),
      bookingId,
    ],
  );
  return booking;
}

/** Loads the booked and cancelled seats of a class, but not those that were refused. */
export async function loadClassSeats(
  database: Database,
  state: StoredProfileState,
  groupClassId: string,
): Promise<BookingRecord[]> {
  return queryBookings(
    database,
    `SELECT data FROM (${BOOKINGS_SQL})
     WHERE data ->> 'groupClassId' = ?3 AND data ->> 'conflictCode' IS NULL`,
    [
      state.deviceProfile.profileId,
      JSON.stringify(await loadQueuedBookings(database, state)),
      groupClassId,
    ],
  );
}

/** Loads each horse that a stored booking names, under the name in its latest booking. */
export function loadBookedHorses(database: Database, profileId: string): Promise<NamedHorse[]> {
  return database.queryRows<NamedHorse>(
    `SELECT data ->> 'horseId' AS id, data ->> 'horseName' AS name, max(date) FROM records
     WHERE profile_id = ? AND collection = 'bookings' AND data ->> 'horseId' IS NOT NULL
       AND data ->> 'conflictCode' IS NULL
     GROUP BY data ->> 'horseId'`,
    [profileId],
  );
}

/** Loads the bookings that the queue creates or changes, as they are with the queue applied. */
export async function loadQueuedBookings(
  database: Database,
  state: StoredProfileState,
): Promise<BookingRecord[]> {
  const { confirmedRecords, queue, deviceProfile } = state;
  const namedIds = new Set(queue.flatMap(({ mutation }) => listScheduleIds(mutation)));
  const seatIds = confirmedRecords.bookings
    .filter(({ groupClassId }) => groupClassId !== null && namedIds.has(groupClassId))
    .map(({ id }) => id);
  const bookings = await loadBookingsById(database, deviceProfile.profileId, [
    ...namedIds,
    ...seatIds,
  ]);
  return applyQueue({ ...confirmedRecords, bookings }, state).bookings;
}

/** Loads confirmed bookings, without the queue, and ignores the `ids` of other records. */
export function loadBookingsById(
  database: Database,
  profileId: string,
  ids: string[],
): Promise<BookingRecord[]> {
  return queryBookings(
    database,
    `SELECT data FROM records
     WHERE profile_id = ? AND collection = 'bookings' AND id IN (SELECT value FROM json_each(?))`,
    [profileId, JSON.stringify(ids)],
  );
}

function buildParameters(query: HistoryQuery): SqlValue[] {
  return [
    query.profileId,
    JSON.stringify(query.queuedBookings),
    query.startDate,
    query.endDate,
    query.now.date,
    query.now.time,
    query.horseId,
    query.memberId,
  ];
}

async function queryBookings(
  database: Database,
  source: string,
  parameters: SqlValue[],
): Promise<BookingRecord[]> {
  const rows = await database.queryRows<{ data: string }>(source, parameters);
  return rows.map(({ data }) => JSON.parse(data));
}
