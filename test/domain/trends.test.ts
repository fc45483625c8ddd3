import fc from 'fast-check';
import { listCalendarWeeks } from '../../src/domain/diary/calendar';
import {
  computeMovingAverages,
  computePeriodChange,
  summarisePeriod,
  summariseTags,
} from '../../src/domain/diary/trends';
import { createEntriesByDay, createEntry } from '../support/records';

const MONDAY_AND_WEDNESDAY = createEntriesByDay({ '2027-01-04': [1, 1, 4], '2027-01-06': [5] });

test('a day without entries is a gap', () => {
  const { days } = summarisePeriod(MONDAY_AND_WEDNESDAY, '2027-01-06', 3);
  expect(days.map(day => day.average)).toEqual([2, null, 5]);
});

test('the moving average leaves gaps open', () => {
  const { days } = summarisePeriod(MONDAY_AND_WEDNESDAY, '2027-01-06', 3);
  expect(computeMovingAverages(days)).toEqual([3.5, null, 3.5]);
});

test.each([
  ['both periods have entries', { '2026-12-31': [2], '2027-01-01': [5] }, 3],
  ['the earlier period is empty', { '2026-12-24': [2], '2027-01-01': [5] }, null],
  ['the later period is empty', { '2026-12-31': [2] }, null],
])('the change over seven days when %s', (_name, moodsByDay, expected) => {
  const entries = createEntriesByDay(moodsByDay);
  expect(computePeriodChange(entries, summarisePeriod(entries, '2027-01-07', 7))).toBe(expected);
});

test('a tag has an average from three entries up', () => {
  const entries = [
    createEntry({ mood: 1, tags: ['tired', 'sad'] }),
    createEntry({ mood: 2, tags: ['tired', 'sad'] }),
    createEntry({ mood: 3, tags: ['tired'] }),
  ];
  expect(summariseTags(entries)).toEqual([
    { tag: 'tired', entryCount: 3, average: 2 },
    { tag: 'sad', entryCount: 2, average: null },
  ]);
});

test('the period average agrees with a plain reference at any UTC offset', () => {
  const sampleArbitrary = fc.record({
    dayOfMonth: fc.integer({ min: 10, max: 31 }),
    mood: fc.integer({ min: 1, max: 5 }),
    time: fc.constantFrom('00:00:00+14:00', '23:59:59-11:00', '01:30:00Z'),
  });
  const getMean = values => values.reduce((sum, value) => sum + value) / values.length;

  fc.assert(
    fc.property(fc.array(sampleArbitrary, { minLength: 30, maxLength: 60 }), samples => {
      const dailyMeans = [];
      for (let dayOfMonth = 16; dayOfMonth <= 29; dayOfMonth += 1) {
        const moods = samples
          .filter(sample => sample.dayOfMonth === dayOfMonth)
          .map(sample => sample.mood);
        if (moods.length > 0) {
          dailyMeans.push(getMean(moods));
        }
      }
      fc.pre(dailyMeans.length > 0);

      const entries = samples.map(({ dayOfMonth, mood, time }) =>
        createEntry({ mood, createdAt: `2026-10-${dayOfMonth}T${time}` }),
      );
      const period = summarisePeriod(entries, '2026-10-29', 14);
      expect(period.loggedDays).toHaveLength(dailyMeans.length);
      expect(period.average).toBeCloseTo(getMean(dailyMeans), 10);
    }),
  );
});

test.each([
  ['GB', '2026-12-28'],
  ['US', '2026-12-27'],
  ['EG', '2026-12-26'],
])('the calendar of January 2027 in %s starts on %s', (countryCode, expected) => {
  expect(listCalendarWeeks([], '2027-01-01', countryCode)[0][0].day).toBe(expected);
});
