import fc from 'fast-check';
import { HEAD_KEY, HIGH_WATER_MARK_KEY } from '../../src/store/persistence/storageFormat';
import { deleteEntry, saveEntry } from '../../src/store/slices/diaryEntries';
import { createSeededStorage, openTestDatabase, readStoredState } from '../support/database';
import { MemoryStorage } from '../support/MemoryStorage';
import { createEntry } from '../support/records';

// Each store starts a redux-persist interval, and these tests create thousands of stores.
beforeEach(() => jest.useFakeTimers());

// Long texts put two or three entries on a page, so that a few entries cross page boundaries.
const textArbitrary = fc.constantFrom(10, 20_000, 30_000).map(length => 'x'.repeat(length));
const changeArbitrary = fc.record({
  type: fc.constantFrom('add', 'edit', 'delete'),
  index: fc.nat(),
  text: textArbitrary,
});

/** Returns the action for `change`, and the entries that a plain array would then hold. */
function planChange(entries, { type, index, text }) {
  const target = entries[index % entries.length];
  if (type === 'add' || !target) {
    const entry = createEntry({ text });
    return { action: saveEntry(entry), expected: [...entries, entry] };
  }
  if (type === 'edit') {
    const edited = { ...target, text };
    return {
      action: saveEntry(edited),
      expected: entries.map(entry => (entry === target ? edited : entry)),
    };
  }
  return { action: deleteEntry(target.id), expected: entries.filter(entry => entry !== target) };
}

const FAULTS = {
  stop: { hook: 'beforeOperation', isPermanent: true },
  reject: { hook: 'beforeOperation', isPermanent: false },
  applyThenReject: { hook: 'afterOperation', isPermanent: false },
};

/** Runs `task` on a copy of `baseStorage` once for each mutation, failing at that mutation. */
async function* injectFaultAtEachStep(baseStorage, { hook, isPermanent }, task) {
  for (let faultIndex = 0; ; faultIndex += 1) {
    const storage = new MemoryStorage(baseStorage.values);
    const database = await openTestDatabase(storage);
    let operationCount = 0;
    storage[hook] = async () => {
      const index = operationCount++;
      if (index === faultIndex || (isPermanent && index > faultIndex)) {
        throw new Error(`Injected fault at operation ${index}`);
      }
    };
    const isConfirmed = await task(database).then(
      () => true,
      () => false,
    );
    if (operationCount <= faultIndex) {
      return;
    }
    storage[hook] = async () => {};
    yield { storage, database, isConfirmed };
  }
}

function checkEveryFault(fault, checkOutcome) {
  const property = fc.asyncProperty(
    fc.array(textArbitrary, { maxLength: 6 }),
    fc.array(changeArbitrary, { minLength: 1, maxLength: 3 }),
    async (texts, changes) => {
      let entries = texts.map(text => createEntry({ text }));
      const baseStorage =
        entries.length > 0
          ? await createSeededStorage({ diaryEntries: entries })
          : new MemoryStorage();
      for (const change of changes) {
        const { action, expected } = planChange(entries, change);
        const commitChange = database => database.commitAction(action);
        for await (const outcome of injectFaultAtEachStep(baseStorage, fault, commitChange)) {
          await checkOutcome(outcome, entries, expected);
        }
        await commitChange(await openTestDatabase(baseStorage));
        entries = expected;
      }
    },
  );
  return fc.assert(property);
}

test('storage that stops at any step reopens to the old state or the new one', async () => {
  await checkEveryFault(FAULTS.stop, async ({ storage, isConfirmed }, oldEntries, newEntries) => {
    expect(await readStoredState(storage)).toMatchObject({
      diaryEntries: isConfirmed ? newEntries : oldEntries,
      skippedRecords: [],
    });
  });
});

test.each(['reject', 'applyThenReject'])(
  'after a fault of type %s, memory and storage match the result of the commit',
  async faultName => {
    await checkEveryFault(FAULTS[faultName], async (outcome, oldEntries, newEntries) => {
      const expected = outcome.isConfirmed ? newEntries : oldEntries;
      expect(outcome.database.store.getState().diaryEntries).toEqual(expected);
      expect((await readStoredState(outcome.storage)).diaryEntries).toEqual(expected);
    });
  },
);

test('the first commit after an interruption removes every orphan page', async () => {
  await checkEveryFault(FAULTS.stop, async ({ storage }) => {
    await (await openTestDatabase(storage)).commitAction(saveEntry(createEntry()));
    const pageKeys = [...storage.values.keys()].filter(key => key.includes(':page:'));
    expect(pageKeys).toHaveLength(JSON.parse(storage.values.get(HEAD_KEY)).pageCount);
  });
});

const MULTI_PAGE_ENTRIES = ['a', 'b', 'c'].map(letter =>
  createEntry({ text: letter.repeat(40_000) }),
);

test('an erase that stops at any step reopens to all entries or none', async () => {
  const baseStorage = await createSeededStorage({ diaryEntries: MULTI_PAGE_ENTRIES });
  const eraseRecords = database => database.eraseRecords();
  for await (const { storage } of injectFaultAtEachStep(baseStorage, FAULTS.stop, eraseRecords)) {
    const { diaryEntries, skippedRecords } = await readStoredState(storage);
    expect([MULTI_PAGE_ENTRIES, []]).toContainEqual(diaryEntries);
    expect(skippedRecords).toEqual([]);
  }
});

describe('arbitrary bytes in a stored value', () => {
  const replaceValue = fc.oneof(fc.string({ unit: 'binary' }), fc.json()).map(text => () => text);
  const spliceValue = fc
    .tuple(
      fc.nat(200),
      fc.nat(3),
      fc.string({ maxLength: 2, unit: fc.constantFrom(...'0129,[]{}"x\0') }),
    )
    .map(([index, deleteCount, insertion]) => value => {
      const start = index % value.length;
      return value.slice(0, start) + insertion + value.slice(start + deleteCount);
    });
  const corruptionArbitrary = fc.oneof(replaceValue, spliceValue);

  /** Corrupts one value, then launches and, if that succeeds, saves an entry. */
  async function corruptAndSave(key, corruptValue) {
    const storage = await createSeededStorage({ diaryEntries: MULTI_PAGE_ENTRIES });
    const corruptText = corruptValue(storage.values.get(key));
    storage.values.set(key, corruptText);
    const database = await openTestDatabase(storage).catch(() => null);
    await database?.commitAction(saveEntry(createEntry()));
    return { storage, database, corruptText };
  }

  function parseRecords(pageText) {
    try {
      const records = JSON.parse(pageText);
      return Array.isArray(records) && records.length > 0 ? records : [pageText];
    } catch {
      return [pageText];
    }
  }

  test.each([HEAD_KEY, HIGH_WATER_MARK_KEY])('in %s destroy no entry', async key => {
    await fc.assert(
      fc.asyncProperty(corruptionArbitrary, async corruptValue => {
        const storedText = (await corruptAndSave(key, corruptValue)).storage.getAllText();
        expect(MULTI_PAGE_ENTRIES.every(entry => storedText.includes(entry.text))).toBe(true);
      }),
    );
  });

  test('in a page are retained, and the app still loads', async () => {
    await fc.assert(
      fc.asyncProperty(corruptionArbitrary, async corruptValue => {
        const { storage, database, corruptText } = await corruptAndSave(
          'periwinkle:page:1',
          corruptValue,
        );
        const isStored = record => storage.getAllText().includes(JSON.stringify(record));
        expect(database).not.toBeNull();
        expect(parseRecords(corruptText).every(isStored)).toBe(true);
      }),
    );
  });
});
