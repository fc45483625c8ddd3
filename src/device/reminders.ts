import notifee, {
  AlarmType,
  AuthorizationStatus,
  type NotificationSettings,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { REMINDER_MESSAGE } from '../domain/reminder';
import type { Reminders } from '../services/services';

// Creating a notification with an existing id replaces it, so there is never more than one.
const NOTIFICATION_ID = 'daily-reminder';
const CHANNEL_ID = 'reminders';

async function isDeliveryAllowed({ authorizationStatus }: NotificationSettings): Promise<boolean> {
  // Android lets the user block the channel while the app's permission stays granted.
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

export const reminders: Reminders = {
  requestPermission: async () => isDeliveryAllowed(await notifee.requestPermission()),
  hasPermission: async () => isDeliveryAllowed(await notifee.getNotificationSettings()),

  scheduleReminder: async firstDate => {
    await notifee.createChannel({ id: CHANNEL_ID, name: 'Daily reminder' });
    await notifee.createTriggerNotification(
      {
        id: NOTIFICATION_ID,
        body: REMINDER_MESSAGE,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: firstDate.getTime(),
        repeatFrequency: RepeatFrequency.DAILY,
        // An exact alarm needs a permission that the app does not request.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  cancelReminder: () => notifee.cancelNotification(NOTIFICATION_ID),
};

/** notifee requires a handler. A press only opens the app, so there is nothing to handle. */
export function registerBackgroundHandler(): void {
  notifee.onBackgroundEvent(() => Promise.resolve());
}
