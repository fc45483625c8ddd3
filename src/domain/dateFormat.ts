import { format } from 'date-fns/format';
import {
  type ClockTime,
  type DayKey,
  type DayRange,
  EARLIEST_DAY,
  shiftDay,
  toLocalDate,
} from './time';

const DAY_PATTERNS = {
  dayOfMonth: 'd',
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  weekdayShort: 'EEE d MMM',
  weekdayLong: 'EEEE d MMMM',
  dayMonthLong: 'd MMMM',
  full: 'EEEE d MMMM yyyy',
  monthYear: 'MMMM yyyy',
  monthYearShort: 'MMM yyyy',
  weekdayInitial: 'EEEEE',
} as const;

type DayStyle = keyof typeof DAY_PATTERNS;

export function formatDay(day: DayKey, style: DayStyle): string {
  return format(toLocalDate(day), DAY_PATTERNS[style]);
}

/** Like `formatDay`, and appends the year when it differs from the year of `today`. */
export function formatDayInContext(day: DayKey, style: DayStyle, today: DayKey): string {
  const year = day.slice(0, 4);
  return today.startsWith(year) ? formatDay(day, style) : `${formatDay(day, style)} ${year}`;
}

export function formatDayRange({ firstDay, lastDay }: DayRange, today: DayKey): string {
  const style = today.startsWith(firstDay.slice(0, 4)) ? 'dayMonth' : 'dayMonthYear';
  const days = firstDay === lastDay ? [firstDay] : [firstDay, lastDay];
  // No-break spaces make a narrow line wrap between the dates, not inside one.
  return days.map(day => formatDay(day, style).replaceAll(' ', '\u00A0')).join(' – ');
}

export function formatRelativeDay(day: DayKey, today: DayKey): string {
  if (day === today) {
    return 'Today';
  }
  return day === shiftDay(today, -1) ? 'Yesterday' : formatDayInContext(day, 'weekdayShort', today);
}

export function formatClockTime(time: ClockTime, is24Hour: boolean): string {
  return is24Hour ? time : format(toLocalDate(EARLIEST_DAY, time), 'h:mm aaa');
}

export function formatGreeting(hour: number): string {
  if (hour >= 5 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}
