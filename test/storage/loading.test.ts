import { openDatabase } from '../../src/store/persistence/database';
import { CorruptDataError, NewerSchemaError } from '../../src/store/persistence/errors';
import { getPageKey, HEAD_KEY } from '../../src/store/persistence/storageFormat';
import { INITIAL_STATE } from '../../src/store/rootReducer';
import { saveEntry } from '../../src/store/slices/diaryEntries';
import {
  createErrorRecorder,
  createSeededStorage,
  openTestDatabase,
  readStoredState,
} from '../support/database';
import { MemoryStorage } from '../support/MemoryStorage';
import { createEntry } from '../support/records';

beforeEach(() => jest.useFakeTimers());

test('empty storage loads the initial state', async () => {
  expect(await readStoredState(new MemoryStorage())).toEqual(INITIAL_STATE);
});

test('a successful load writes nothing', async () => {
  const storage = await createSeededStorage({ diaryEntries: [createEntry()] });
  await openTestDatabase(storage);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(storage.mutatedKeys).toEqual([]);
});

test.each([
  ['a read rejects', storage => (storage.failsReads = true), Error],
  ['the head is invalid JSON', storage => storage.values.set(HEAD_KEY, '{"va'), CorruptDataError],
  ['the head is an empty string', storage => storage.values.set(HEAD_KEY, ''), CorruptDataError],
  ['the head is missing', storage => storage.values.delete(HEAD_KEY), CorruptDataError],
])('the load rejects and writes nothing when %s', async (_name, injectFault, errorClass) => {
  const storage = await createSeededStorage({ diaryEntries: [createEntry()] });
  injectFault(storage);
  await expect(openTestDatabase(storage)).rejects.toThrow(errorClass);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(storage.mutatedKeys).toEqual([]);
});

test('a read slower than five seconds still loads every entry', async () => {
  const diaryEntries = [createEntry()];
  const storage = await createSeededStorage({ diaryEntries });
  storage.beforeOperation = () => new Promise(resolve => setTimeout(resolve, 8000));
  const opening = openTestDatabase(storage);
  await jest.advanceTimersByTimeAsync(60_000);
  expect((await opening).store.getState().diaryEntries).toEqual(diaryEntries);
  expect(storage.mutatedKeys).toEqual([]);
});

describe('schemaVersion', () => {
  test('a newer version is refused and left unchanged', async () => {
    const storage = await createSeededStorage({ settings: { schemaVersion: 2 }, goals: [{}] });
    await expect(openTestDatabase(storage)).rejects.toThrow(NewerSchemaError);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(storage.mutatedKeys).toEqual([]);
  });

  test('a migration that throws leaves the data unchanged', async () => {
    const storage = await createSeededStorage({ diaryEntries: [createEntry()] });
    const steps = { 2: () => JSON.parse('{') };
    await expect(openTestDatabase(storage, { targetVersion: 2, steps })).rejects.toThrow();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(storage.mutatedKeys).toEqual([]);
  });

  test('steps that mutate records run in order, exactly once', async () => {
    const createStep = suffix => slices => {
      slices.diaryEntries[0].text += suffix;
      return slices;
    };
    const plan = { targetVersion: 3, steps: { 2: createStep('b'), 3: createStep('c') } };
    const storage = await createSeededStorage({ diaryEntries: [createEntry({ text: 'a' })] });
    await (await openTestDatabase(storage, plan)).commitAction(saveEntry(createEntry()));

    const { diaryEntries, settings } = (await openTestDatabase(storage, plan)).store.getState();
    expect([diaryEntries[0].text, settings.schemaVersion]).toEqual(['abc', 3]);
  });
});

describe('validation', () => {
  test.each([
    ['mood 9', createEntry({ mood: 9 })],
    ['31 February', createEntry({ createdAt: '2027-02-31T09:00:00Z' })],
    ['no UTC offset', createEntry({ createdAt: '2027-01-07T09:00:00' })],
    ['a duplicate id', createEntry({ id: 'valid' })],
    ['null', null],
  ])('a record with %s moves to skippedRecords', async (_name, invalid) => {
    const valid = createEntry({ id: 'valid' });
    const state = await readStoredState(
      await createSeededStorage({ diaryEntries: [valid, invalid] }),
    );
    expect(state.diaryEntries).toEqual([valid]);
    expect(state.skippedRecords).toMatchObject([{ kind: 'diaryEntries', value: invalid }]);
  });

  test('a report omits an id that could be user text', async () => {
    const invalid = createEntry({ id: 'my private words', mood: 9 });
    const recorder = createErrorRecorder();
    await openDatabase(await createSeededStorage({ diaryEntries: [invalid] }), recorder);
    expect(recorder.reports[0].context).toEqual({
      operation: 'validate',
      kind: 'diaryEntries',
      id: null,
    });
  });

  test('one invalid setting takes its default and the others are kept', async () => {
    const settings = { theme: 'purple', reminderTime: '07:15' };
    const state = await readStoredState(await createSeededStorage({ settings }));
    expect(state.settings).toMatchObject({ theme: 'system', reminderTime: '07:15' });
  });

  test('a corrupt page is retained while the other pages load', async () => {
    const diaryEntries = ['a', 'b'].map(letter => createEntry({ text: letter.repeat(40_000) }));
    const storage = await createSeededStorage({ diaryEntries });
    storage.values.set(getPageKey(0), '[{"text":"truncat');
    await openTestDatabase(storage);

    const state = await readStoredState(storage);
    expect(state.diaryEntries).toEqual([diaryEntries[1]]);
    expect(state.skippedRecords).toMatchObject([{ value: '[{"text":"truncat' }]);
  });
});
