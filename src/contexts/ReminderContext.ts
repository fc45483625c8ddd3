import { createRequiredContext } from '../services/requiredContext';
import type { ReminderScheduler } from '../store/reminderScheduler';

/** The scheduler's methods, which here show a toast instead of rejecting. */
export interface ReminderController extends ReminderScheduler {
  isPermissionDenied: boolean;
}

export const [ReminderProvider, useReminder] =
  createRequiredContext<ReminderController>('Reminder');
