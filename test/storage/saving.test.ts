import { PagedStorage } from '../../src/store/persistence/pagedStorage';
import { HEAD_KEY, HIGH_WATER_MARK_KEY } from '../../src/store/persistence/storageFormat';
import { INITIAL_STATE } from '../../src/store/rootReducer';
import { deleteActivity } from '../../src/store/slices/activities';
import { deleteEntry, saveEntry } from '../../src/store/slices/diaryEntries';
import { createSeededStorage, openTestDatabase, readStoredState } from '../support/database';
import { createActivity, createEntry, createLog } from '../support/records';

async function openSeededDatabase(slices = {}) {
  const storage = await createSeededStorage(slices);
  return { storage, database: await openTestDatabase(storage) };
}

function createEntries(count, text) {
  return Array.from({ length: count }, () => createEntry({ text }));
}

describe('a rejected write', () => {
  test('rejects the commit and restores the state', async () => {
    const { storage, database } = await openSeededDatabase();
    storage.failsWrites = true;
    await expect(database.commitAction(saveEntry(createEntry()))).rejects.toThrow();
    expect(database.store.getState().diaryEntries).toEqual([]);
  });

  test('is not stored by a later commit', async () => {
    const { storage, database } = await openSeededDatabase();
    storage.failsWrites = true;
    await database.commitAction(saveEntry(createEntry())).catch(() => {});
    storage.failsWrites = false;
    const laterEntry = createEntry();
    await database.commitAction(saveEntry(laterEntry));
    expect((await readStoredState(storage)).diaryEntries).toEqual([laterEntry]);
  });
});

test('concurrent commits are stored in call order', async () => {
  const { storage, database } = await openSeededDatabase();
  const entries = createEntries(5, 'text');
  await Promise.all(entries.map(entry => database.commitAction(saveEntry(entry))));
  expect((await readStoredState(storage)).diaryEntries).toEqual(entries);
});

test('each save hands every whole slice to the storage', async () => {
  const [first, second] = createEntries(2, 'text');
  const { database } = await openSeededDatabase({ diaryEntries: [first] });
  const saveSlices = jest.spyOn(PagedStorage.prototype, 'saveSlices');
  await database.commitAction(saveEntry(second));
  expect(saveSlices.mock.calls).toEqual([[{ ...INITIAL_STATE, diaryEntries: [first, second] }]]);
  saveSlices.mockRestore();
});

test('an activity and its logs are deleted by one head write', async () => {
  const walk = createActivity('walk');
  const { storage, database } = await openSeededDatabase({
    activities: [walk],
    activityLogs: [createLog(walk, 2, 4)],
  });
  await database.commitAction(deleteActivity(walk.id));
  expect(storage.mutatedKeys.filter(key => key === HEAD_KEY)).toHaveLength(1);
  expect(await readStoredState(storage)).toMatchObject({ activities: [], activityLogs: [] });
});

describe('pages', () => {
  test('500 entries of 5,000 Japanese characters load from values under 500 KB', async () => {
    const diaryEntries = createEntries(500, '今日は雨。'.repeat(1000));
    const storage = await createSeededStorage({ diaryEntries });
    const byteCounts = [...storage.values.values()].map(value => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThan(500_000);
    expect((await readStoredState(storage)).diaryEntries).toEqual(diaryEntries);
  });

  test.each([
    ['a new entry', () => saveEntry(createEntry())],
    ['an edit', entries => saveEntry({ ...entries[700], mood: 5 })],
    ['a deletion', entries => deleteEntry(entries[700].id)],
  ])('%s writes one page', async (_name, createAction) => {
    const { storage, database } = await openSeededDatabase({
      diaryEntries: createEntries(2000, 'x'.repeat(300)),
    });
    const setItem = jest.spyOn(storage, 'setItem');
    await database.commitAction(createAction(database.store.getState().diaryEntries));
    expect(setItem.mock.calls.filter(([key]) => key.includes(':page:'))).toHaveLength(1);
  });

  test('entries added across restarts share a page and reuse page numbers', async () => {
    const storage = await createSeededStorage({});
    for (const entry of createEntries(30, 'text')) {
      await (await openTestDatabase(storage)).commitAction(saveEntry(entry));
    }
    expect(storage.values.get(HIGH_WATER_MARK_KEY)).toBe('2');
  });

  test('the text of a deleted entry leaves storage', async () => {
    const entry = createEntry({ text: 'private' });
    const { storage, database } = await openSeededDatabase({
      diaryEntries: [entry, createEntry()],
    });
    await database.commitAction(deleteEntry(entry.id));
    expect(storage.getAllText()).not.toContain('private');
  });
});

describe('erasing', () => {
  test('removes a write that was already queued', async () => {
    const { storage, database } = await openSeededDatabase();
    await Promise.all([database.commitAction(saveEntry(createEntry())), database.eraseRecords()]);
    expect(storage.values.size).toBe(0);
  });

  test('rejects a write that is queued behind it', async () => {
    const { storage, database } = await openSeededDatabase();
    database.eraseRecords();
    await expect(database.commitAction(saveEntry(createEntry()))).rejects.toThrow('erased');
    expect(storage.values.size).toBe(0);
  });

  test('finds every page when the head and the high-water mark are corrupt', async () => {
    const storage = await createSeededStorage({
      diaryEntries: createEntries(200, 'x'.repeat(40_000)),
    });
    storage.values.set(HEAD_KEY, '?').set(HIGH_WATER_MARK_KEY, '?');
    await new PagedStorage(storage).purgeAll();
    expect(storage.values.size).toBe(0);
  });
});
