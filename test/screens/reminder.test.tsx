import { screen } from '@testing-library/react-native';
import {
  emitAppState,
  fillField,
  launchApp,
  pressButtons,
  pressControl,
  restartApp,
  SAVE_FAILED_TEXT,
} from '../support/app';

const HINT = /Notifications are turned off/;

async function launchAtSettings(settings = {}) {
  const services = await launchApp({ settings });
  await pressButtons('Settings');
  return services;
}

function toggleReminder() {
  return pressControl('switch', 'Daily reminder');
}

function getSwitch() {
  return screen.getByRole('switch', { name: 'Daily reminder' });
}

test('a reminder for 20:00 that is set at 21:00 is first due tomorrow', async () => {
  jest.setSystemTime(new Date('2027-01-07T21:00:00Z'));
  const { reminders } = await launchAtSettings();
  await toggleReminder();
  expect(reminders.scheduledDate).toEqual(new Date('2027-01-08T20:00:00Z'));
});

test('a changed time is scheduled after two launches', async () => {
  const services = await launchAtSettings({ reminderOn: true });
  await fillField('Reminder time', '21:00');
  await restartApp(services);
  await restartApp(services);
  expect(services.reminders.scheduledDate).toEqual(new Date('2027-01-07T21:00:00Z'));
  expect(services.reminders.cancelReminder).not.toHaveBeenCalled();
});

test('turning the reminder off cancels it', async () => {
  const { reminders } = await launchAtSettings({ reminderOn: true });
  await toggleReminder();
  expect(reminders.scheduledDate).toBeNull();
});

test('after the clocks change, the reminder is due at the same local time', async () => {
  const { reminders } = await launchAtSettings({ reminderOn: true });
  jest.setSystemTime(new Date('2027-03-28T09:00:00Z'));
  await emitAppState('active');
  expect(reminders.scheduledDate).toEqual(new Date('2027-03-28T20:00:00+01:00'));
});

test("a refusal shows a hint that opens the system's settings", async () => {
  const { reminders, links } = await launchAtSettings();
  reminders.isGranted = false;
  await toggleReminder();
  await pressButtons('Open settings');
  expect(links.openSystemSettings).toHaveBeenCalled();
});

test('withdrawn permission turns the switch off and shows the hint', async () => {
  const { reminders } = await launchAtSettings({ reminderOn: true });
  reminders.isGranted = false;
  await emitAppState('active');
  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(HINT)).toBeOnTheScreen();
  expect(reminders.scheduledDate).toBeNull();
});

test('the hint disappears once permission is granted', async () => {
  const { reminders } = await launchAtSettings();
  reminders.isGranted = false;
  await toggleReminder();
  reminders.isGranted = true;
  await emitAppState('active');
  expect(screen.queryByText(HINT)).toBeNull();
});

describe.each([false, true])(
  'with reminderOn at %s, the switch and the schedule still agree',
  reminderOn => {
    test.each([
      ['saving', ({ storage }) => (storage.failsWrites = true)],
      [
        'scheduling',
        ({ reminders }) => {
          reminders.scheduleReminder.mockRejectedValue(new Error('Scheduling failed'));
          reminders.cancelReminder.mockRejectedValue(new Error('Cancelling failed'));
        },
      ],
    ])('when %s fails', async (_name, injectFault) => {
      const services = await launchAtSettings({ reminderOn });
      injectFault(services);
      await toggleReminder();
      expect(screen.getByText(SAVE_FAILED_TEXT)).toBeOnTheScreen();
      expect(screen.getByRole('switch', { checked: reminderOn })).toBeOnTheScreen();
      expect(services.reminders.scheduledDate !== null).toBe(reminderOn);
    });
  },
);
