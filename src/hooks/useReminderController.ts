import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import type { ReminderController } from '../contexts/ReminderContext';
import { useServices } from '../services/ServicesContext';
import { useDatabase } from '../store/DatabaseContext';
import { createReminderScheduler } from '../store/reminderScheduler';
import { useTaskRunner } from './useTaskRunner';

const FAILURE_MESSAGE = "Couldn't save your reminder. Please try again.";

/** Call once, at the root. Reschedules the reminder at launch and on each return to the app. */
export function useReminderController(): ReminderController {
  const { reminders } = useServices();
  const database = useDatabase();
  const runTask = useTaskRunner();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const actions = useMemo<Omit<ReminderController, 'isPermissionDenied'>>(() => {
    const scheduler = createReminderScheduler(reminders, database, setIsPermissionDenied);
    async function runReminderTask(task: () => Promise<void>): Promise<void> {
      await runTask(task, { operation: 'scheduleReminder', failureMessage: FAILURE_MESSAGE });
    }
    return {
      setReminderOn: isOn => runReminderTask(() => scheduler.setReminderOn(isOn)),
      setReminderTime: time => runReminderTask(() => scheduler.setReminderTime(time)),
      syncReminder: () => runReminderTask(scheduler.syncReminder),
    };
  }, [reminders, database, runTask]);

  useEffect(() => {
    actions.syncReminder();
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        actions.syncReminder();
      }
    });
    return () => subscription.remove();
  }, [actions]);

  return useMemo(() => ({ ...actions, isPermissionDenied }), [actions, isPermissionDenied]);
}
