import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getWeekStartByRegion } from 'weekstart';
import { type DayKey, listDays, toDayKey, toLocalDate } from '../time';

/** Lists the whole weeks that cover a month, each starting on the region's first weekday. */
export function listCalendarWeeks(monthStart: DayKey, countryCode: string): DayKey[][] {
  const start = toLocalDate(monthStart);
  const weekStarts = eachWeekOfInterval(
    { start, end: endOfMonth(start) },
    { weekStartsOn: getWeekStartByRegion(countryCode) },
  );
  return weekStarts.map(weekStart => listDays(toDayKey(addDays(weekStart, 6)), 7));
}

export function shiftMonth(monthStart: DayKey, monthCount: number): DayKey {
  return toDayKey(addMonths(toLocalDate(monthStart), monthCount));
}
