import { REMINDER_MESSAGE } from '../../src/domain/reminder';
import type { Reminders } from '../../src/services/services';

/** Shows the next reminder as a browser notification, if the tab is open and the site may notify. */
export function createReminders({
  isPermissionGranted,
}: {
  isPermissionGranted: boolean;
}): Reminders {
  let timer: number | undefined;
  return {
    requestPermission: async () => isPermissionGranted,
    hasPermission: async () => isPermissionGranted,
    scheduleReminder: async firstDate => {
      window.clearTimeout(timer);
      timer = window.setTimeout(
        () => new Notification(REMINDER_MESSAGE),
        firstDate.getTime() - Date.now(),
      );
    },
    cancelReminder: async () => window.clearTimeout(timer),
  };
}
