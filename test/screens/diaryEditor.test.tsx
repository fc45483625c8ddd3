import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  getEntryCards,
  launchApp,
  openFirstEntry,
  pressButtons,
  pressControl,
  restartApp,
  SAVE_FAILED_TEXT,
  TEXT_FIELD_LABEL,
} from '../support/app';
import { readStoredState } from '../support/database';
import { createEntry } from '../support/records';

async function launchAndType(text) {
  const services = await launchApp();
  await pressButtons('Low');
  await fillField(TEXT_FIELD_LABEL, text);
  return services;
}

describe('saving', () => {
  test('a face on Home and Save log an entry in two taps', async () => {
    await launchApp();
    await pressButtons('Very low', 'Save');
    expect(getEntryCards()[0]).toHaveTextContent(/Very low.*Thu 7 Jan · 18:20/);
  });

  test('does not leave its toast on the next form', async () => {
    await launchApp();
    await pressButtons('Low', 'Save');
    expect(screen.getByText('Entry saved')).toBeOnTheScreen();
    await pressButtons('New entry');
    expect(screen.queryByText('Entry saved')).toBeNull();
  });

  test('without a mood says so', async () => {
    await launchApp();
    await pressButtons('Diary');
    await pressButtons('New entry', 'Save');
    expect(screen.getByText('Choose a mood to save.')).toBeOnTheScreen();
  });

  test('twice quickly stores one entry', async () => {
    const { storage } = await launchAndType('Once');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(1000);
    expect((await readStoredState(storage)).diaryEntries).toHaveLength(1);
  });
});

describe('a failed write', () => {
  async function failToSave() {
    const services = await launchAndType('First');
    services.storage.failsWrites = true;
    await pressButtons('Save');
    return services;
  }

  test('shows a toast and keeps the text', async () => {
    await failToSave();
    expect(screen.getByText(SAVE_FAILED_TEXT)).toBeOnTheScreen();
    expect(screen.getByLabelText(TEXT_FIELD_LABEL)).toHaveDisplayValue('First');
  });

  test('followed by a successful Save stores exactly one entry', async () => {
    const { storage } = await failToSave();
    storage.failsWrites = false;
    await pressButtons('Save');
    expect((await readStoredState(storage)).diaryEntries).toMatchObject([{ text: 'First' }]);
  });

  test('followed by Discard never stores that entry', async () => {
    const { storage } = await failToSave();
    await pressButtons('Go back', 'Discard');
    storage.failsWrites = false;
    await pressButtons('Good', 'Save');
    await advanceTime(2000);
    expect(getEntryCards()).toHaveLength(1);
    expect(storage.getAllText()).not.toContain('First');
  });
});

describe('text length', () => {
  test('5,000 emoji can be saved', async () => {
    await launchAndType('😀'.repeat(5000));
    await pressButtons('Save');
    expect(getEntryCards()).toHaveLength(1);
  });

  test('longer text is kept, with the excess shown and Save blocked', async () => {
    await launchAndType('x'.repeat(5012));
    await pressButtons('Save');
    expect(screen.getByText(/^12 characters over the limit/)).toBeOnTheScreen();
    expect(screen.getByLabelText(TEXT_FIELD_LABEL)).toHaveDisplayValue('x'.repeat(5012));
  });

  test('a paste past 20,000 is refused and the earlier text stays', async () => {
    await launchAndType('Mine');
    await fillField(TEXT_FIELD_LABEL, `Mine${'x'.repeat(19_997)}`);
    expect(screen.getByText(/would pass 20,000 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText(TEXT_FIELD_LABEL)).toHaveDisplayValue('Mine');
  });
});

describe('date and time', () => {
  test('a time moved into the future is refused', async () => {
    const { storage } = await launchAndType('');
    await fillField('Time', '18:21');
    await pressButtons('Save');
    expect(screen.getByText(/in the future/)).toBeOnTheScreen();
    expect((await readStoredState(storage)).diaryEntries).toEqual([]);
  });

  test('an unchanged future time is accepted', async () => {
    await launchApp({ diaryEntries: [createEntry({ createdAt: '2027-02-01T09:00:00Z' })] });
    await openFirstEntry();
    await pressControl('radio', 'Great');
    await pressButtons('Save');
    expect(getEntryCards()[0]).toHaveTextContent(/Great.*1 Feb · 09:00/);
  });

  test('"Yesterday" moves the day and keeps the time', async () => {
    await launchAndType('');
    await pressButtons('Yesterday', 'Save');
    expect(getEntryCards()[0]).toHaveTextContent(/Wed 6 Jan · 18:20/);
  });
});

test('a form that is changed and changed back leaves without asking', async () => {
  await launchApp({
    diaryEntries: [createEntry({ tags: ['sad', 'tired'], createdAt: '2027-01-07T09:00:41Z' })],
  });
  await openFirstEntry();
  await pressControl('checkbox', 'sad');
  await pressControl('checkbox', 'sad');
  await pressButtons('Yesterday', 'Today', 'Go back');
  expect(getEntryCards()).toHaveLength(1);
});

describe('Undo', () => {
  const entry = createEntry({ tags: ['calm'] });

  async function deleteOnlyEntry() {
    const services = await launchApp({ diaryEntries: [entry] });
    await openFirstEntry();
    await pressButtons('Delete', 'Delete');
    return services;
  }

  test('restores the identical record, also after a restart', async () => {
    const services = await deleteOnlyEntry();
    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
    await pressButtons('Undo');
    expect(getEntryCards()).toHaveLength(1);
    await restartApp(services);
    expect((await readStoredState(services.storage)).diaryEntries).toEqual([entry]);
  });

  test('is offered for ten seconds', async () => {
    await deleteOnlyEntry();
    await advanceTime(9900);
    expect(screen.getByText('Undo')).toBeOnTheScreen();
    await advanceTime(200);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('is offered again when its write fails', async () => {
    const { storage } = await deleteOnlyEntry();
    storage.failsWrites = true;
    await pressButtons('Undo');
    storage.failsWrites = false;
    await pressButtons('Undo');
    expect(getEntryCards()).toHaveLength(1);
  });
});
