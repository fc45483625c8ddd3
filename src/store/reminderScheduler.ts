import { getNextReminderDate } from '../domain/reminder';
import type { Settings } from '../domain/settings';
import { createTaskQueue } from '../domain/taskQueue';
import type { ClockTime } from '../domain/time';
import type { Reminders } from '../services/services';
import type { Database } from './persistence/database';
import { updateSettings } from './slices/settings';

type ReminderSettings = Pick<Settings, 'reminderOn' | 'reminderTime'>;

export interface ReminderScheduler {
  setReminderOn(isOn: boolean): Promise<void>;
  setReminderTime(time: ClockTime): Promise<void>;
  /** Makes the system's schedule match the stored settings and the current permission. */
  syncReminder(): Promise<void>;
}

/** Keeps the stored settings and the system's schedule in agreement, also when either fails. */
export function createReminderScheduler(
  reminders: Reminders,
  database: Database,
  setIsPermissionDenied: (isDenied: boolean) => void,
): ReminderScheduler {
  // The permission prompt causes a return to the foreground, whose sync must wait its turn.
  const enqueueTask = createTaskQueue();

  function getSettings(): ReminderSettings {
    return database.store.getState().settings;
  }

  function applySchedule({ reminderOn, reminderTime }: ReminderSettings): Promise<void> {
    return reminderOn
      ? reminders.scheduleReminder(getNextReminderDate(reminderTime, new Date()))
      : reminders.cancelReminder();
  }

  async function applyChanges(changes: Partial<ReminderSettings>): Promise<void> {
    const previous = getSettings();
    await applySchedule({ ...previous, ...changes });
    try {
      await database.commitAction(updateSettings(changes));
    } catch (error) {
      await applySchedule(previous);
      throw error;
    }
  }

  return {
    setReminderOn: isOn =>
      enqueueTask(async () => {
        const isDenied = isOn && !(await reminders.requestPermission());
        setIsPermissionDenied(isDenied);
        await applyChanges({ reminderOn: isOn && !isDenied });
      }),

    setReminderTime: reminderTime => enqueueTask(() => applyChanges({ reminderTime })),

    syncReminder: () =>
      enqueueTask(async () => {
        if (await reminders.hasPermission()) {
          setIsPermissionDenied(false);
        } else if (getSettings().reminderOn) {
          setIsPermissionDenied(true);
          await applyChanges({ reminderOn: false });
          return;
        }
        // Android repeats by adding 24 hours, which drifts when the clocks change.
        await applySchedule(getSettings());
      }),
  };
}
