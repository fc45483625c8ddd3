import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

/** A calendar day, `YYYY-MM-DD`. Day keys compare correctly as strings. */
export type DayKey = string;
/** A wall-clock time, `HH:mm`. */
export type ClockTime = string;
/** An ISO 8601 date-time that carries the UTC offset at which it was written. */
export type Timestamp = string;

/** Both days are included. */
export interface DayRange {
  firstDay: DayKey;
  lastDay: DayKey;
}

export const EARLIEST_DAY: DayKey = '1970-01-01';

function isTimestamp(value: unknown): boolean {
  if (typeof value !== 'string' || !v.ISO_TIMESTAMP_REGEX.test(value)) {
    return false;
  }
  // The pattern and `Date.parse` both accept 31 February. Only days after the 28th can be absent.
  const isExistingDay = value.slice(8, 10) <= '28' || isValid(parseISO(getDayKey(value)));
  return isExistingDay && !Number.isNaN(Date.parse(value));
}

// One check instead of a pipe, because a load runs it twice for each diary entry.
export const timestampSchema = v.custom<Timestamp>(isTimestamp);

export function toTimestamp(date: Date): Timestamp {
  return format(date, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
}

export function toDayKey(date: Date): DayKey {
  return formatISO(date, { representation: 'date' });
}

export function toClockTime(date: Date): ClockTime {
  return format(date, 'HH:mm');
}

/** Interprets `day` and `time` in the device's time zone. */
export function toLocalDate(day: DayKey, time: ClockTime = '12:00'): Date {
  return parseISO(`${day}T${time}`);
}

/** Returns the day at the timestamp's own offset, whatever the device's time zone. */
export function getDayKey(timestamp: Timestamp): DayKey {
  return timestamp.slice(0, 10);
}

/** Returns the time at the timestamp's own offset, whatever the device's time zone. */
export function getClockTime(timestamp: Timestamp): ClockTime {
  return timestamp.slice(11, 16);
}

export function getMonthStart(day: DayKey): DayKey {
  return `${day.slice(0, 7)}-01`;
}

export function shiftDay(day: DayKey, dayCount: number): DayKey {
  return toDayKey(addDays(toLocalDate(day), dayCount));
}

export function countDaysBetween(startDay: DayKey, endDay: DayKey): number {
  return differenceInCalendarDays(toLocalDate(endDay), toLocalDate(startDay));
}

/** Lists `dayCount` consecutive days, oldest first, that end on `lastDay`. */
export function listDays(lastDay: DayKey, dayCount: number): DayKey[] {
  const lastDate = toLocalDate(lastDay);
  return Array.from({ length: dayCount }, (_, index) =>
    toDayKey(addDays(lastDate, index - dayCount + 1)),
  );
}

/**
 * Moves `original` to `day` and `time`. A correction within the same day keeps an offset from
 * another time zone; any other change takes the device's offset for the new date.
 */
export function moveTimestamp(original: Timestamp, day: DayKey, time: ClockTime): Timestamp {
  const isSameDay = day === getDayKey(original);
  if (isSameDay && time === getClockTime(original)) {
    return original;
  }
  const isFromOtherZone = toClockTime(new Date(original)) !== getClockTime(original);
  if (isSameDay && isFromOtherZone) {
    return `${day}T${time}${original.slice(16)}`;
  }
  return toTimestamp(toLocalDate(day, time));
}
