import { groupByKey } from '../collections';
import { type Mood, MOODS } from '../mood';
import { computeMean } from '../numbers';
import { type DayKey, type DayRange, getDayKey, listDays, shiftDay } from '../time';
import { type DiaryEntry, FEELING_TAGS, type FeelingTag, filterByDayRange } from './entry';

export const YEAR_DAY_COUNT = 365;
export const MIN_CHART_POINT_COUNT = 2;
const MIN_ENTRY_COUNT_FOR_TAG_AVERAGE = 3;
const MOVING_AVERAGE_RADIUS = 7;

export interface DailyMood {
  day: DayKey;
  /** Null on a day without entries. */
  average: number | null;
  entries: readonly DiaryEntry[];
}

export type LoggedDay = DailyMood & { average: number };

export interface MoodPeriod extends DayRange {
  entries: DiaryEntry[];
  days: DailyMood[];
  loggedDays: LoggedDay[];
  /** The mean of the daily averages, so a day with many entries counts once. */
  average: number | null;
}

interface TagSummary {
  tag: FeelingTag;
  entryCount: number;
  average: number | null;
}

function computeMeanMood(entries: readonly DiaryEntry[]): number | null {
  return computeMean(entries.map(entry => entry.mood));
}

function isLoggedDay(day: DailyMood): day is LoggedDay {
  return day.average !== null;
}

function computeMeanOfDays(days: readonly DailyMood[]): number | null {
  return computeMean(days.filter(isLoggedDay).map(day => day.average));
}

export function summarisePeriod(
  entries: readonly DiaryEntry[],
  lastDay: DayKey,
  dayCount: number,
): MoodPeriod {
  const firstDay = shiftDay(lastDay, 1 - dayCount);
  const inRange = filterByDayRange(entries, { firstDay, lastDay });
  const groups = groupByKey(inRange, entry => getDayKey(entry.createdAt));
  const days = listDays(lastDay, dayCount).map<DailyMood>(day => {
    const dayEntries = groups.get(day) ?? [];
    return { day, entries: dayEntries, average: computeMeanMood(dayEntries) };
  });
  return {
    firstDay,
    lastDay,
    entries: inRange,
    days,
    loggedDays: days.filter(isLoggedDay),
    average: computeMeanOfDays(days),
  };
}

/** Returns null unless both `period` and the equally long period before it have entries. */
export function computePeriodChange(
  entries: readonly DiaryEntry[],
  period: MoodPeriod,
): number | null {
  const previous = summarisePeriod(entries, shiftDay(period.firstDay, -1), period.days.length);
  return period.average === null || previous.average === null
    ? null
    : period.average - previous.average;
}

/** Averages each logged day with the week on either side. A day without entries stays null. */
export function computeMovingAverages(days: readonly DailyMood[]): (number | null)[] {
  return days.map((day, index) => {
    const startIndex = Math.max(0, index - MOVING_AVERAGE_RADIUS);
    const windowDays = days.slice(startIndex, index + MOVING_AVERAGE_RADIUS + 1);
    return isLoggedDay(day) ? computeMeanOfDays(windowDays) : null;
  });
}

/** Returns the logged day closest to `dayIndex`, which may be fractional. */
export function findNearestLoggedDay(period: MoodPeriod, dayIndex: number): LoggedDay | undefined {
  let nearest: LoggedDay | undefined;
  let nearestDistance = Infinity;
  period.days.forEach((day, index) => {
    const distance = Math.abs(index - dayIndex);
    if (isLoggedDay(day) && distance < nearestDistance) {
      nearest = day;
      nearestDistance = distance;
    }
  });
  return nearest;
}

/** Returns the first day with an entry, or `today` if none is earlier. */
export function findFirstLoggedDay(entries: readonly DiaryEntry[], today: DayKey): DayKey {
  return getDayKey(
    entries.reduce((first, { createdAt }) => (createdAt < first ? createdAt : first), today),
  );
}

export function countMoods(entries: readonly DiaryEntry[]): { mood: Mood; entryCount: number }[] {
  return MOODS.map(mood => ({
    mood,
    entryCount: entries.filter(entry => entry.mood === mood).length,
  }));
}

/** Summarises the tags in use, most frequent first. */
export function summariseTags(entries: readonly DiaryEntry[]): TagSummary[] {
  return FEELING_TAGS.map(tag => {
    const tagged = entries.filter(entry => entry.tags.includes(tag));
    const hasAverage = tagged.length >= MIN_ENTRY_COUNT_FOR_TAG_AVERAGE;
    return { tag, entryCount: tagged.length, average: hasAverage ? computeMeanMood(tagged) : null };
  })
    .filter(summary => summary.entryCount > 0)
    .sort((left, right) => right.entryCount - left.entryCount);
}
