import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getWeekStartByRegion } from 'weekstart';
import { type DayKey, toDayKey, toLocalDate } from '../time';
import type { DiaryEntry } from './entry';
import { type DailyMood, summarisePeriod } from './trends';

/** Lists the whole weeks that cover a month, each starting on the region's first weekday. */
export function listCalendarWeeks(
  entries: readonly DiaryEntry[],
  monthStart: DayKey,
  countryCode: string,
): DailyMood[][] {
  const monthEntries = entries.filter(entry => entry.createdAt.startsWith(monthStart.slice(0, 7)));
  const start = toLocalDate(monthStart);
  const weekStarts = eachWeekOfInterval(
    { start, end: endOfMonth(start) },
    { weekStartsOn: getWeekStartByRegion(countryCode) },
  );
  return weekStarts.map(
    weekStart => summarisePeriod(monthEntries, toDayKey(addDays(weekStart, 6)), 7).days,
  );
}

export function shiftMonth(monthStart: DayKey, monthCount: number): DayKey {
  return toDayKey(addMonths(toLocalDate(monthStart), monthCount));
}
