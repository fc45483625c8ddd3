import { type ClockTime, shiftDay, toDayKey, toLocalDate } from './time';

export const REMINDER_MESSAGE = 'How are you feeling today?';

// The scheduler rejects a trigger time that has passed by the time it is validated.
const MIN_LEAD_MS = 1000;

export function getNextReminderDate(time: ClockTime, now: Date): Date {
  const today = toDayKey(now);
  const dueToday = toLocalDate(today, time);
  const isStillDue = dueToday.getTime() - now.getTime() >= MIN_LEAD_MS;
  return isStillDue ? dueToday : toLocalDate(shiftDay(today, 1), time);
}
