export function groupByKey<T>(items: readonly T[], getKey: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function toggleItem<T>(items: readonly T[], item: T): T[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}

export function findById<T extends { id: string }>(
  records: readonly T[],
  id: string | null | undefined,
): T | undefined {
  return id ? records.find(record => record.id === id) : undefined;
}

/** For ids that the app itself supplies, where a miss is a programming error. */
export function getById<T extends { id: string }>(records: readonly T[], id: string): T {
  const record = findById(records, id);
  if (!record) {
    throw new RangeError(`No record has id "${id}"`);
  }
  return record;
}

/** Returns the item at `index` modulo the length. `index` may be negative. */
export function getCyclicItem<T>(items: readonly T[], index: number): T {
  const item = items.at(index % items.length);
  if (item === undefined) {
    throw new RangeError('items must not be empty');
  }
  return item;
}
