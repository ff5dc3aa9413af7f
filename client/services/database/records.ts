import { type BarnRecords, buildEmptyRecords } from "@/lib/core/records";
import type { Database, SqlConnection } from "@/services/database/database";

/** The field that fills the `date` column, for the collections whose old records are not loaded. */
const DATE_FIELDS: Record<string, string> = {
  barnEvents: "endDate",
  bookings: "date",
  busyBookings: "date",
  groupClasses: "date",
  horseLimitOverrides: "date",
  notifications: "createdAt",
} satisfies Partial<Record<keyof BarnRecords, string>>;

/** Loads the records that have no date, and those dated `firstDate` or later. */
export async function loadRecords(
  database: Database,
  profileId: string,
  firstDate: string,
): Promise<BarnRecords> {
  // One JSON array per collection crosses the native boundary much faster than a row per record.
  const rows = await database.queryRows<{ collection: string; records: string }>(
    `SELECT collection, '[' || group_concat(data) || ']' AS records
     FROM (
       SELECT collection, data FROM records WHERE profile_id = ?1 AND date IS NULL
       UNION ALL
       SELECT collection, data FROM records WHERE profile_id = ?1 AND date >= ?2
     )
     GROUP BY collection`,
    [profileId, firstDate],
  );
  const lists = Object.fromEntries(
    rows.map(({ collection, records }) => [collection, JSON.parse(records)]),
  );
  const emptyRecords = buildEmptyRecords(lists.barn[0]);
  const collections = Object.entries(emptyRecords).map(([collection, emptyValue]) => {
    const list = lists[collection] ?? [];
    return [collection, Array.isArray(emptyValue) ? list : (list[0] ?? null)];
  });
  return { ...emptyRecords, ...Object.fromEntries(collections) };
}

export async function saveRecords(
  connection: SqlConnection,
  profileId: string,
  records: Partial<BarnRecords>,
): Promise<void> {
  for (const [collection, value] of Object.entries(records)) {
    const list = [value ?? []].flat();
    if (list.length === 0) continue;
    await connection.runAsync(
      `REPLACE INTO records (profile_id, collection, id, date, data)
       SELECT ?, ?, value ->> 'id', date(value ->> ?), value
       FROM json_each(?)`,
      [profileId, collection, DATE_FIELDS[collection] ?? null, JSON.stringify(list)],
    );
  }
}

export async function deleteRecords(
  connection: SqlConnection,
  profileId: string,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await connection.runAsync(
    "DELETE FROM records WHERE profile_id = ? AND id IN (SELECT value FROM json_each(?))",
    [profileId, JSON.stringify(ids)],
  );
}

export async function deleteAllRecords(
  connection: SqlConnection,
  profileId: string,
): Promise<void> {
  await connection.runAsync("DELETE FROM records WHERE profile_id = ?", [profileId]);
}
