import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  emitAppState,
  fillField,
  getEntryCards,
  launchApp,
  openFirstEntry,
  pressButtons,
  SAVE_FAILED_TEXT,
  TEXT_FIELD_LABEL,
} from '../support/app';
import { readStoredState } from '../support/database';
import { createEntry } from '../support/records';

function createDraft(overrides) {
  const entry = createEntry(overrides);
  return { ...entry, initialCreatedAt: entry.createdAt };
}

async function readDrafts(storage) {
  return (await readStoredState(storage)).drafts;
}

async function launchAndEdit(text) {
  const { storage } = await launchApp({ diaryEntries: [createEntry({ text: 'Original' })] });
  await openFirstEntry();
  await fillField(TEXT_FIELD_LABEL, text);
  return storage;
}

describe('autosave', () => {
  test('stores a draft within a second, even during continuous typing', async () => {
    const storage = await launchAndEdit('x');
    for (let length = 2; length <= 10; length += 1) {
      await advanceTime(100);
      await fillField(TEXT_FIELD_LABEL, 'x'.repeat(length));
    }
    expect(await readDrafts(storage)).toHaveLength(1);
  });

  test('stores a draft at once when the app goes to the background', async () => {
    const storage = await launchAndEdit('Last words');
    await emitAppState('background');
    expect(await readDrafts(storage)).toMatchObject([{ text: 'Last words' }]);
  });

  test('removes the draft when the form is changed back', async () => {
    const storage = await launchAndEdit('Changed');
    await advanceTime(1000);
    await fillField(TEXT_FIELD_LABEL, 'Original');
    await advanceTime(1000);
    expect(await readDrafts(storage)).toEqual([]);
  });

  test('says "Draft kept" only once the write has finished', async () => {
    const storage = await launchAndEdit('Changed');
    storage.beforeOperation = () => new Promise(resolve => setTimeout(resolve, 2000));
    await advanceTime(1500);
    expect(screen.queryByText(/^Draft kept/)).toBeNull();
    await advanceTime(10_000);
    expect(screen.getByText(/^Draft kept/)).toBeOnTheScreen();
  });

  test('says "Draft not kept", without a toast, when the write fails', async () => {
    const storage = await launchAndEdit('Changed');
    storage.failsWrites = true;
    await advanceTime(1000);
    expect(screen.getByText('Draft not kept')).toBeOnTheScreen();
    expect(screen.queryByText(SAVE_FAILED_TEXT)).toBeNull();
  });

  test('resumes after a failed Save', async () => {
    const storage = await launchAndEdit('Changed');
    storage.failsWrites = true;
    await pressButtons('Save');
    storage.failsWrites = false;
    await advanceTime(1000);
    expect(await readDrafts(storage)).toMatchObject([{ text: 'Changed' }]);
  });

  test.each([
    ['Save', ['Save']],
    ['Discard', ['Go back', 'Discard']],
    ['Delete', ['Delete', 'Delete']],
  ])('%s removes the draft and cancels the pending write', async (_name, buttonNames) => {
    const storage = await launchAndEdit('Stored');
    await advanceTime(1000);
    await fillField(TEXT_FIELD_LABEL, 'Pending');
    await pressButtons(...buttonNames);
    await advanceTime(2000);
    expect(await readDrafts(storage)).toEqual([]);
  });
});

describe('a waiting draft', () => {
  const draft = createDraft({ mood: null, text: 'x'.repeat(6000) });

  test('counts in no list', async () => {
    await launchApp({ drafts: [draft] });
    await pressButtons('Diary');
    expect(screen.getByText('Continue draft')).toBeOnTheScreen();
    expect(getEntryCards()).toEqual([]);
  });

  test('can be continued from a new entry, and takes the tapped mood', async () => {
    await launchApp({ drafts: [draft] });
    await pressButtons('Good', 'Continue draft');
    expect(screen.getByLabelText(TEXT_FIELD_LABEL)).toHaveDisplayValue(draft.text);
    expect(screen.getByRole('radio', { name: 'Good' })).toBeChecked();
  });

  test('is not overwritten while the choice is open', async () => {
    const { storage } = await launchApp({ drafts: [draft] });
    await pressButtons('Good');
    await advanceTime(2000);
    expect(await readDrafts(storage)).toEqual([draft]);
  });

  test('can be discarded for a new entry', async () => {
    const { storage } = await launchApp({ drafts: [draft] });
    await pressButtons('Good', 'Discard draft', 'Save');
    expect(await readStoredState(storage)).toMatchObject({
      drafts: [],
      diaryEntries: [{ mood: 4, text: '' }],
    });
  });

  test('that is complete can be saved to make way for a new entry', async () => {
    const { storage } = await launchApp({ drafts: [createDraft({ mood: 5, text: 'Earlier' })] });
    await pressButtons('Very low', 'Save it and start a new entry', 'Save');
    expect((await readStoredState(storage)).diaryEntries).toMatchObject([
      { mood: 5, text: 'Earlier' },
      { mood: 1, text: '' },
    ]);
  });

  test('with only a mood is replaced without asking', async () => {
    const { storage } = await launchApp({ drafts: [createDraft({ text: '' })] });
    await pressButtons('Good', 'Save');
    expect(await readDrafts(storage)).toEqual([]);
  });

  test('survives the edit of another entry', async () => {
    const { storage } = await launchApp({ drafts: [draft], diaryEntries: [createEntry()] });
    await openFirstEntry();
    await fillField(TEXT_FIELD_LABEL, 'Edited');
    await advanceTime(1000);
    await pressButtons('Save');
    expect(await readDrafts(storage)).toEqual([draft]);
  });
});

test('opening an entry that has a draft shows the unsaved changes', async () => {
  const entry = createEntry();
  await launchApp({ diaryEntries: [entry], drafts: [createDraft({ ...entry, text: 'Unsaved' })] });
  await openFirstEntry();
  expect(screen.getByLabelText(TEXT_FIELD_LABEL)).toHaveDisplayValue('Unsaved');
});
