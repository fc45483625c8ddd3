import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createSeededServices,
  fillField,
  getEntryCards,
  launchApp,
  pressButtons,
  renderApp,
  restartApp,
  TEXT_FIELD_LABEL,
} from '../support/app';
import { readStoredState } from '../support/database';
import { createEntry } from '../support/records';

const SKIPPED_NOTICE = 'Some saved items couldn’t be read';

async function launchWithFailingReads() {
  const services = await createSeededServices({
    diaryEntries: [createEntry(), createEntry(), createEntry()],
  });
  services.storage.failsReads = true;
  await renderApp(services);
  return services;
}

describe('a failed load', () => {
  test('offers help and writes nothing', async () => {
    const { storage } = await launchWithFailingReads();
    await advanceTime(10_000);
    expect(screen.getByText('Get help now')).toBeOnTheScreen();
    expect(storage.mutatedKeys).toEqual([]);
  });

  test('shows all three entries after "Try again"', async () => {
    const { storage } = await launchWithFailingReads();
    storage.failsReads = false;
    await pressButtons('Try again');
    await pressButtons('Diary');
    expect(getEntryCards()).toHaveLength(3);
  });

  test('can start afresh after DELETE is typed, although a page stays unreadable', async () => {
    const { storage } = await launchWithFailingReads();
    storage.failsReads = false;
    storage.beforeOperation = async (operation, key) => {
      if (operation === 'getItem' && key.includes(':page:') && storage.values.has(key)) {
        throw new Error(`getItem("${key}") failed`);
      }
    };
    await pressButtons('Start afresh');
    await fillField('Type DELETE', 'DELETE');
    await pressButtons('Delete everything');
    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
    expect(storage.values.size).toBe(0);
  });
});

test('data from a newer version asks for an update', async () => {
  await launchApp({ settings: { schemaVersion: 2 } });
  expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
});

test('a load that never finishes still offers help', async () => {
  const services = await createSeededServices();
  services.storage.beforeOperation = () => new Promise(() => {});
  await renderApp(services);
  await advanceTime(2000);
  expect(screen.getByText('Get help now')).toBeOnTheScreen();
});

describe('an entry with mood 9', () => {
  const invalid = createEntry({ mood: 9 });
  const diaryEntries = [createEntry(), invalid, createEntry()];

  async function saveEntryAndRestart() {
    const services = await launchApp({ diaryEntries });
    await pressButtons('Good', 'Save');
    await restartApp(services);
    return services;
  }

  test('is hidden while the others show', async () => {
    await saveEntryAndRestart();
    await pressButtons('Diary');
    expect(getEntryCards()).toHaveLength(3);
  });

  test('is reported once, by kind and id', async () => {
    const { errorReporter } = await saveEntryAndRestart();
    expect(errorReporter.reports.map(report => report.context)).toEqual([
      { operation: 'validate', kind: 'diaryEntries', id: invalid.id },
    ]);
  });

  test('is still stored after a later save', async () => {
    const { storage } = await saveEntryAndRestart();
    expect((await readStoredState(storage)).skippedRecords).toMatchObject([{ value: invalid }]);
  });

  test('is announced on the first launch only', async () => {
    const services = await launchApp({ diaryEntries });
    expect(screen.getByText(SKIPPED_NOTICE)).toBeOnTheScreen();
    await restartApp(services);
    expect(screen.queryByText(SKIPPED_NOTICE)).toBeNull();
  });
});

test('a crash in the editor shows the recovery page, and the text survives as a draft', async () => {
  const services = await createSeededServices();
  const DateTimeField = jest.fn(services.DateTimeField);
  await renderApp({ ...services, DateTimeField });
  await pressButtons('Low');
  await fillField(TEXT_FIELD_LABEL, 'Typed just before the crash');

  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  DateTimeField.mockImplementation(() => {
    throw new Error('Render failed');
  });
  await pressButtons('Yesterday');
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByText('Get help now')).toBeOnTheScreen();

  await pressButtons('Try again');
  expect(screen.getByText('Typed just before the crash')).toBeOnTheScreen();
});
