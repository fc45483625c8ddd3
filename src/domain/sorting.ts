import type { Timestamp } from './time';

/** Sorts by instant, descending. Of two equal instants, the record added later comes first. */
export function sortNewestFirst<T>(
  records: readonly T[],
  getTimestamp: (record: T) => Timestamp,
): T[] {
  return records
    .map(record => ({ record, instant: Date.parse(getTimestamp(record)) }))
    .reverse()
    .sort((left, right) => right.instant - left.instant)
    .map(({ record }) => record);
}

/** Returns the differing middle parts of two lists, without their common prefix and suffix. */
function diffLists<T>(previous: readonly T[], current: readonly T[]): { removed: T[]; added: T[] } {
  let start = 0;
  let previousEnd = previous.length;
  let currentEnd = current.length;
  while (start < previousEnd && previous[start] === current[start]) {
    start += 1;
  }
  while (
    previousEnd > start &&
    currentEnd > start &&
    previous[previousEnd - 1] === current[currentEnd - 1]
  ) {
    previousEnd -= 1;
    currentEnd -= 1;
  }
  return { removed: previous.slice(start, previousEnd), added: current.slice(start, currentEnd) };
}

/**
 * Returns a function with the same result as `sortNewestFirst`. When one record was appended,
 * removed or edited since its last call, it patches its last result instead of sorting again.
 */
export function createIncrementalSorter<T extends object>(
  getTimestamp: (record: T) => Timestamp,
): (records: readonly T[]) => T[] {
  let previousRecords: readonly T[] = [];
  let sorted: T[] = [];

  function patchSorted(records: readonly T[]): T[] | null {
    const { removed, added } = diffLists(previousRecords, records);
    if (removed.length > 1 || added.length > 1) {
      return null;
    }
    const [oldRecord] = removed;
    const [newRecord] = added;
    const patched = [...sorted];
    if (oldRecord && (!newRecord || getTimestamp(newRecord) === getTimestamp(oldRecord))) {
      patched.splice(sorted.indexOf(oldRecord), 1, ...added);
      return patched;
    }
    if (!oldRecord && newRecord && newRecord === records.at(-1)) {
      const instant = Date.parse(getTimestamp(newRecord));
      const index = sorted.findIndex(record => Date.parse(getTimestamp(record)) <= instant);
      patched.splice(index === -1 ? sorted.length : index, 0, newRecord);
      return patched;
    }
    return null;
  }

  return records => {
    sorted = patchSorted(records) ?? sortNewestFirst(records, getTimestamp);
    previousRecords = records;
    return sorted;
  };
}
