import notifee, { AlarmType, AuthorizationStatus, RepeatFrequency } from '@notifee/react-native';
import { reminders } from '../../src/device/reminders';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const FIRST_DATE = new Date('2100-01-01T20:00:00Z');

beforeEach(() => jest.clearAllMocks());

test.each([
  ['DENIED', false],
  ['NOT_DETERMINED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('status %s resolves to %s', async (status, expected) => {
  const settings = { authorizationStatus: AuthorizationStatus[status] };
  notifee.requestPermission.mockResolvedValueOnce(settings);
  notifee.getNotificationSettings.mockResolvedValueOnce(settings);
  expect([await reminders.requestPermission(), await reminders.hasPermission()]).toEqual([
    expected,
    expected,
  ]);
});

test('a blocked Android channel counts as no permission', async () => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
  notifee.isChannelBlocked.mockResolvedValueOnce(true);
  expect(await reminders.hasPermission()).toBe(false);
});

test('the notification says only the question, and opens the app', async () => {
  await reminders.scheduleReminder(FIRST_DATE);
  expect(notifee.createTriggerNotification.mock.calls[0][0]).toEqual({
    id: expect.any(String),
    body: 'How are you feeling today?',
    android: {
      channelId: notifee.createChannel.mock.calls[0][0].id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
});

test('the trigger repeats daily without an exact alarm', async () => {
  await reminders.scheduleReminder(FIRST_DATE);
  expect(notifee.createTriggerNotification.mock.calls[0][1]).toMatchObject({
    timestamp: FIRST_DATE.getTime(),
    repeatFrequency: RepeatFrequency.DAILY,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('every schedule and the cancellation use one id', async () => {
  await reminders.scheduleReminder(FIRST_DATE);
  await reminders.scheduleReminder(new Date('2100-01-01T21:00:00Z'));
  await reminders.cancelReminder();
  const [[cancelledId]] = notifee.cancelNotification.mock.calls;
  expect(notifee.createTriggerNotification.mock.calls.map(([{ id }]) => id)).toEqual([
    cancelledId,
    cancelledId,
  ]);
});

test('a scheduling error rejects', async () => {
  notifee.createTriggerNotification.mockRejectedValueOnce(new Error('must be in the future'));
  await expect(reminders.scheduleReminder(FIRST_DATE)).rejects.toThrow('future');
});
