// Immutable edits of record lists.

/** The fields that the server will give a record that a mutation creates. */
export interface RecordMetadata {
  id: string;
  barnId: string;
  updatedAt: string;
}

/** Adds `record`, replacing any that has the same values for `keys`. */
export function upsertRecord<T>(records: T[], record: NoInfer<T>, ...keys: (keyof T)[]): T[] {
  return [...records.filter((other) => keys.some((key) => other[key] !== record[key])), record];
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
