import { screen } from '@testing-library/react-native';
import { Appearance, StatusBar } from 'react-native';
import { feedbackAddress } from '../../app.json';
import { version } from '../../package.json';
import {
  advanceTime,
  fillField,
  launchApp,
  openFirstEntry,
  pressButtons,
  restartApp,
} from '../support/app';
import { readStoredState } from '../support/database';
import { createEntry } from '../support/records';

const EXPORT_NAME = 'periwinkle-2027-01-07.json';

async function launchAtSettings(slices?) {
  const services = await launchApp(slices);
  await pressButtons('Settings');
  return services;
}

async function exportData() {
  await pressButtons(/Export data/);
  await advanceTime(100);
}

async function deleteAllData(confirmation = ' DELETE ') {
  await pressButtons(/Delete all data/);
  await fillField('Type DELETE', confirmation);
  await pressButtons('Delete everything');
}

describe('the theme', () => {
  test('"Dark" applies to the status bar at once', async () => {
    await launchAtSettings();
    await pressButtons('Dark');
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  test('sets the native appearance on load and on change', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await launchAtSettings({ settings: { theme: 'dark' } });
    await pressButtons('System');
    expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
  });
});

describe('export', () => {
  test('of an empty app has the documented shape', async () => {
    const { exportFiles } = await launchAtSettings();
    await exportData();
    expect(JSON.parse(exportFiles.files.get(EXPORT_NAME))).toEqual({
      app: 'Periwinkle',
      appVersion: version,
      exportedAt: expect.stringMatching(/^2027-01-07T18:20:00\.\d{3}\+00:00$/),
      settings: {
        disclaimerAccepted: true,
        reminderOn: false,
        reminderTime: '20:00',
        theme: 'system',
        crisisCountry: null,
        schemaVersion: 1,
      },
      diaryEntries: [],
      testResults: [],
      activities: [],
      activityLogs: [],
      favourites: [],
      drafts: [],
      skippedRecords: [],
    });
  });

  test('of 2,000 entries preserves quotes, line breaks and emoji', async () => {
    const diaryEntries = Array.from({ length: 2000 }, (_, index) =>
      createEntry({ text: `"${index}"\r\n\\ 👩‍👩‍👧\u2028</script>` }),
    );
    const { exportFiles } = await launchAtSettings({ diaryEntries });
    await exportData();
    expect(JSON.parse(exportFiles.files.get(EXPORT_NAME)).diaryEntries).toEqual(diaryEntries);
  });

  test('opens the share sheet for the file', async () => {
    const { sharing } = await launchAtSettings();
    await exportData();
    expect(sharing.shareJsonFile).toHaveBeenCalledWith(`file:///${EXPORT_NAME}`, EXPORT_NAME);
  });

  test('says when the file cannot be written', async () => {
    const { exportFiles } = await launchAtSettings();
    exportFiles.writeFile.mockRejectedValue(new Error('ENOSPC'));
    await exportData();
    expect(screen.getByText(/^Couldn't export/)).toBeOnTheScreen();
  });

  test('is removed at the next launch', async () => {
    const services = await launchAtSettings();
    await exportData();
    await restartApp(services);
    expect(services.exportFiles.files.size).toBe(0);
  });
});

describe('Delete all', () => {
  const entry = createEntry();
  const slices = {
    settings: { reminderOn: true },
    diaryEntries: [entry, createEntry({ mood: 9 })],
    drafts: [{ ...entry, initialCreatedAt: entry.createdAt }],
  };

  test('needs capital letters', async () => {
    await launchAtSettings();
    await deleteAllData('delete');
    expect(screen.getByText('Use capital letters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('removes the reminder, the export file and the error log', async () => {
    const { reminders, exportFiles, errorReporter } = await launchAtSettings(slices);
    await exportData();
    await deleteAllData();
    expect([reminders.scheduledDate, exportFiles.files.size, errorReporter.reports]).toEqual([
      null,
      0,
      [],
    ]);
  });

  test('leaves storage empty despite a write under way', async () => {
    const services = await launchAtSettings(slices);
    services.storage.afterOperation = () => new Promise(resolve => setTimeout(resolve, 500));
    await pressButtons('Dark');
    await deleteAllData();
    await advanceTime(20_000);
    await restartApp(services);
    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
    expect(services.storage.values.size).toBe(0);
  });

  test('removes a pending Undo', async () => {
    await launchApp(slices);
    await openFirstEntry();
    await pressButtons('Delete', 'Delete');
    await pressButtons('Home');
    await pressButtons('Settings');
    expect(screen.getByText('Undo')).toBeOnTheScreen();
    await deleteAllData();
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('on failure says so, and keeps the diary and the reminder', async () => {
    const { storage, reminders } = await launchAtSettings(slices);
    storage.failsWrites = true;
    await deleteAllData();
    expect(screen.getByText(/^Couldn't delete everything/)).toBeOnTheScreen();
    expect((await readStoredState(storage)).diaryEntries).toEqual([entry]);
    expect(reminders.scheduledDate).not.toBeNull();
  });
});

describe('Feedback', () => {
  test('opens the mail app with the version in the subject', async () => {
    const { links } = await launchAtSettings();
    await pressButtons(/Feedback/);
    expect(links.openUrl).toHaveBeenCalledWith(
      `mailto:${feedbackAddress}?subject=Periwinkle%20feedback%20(version%20${version})`,
    );
  });

  test('without a mail app copies and shows the address', async () => {
    const { links, clipboard } = await launchAtSettings();
    links.openUrl.mockRejectedValue(new Error('No handler'));
    await pressButtons(/Feedback/);
    expect(clipboard.copyText).toHaveBeenCalledWith(feedbackAddress);
    expect(screen.getByText(feedbackAddress, { exact: false })).toBeOnTheScreen();
  });
});
