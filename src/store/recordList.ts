import { original } from '@reduxjs/toolkit';

// These helpers take a reducer's Immer draft and return a frozen plain array. Scanning a draft
// creates a proxy for each record, and Immer traverses any result that is not frozen.

function getOriginalList<T>(draft: T[]): T[] {
  return original<unknown[]>(draft) as T[];
}

function freezeList<T>(records: T[]): T[] {
  return Object.freeze(records) as T[];
}

export function hasRecord<T>(draft: T[], predicate: (record: T) => boolean): boolean {
  return getOriginalList(draft).some(predicate);
}

/** Replaces the record that has the same id at its index, or appends `record`. */
export function upsertRecord<T extends { id: string }>(draft: T[], record: T): T[] {
  const records = [...getOriginalList(draft)];
  const index = records.findIndex(other => other.id === record.id);
  records[index === -1 ? records.length : index] = record;
  return freezeList(records);
}

/** Returns the original array when nothing matches, so that no write follows. */
export function removeRecords<T>(draft: T[], predicate: (record: T) => boolean): T[] {
  const records = getOriginalList(draft);
  const remaining = records.filter(record => !predicate(record));
  return remaining.length === records.length ? draft : freezeList(remaining);
}
