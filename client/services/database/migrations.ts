import type { BarnRecords } from "@/lib/core/records";

/** Gives stored records the fields of a newer server, which they need until the next snapshot. */
function addRecordFields(collection: keyof BarnRecords, defaults: Record<string, unknown>): string {
  const pathsAndValues = Object.entries(defaults).map(
    ([field, value]) => `'$.${field}', json('${JSON.stringify(value)}')`,
  );
  return `UPDATE records SET data = json_insert(data, ${pathsAndValues.join(", ")})
          WHERE collection = '${collection}'`;
}

/**
 * The index `bookings_by_client` stores this expression, and a query that repeats it reads a long
 * history ten times faster. Once released, other fields need a new index.
 */
export const CREDIT_FIELDS_SQL = `json_extract(data, '$.id', '$.kind', '$.state',
  '$.trainerProfileId', '$.groupClassId', '$.seriesId', '$.date', '$.start', '$.end',
  '$.attendance', '$.isWaived', '$.conflictCode', '$.cancelledAt', '$.cancellationCause',
  '$.isLateCancellation', '$.originalDate', '$.trainingOutcome')`;

// The index of a statement is the `user_version` that it upgrades. A released statement never
// changes: append a new one.
export const MIGRATIONS = [
  `CREATE TABLE preferences (
     name TEXT PRIMARY KEY,
     value TEXT NOT NULL
   );
   CREATE TABLE device_profiles (
     profile_id TEXT PRIMARY KEY,
     data TEXT NOT NULL
   );
   CREATE TABLE records (
     profile_id TEXT NOT NULL REFERENCES device_profiles ON DELETE CASCADE,
     id TEXT NOT NULL,
     collection TEXT NOT NULL,
     date TEXT,
     data TEXT NOT NULL,
     PRIMARY KEY (profile_id, id)
   );
   CREATE INDEX records_by_date ON records (profile_id, date);
   CREATE TABLE mutations (
     sequence INTEGER PRIMARY KEY,
     profile_id TEXT NOT NULL REFERENCES device_profiles ON DELETE CASCADE,
     id TEXT NOT NULL UNIQUE,
     mutation TEXT NOT NULL,
     outcome TEXT NOT NULL
   );`,
  `UPDATE records SET data = json_insert(data, '$.createdAt', data ->> 'updatedAt')
   WHERE collection IN ('bookings', 'groupClasses')`,
  addRecordFields("bookings", { replacesBookingId: null }),
  addRecordFields("bookings", { noteAuthorId: null, trainerNote: "", trainerNoteAuthorId: null }),
  // Version 1 did not record attempts, so the server may have any of its mutations.
  `ALTER TABLE mutations RENAME COLUMN mutation TO data;
   UPDATE mutations SET data = json_object(
     'mutation', json(data),
     'outcome', json(outcome),
     'isAttempted', json('true'),
     'serverErrorCount', 0
   );
   ALTER TABLE mutations DROP COLUMN outcome`,
  addRecordFields("barn", { subscriptionPlan: null }),
  addRecordFields("profiles", { subscriptionPlan: null }),
  addRecordFields("notifications", { bodyParts: null }),
  addRecordFields("groupClasses", { keptProblemCodes: [] }),
  addRecordFields("bookings", {
    keptProblemCodes: [],
    horseProblemCode: null,
    cancellationCause: null,
  }),
  addRecordFields("bookings", { originalDate: null }),
  addRecordFields("groupClasses", { originalDate: null }),
  addRecordFields("bookings", { isWaived: false }),
  addRecordFields("barn", { usesPackages: false }),
  `CREATE INDEX bookings_by_client
   ON records (profile_id, data ->> 'clientProfileId', date, ${CREDIT_FIELDS_SQL})
   WHERE collection = 'bookings'`,
  `UPDATE device_profiles SET data = json_insert(data, '$.trackedBookings', json('[]'))`,
  addRecordFields("groupClasses", { audience: "trainerClients", minLevelId: null }),
  addRecordFields("horses", { minLevelId: null }),
  addRecordFields("bookings", { trainingOutcome: null }),
];
