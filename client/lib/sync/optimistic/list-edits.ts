// Immutable edits of record lists.
import type { BarnRecords } from "@/lib/core/records";

/** The fields that the server will give a record that a mutation creates. */
interface RecordMetadata {
  id: string;
  barnId: string;
  updatedAt: string;
}

export interface MutationContext {
  records: BarnRecords;
  metadata: RecordMetadata;
  profileId: string;
}

/** The default of a field that the payload must carry to create a record. */
export const REQUIRED = undefined;

type RecordDefaults<T> = { [Field in keyof T]: T[Field] | typeof REQUIRED };

/** Edits the record that has the `key` of `edit`, or adds one if `edit` completes `defaults`. */
export function saveRecord<T extends object>(
  records: T[],
  key: keyof T,
  edit: Partial<NoInfer<T>>,
  defaults: RecordDefaults<NoInfer<T>>,
): T[] {
  const isTarget = (record: T): boolean => record[key] === edit[key];
  if (records.some(isTarget)) return updateRecords(records, (record) => isTarget(record) && edit);
  const newRecord: RecordDefaults<T> = { ...defaults, ...edit };
  return isComplete(newRecord) ? [...records, newRecord] : records;
}

function isComplete<T extends object>(record: RecordDefaults<T>): record is T {
  return !Object.values(record).includes(REQUIRED);
}

/** Adds those of `newRecords` that a pull has not already delivered. */
export function addMissingRecords<T extends { id: string }>(
  records: T[],
  newRecords: NoInfer<T>[],
): T[] {
  const existingIds = new Set(records.map(({ id }) => id));
  return [...records, ...newRecords.filter(({ id }) => !existingIds.has(id))];
}

export function updateRecords<T>(
  records: T[],
  findChanges: (record: T) => Partial<NoInfer<T>> | false | undefined,
): T[] {
  return records.map((record) => {
    const changes = findChanges(record);
    return changes ? { ...record, ...changes } : record;
  });
}

export function removeRecord<T extends { id: string }>(records: T[], id: string): T[] {
  return records.filter((record) => record.id !== id);
}
