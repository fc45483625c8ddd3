import { min } from 'date-fns/min';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { QUOTES } from '../../src/content/quoteList';
import { type Activity, createActivity } from '../../src/domain/activities/activity';
import type { ActivityLog } from '../../src/domain/activities/activityLog';
import { getCyclicItem } from '../../src/domain/collections';
import type { DiaryEntry } from '../../src/domain/diary/entry';
import { type Mood, roundToMood } from '../../src/domain/mood';
import { clampNumber } from '../../src/domain/numbers';
import { scoreAnswers, SELF_HARM_QUESTION_INDEX, type TestResult } from '../../src/domain/selfTest';
import { toTimestamp } from '../../src/domain/time';
import { INITIAL_STATE, type RootState } from '../../src/store/rootReducer';
import { SAMPLE_ACTIVITIES, SENTENCES_BY_MOOD, TAGS_BY_MOOD } from './phrases';
import { createRandom, type Random } from './random';

export interface SampleSize {
  dayCount: number;
  entryCount: number;
  /** Sentences are added until an entry's text is at least this long. */
  minTextLength: number;
  resultCount: number;
  activityCount: number;
  logCount: number;
  favouriteCount: number;
}

const MONTHS: SampleSize = {
  dayCount: 92,
  entryCount: 96,
  minTextLength: 50,
  resultCount: 6,
  activityCount: 5,
  logCount: 28,
  favouriteCount: 3,
};

export const DECADE: SampleSize = {
  dayCount: 3653,
  entryCount: 11_000,
  minTextLength: 275,
  resultCount: 120,
  activityCount: 12,
  logCount: 1500,
  favouriteCount: 20,
};

export const SAMPLE_SIZES: Record<string, SampleSize> = { months: MONTHS, decade: DECADE };

function toMood(value: number): Mood {
  return roundToMood(clampNumber(value, 1, 5));
}

/** A slow wave that rises towards today, so that charts show a believable course. */
function getBaselineMood(daysAgo: number): number {
  return 2.9 + 0.7 * Math.cos(daysAgo / 19) + 0.25 * Math.sin(daysAgo / 3);
}

/** Spreads `count` moments over the days, oldest first, leaving about one day in seven empty. */
function listMoments(
  count: number,
  dayCount: number,
  random: Random,
  now: Date,
): { date: Date; daysAgo: number }[] {
  const dayOffsets = Array.from({ length: dayCount }, (_, daysAgo) => daysAgo).filter(
    daysAgo => daysAgo === 0 || random.pickInteger(1, 7) > 1,
  );
  return Array.from({ length: count }, (_, index) => {
    const daysAgo = getCyclicItem(dayOffsets, Math.floor((index * dayOffsets.length) / count));
    const time = { hours: random.pickInteger(7, 22), minutes: random.pickInteger(0, 59) };
    return { date: min([set(subDays(now, daysAgo), time), now]), daysAgo };
  }).reverse();
}

function createEntries(size: SampleSize, random: Random, now: Date): DiaryEntry[] {
  return listMoments(size.entryCount, size.dayCount, random, now).map(({ date, daysAgo }) => {
    const mood = toMood(getBaselineMood(daysAgo) + random.pickInteger(-9, 7) / 10);
    let text = '';
    for (let index = random.pickInteger(0, 29); text.length < size.minTextLength; index += 1) {
      text += `${getCyclicItem(SENTENCES_BY_MOOD[mood], index)} `;
    }
    const createdAt = toTimestamp(date);
    const tags = TAGS_BY_MOOD[mood].filter(() => random.pickInteger(0, 1) === 1);
    return {
      id: random.createId(),
      createdAt,
      updatedAt: createdAt,
      mood,
      tags,
      text: text.trimEnd(),
      quoteId: null,
    };
  });
}

function createResults(
  { resultCount, dayCount }: SampleSize,
  random: Random,
  now: Date,
): TestResult[] {
  return Array.from({ length: resultCount }, (_, index) => {
    const daysAgo = 10 + Math.floor((index * (dayCount - 10)) / resultCount);
    const pickAnswer = (): number =>
      clampNumber(
        Math.round(4.4 - getBaselineMood(daysAgo) + random.pickInteger(-8, 8) / 10),
        0,
        3,
      );
    const answers = [...Array.from({ length: SELF_HARM_QUESTION_INDEX }, pickAnswer), 0];
    return scoreAnswers(random.createId(), answers, subDays(now, daysAgo));
  }).reverse();
}

function createActivities(size: SampleSize, random: Random, now: Date): Activity[] {
  return Array.from({ length: size.activityCount }, (_, index) => {
    const values = getCyclicItem(SAMPLE_ACTIVITIES, index);
    const round = Math.floor(index / SAMPLE_ACTIVITIES.length);
    const name = round === 0 ? values.name : `${values.name} ${round + 1}`;
    return createActivity(random.createId(), { ...values, name }, subDays(now, size.dayCount));
  });
}

function createLogs(
  size: SampleSize,
  activities: Activity[],
  random: Random,
  now: Date,
): ActivityLog[] {
  return listMoments(size.logCount, size.dayCount, random, now).map(({ date }) => {
    const moodBefore = toMood(random.pickInteger(1, 3));
    return {
      id: random.createId(),
      activityId: random.pickItem(activities).id,
      doneAt: toTimestamp(date),
      moodBefore,
      moodAfter: toMood(moodBefore + random.pickItem([-1, 0, 1, 1, 1, 2, 2])),
      durationMin: random.pickItem([null, 10, 20, 45]),
      note: random.pickItem(['', '', 'Didn’t want to. Glad I did.']),
    };
  });
}

/** Builds a state that ends at `now`. Equal arguments give an equal state. */
export function createSample(size: SampleSize, seed: number, now: Date): RootState {
  const random = createRandom(seed);
  const activities = createActivities(size, random, now);
  return {
    ...INITIAL_STATE,
    settings: { ...INITIAL_STATE.settings, disclaimerAccepted: true },
    diaryEntries: createEntries(size, random, now),
    testResults: createResults(size, random, now),
    activities,
    activityLogs: createLogs(size, activities, random, now),
    favourites: QUOTES.slice(0, size.favouriteCount).map(quote => ({
      id: random.createId(),
      kind: 'quote',
      refId: quote.id,
      savedAt: toTimestamp(now),
    })),
  };
}
