import { original } from '@reduxjs/toolkit';

// These helpers take a reducer's Immer draft and return a frozen plain array. Scanning a draft
// creates a proxy for each record, and Immer traverses any result that is not frozen.

/**
 * Maps a list to a superset of its ids, shared with the lists derived from it. An id outside the
 * set is new, so appending a record does not scan the list.
 */
const idSetsByList = new WeakMap<readonly unknown[], Set<string> | undefined>();

function getOriginalList<T>(draft: T[]): T[] {
  return original<unknown[]>(draft) as T[];
}

function freezeList<T>(records: T[], idSet: Set<string> | undefined): T[] {
  idSetsByList.set(records, idSet);
  return Object.freeze(records) as T[];
}

export function hasRecord<T>(draft: T[], predicate: (record: T) => boolean): boolean {
  return getOriginalList(draft).some(predicate);
}

/** Replaces the record that has the same id at its index, or appends `record`. */
export function upsertRecord<T extends { id: string }>(draft: T[], record: T): T[] {
  const previous = getOriginalList(draft);
  const idSet = idSetsByList.get(previous) ?? new Set(previous.map(({ id }) => id));
  const index = idSet.has(record.id) ? previous.findIndex(({ id }) => id === record.id) : -1;
  const records = [...previous];
  records[index === -1 ? records.length : index] = record;
  return freezeList(records, idSet.add(record.id));
}

/** Returns the original array when nothing matches, so that no write follows. */
export function removeRecords<T>(draft: T[], predicate: (record: T) => boolean): T[] {
  const records = getOriginalList(draft);
  const remaining = records.filter(record => !predicate(record));
  return remaining.length === records.length
    ? draft
    : freezeList(remaining, idSetsByList.get(records));
}
