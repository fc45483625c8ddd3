import { openDatabase } from '../../src/store/persistence/database';
import { PagedStorage } from '../../src/store/persistence/pagedStorage';
import { MemoryStorage } from './MemoryStorage';

export function createErrorRecorder() {
  const reports = [];
  return {
    reports,
    report: (error, context) => reports.push({ error, context }),
    clearReports: async () => reports.splice(0),
  };
}

export async function createSeededStorage(slices) {
  const storage = new MemoryStorage();
  await new PagedStorage(storage).saveSlices(slices);
  storage.mutatedKeys = [];
  return storage;
}

export function openTestDatabase(storage, migrationPlan?) {
  return openDatabase(storage, createErrorRecorder(), migrationPlan);
}

/** Returns what a restart would load, without changing `storage`. */
export async function readStoredState(storage) {
  const database = await openTestDatabase(new MemoryStorage(storage.values));
  return database.readCommittedState();
}
