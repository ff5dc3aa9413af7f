const NAME_COLLATOR = new Intl.Collator();

export function findById<T extends { id: string }>(
  records: readonly T[],
  id: string | null | undefined,
): T | undefined {
  return records.find((record) => record.id === id);
}

export function findByTrainerId<T extends { trainerProfileId: string }>(
  records: readonly T[],
  trainerProfileId: string,
): T | undefined {
  return records.find((record) => record.trainerProfileId === trainerProfileId);
}

export function hasSameItems(first: readonly unknown[], second: readonly unknown[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Removes `item` if `items` has it, and otherwise appends it. */
export function toggleItem<T>(items: readonly T[], item: T): T[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function groupByKey<T>(items: readonly T[], getKey: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Sorts by code point, which is chronological for ISO dates and `HH:mm` times. */
export function sortByKey<T>(items: readonly T[], getKey: (item: T) => string): T[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

export function sortByName<T>(items: readonly T[], getName: (item: T) => string): T[] {
  return [...items].sort((first, second) => NAME_COLLATOR.compare(getName(first), getName(second)));
}

/** Sorts by date and start time; an item without a start comes first on its date. */
export function sortChronologically<T extends { date: string; start: string | null }>(
  items: readonly T[],
): T[] {
  return sortByKey(items, (item) => `${item.date} ${item.start ?? ""}`);
}
