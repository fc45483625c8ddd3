import { validateName } from '../../src/domain/activities/activity';
import { isValidDuration, toLog } from '../../src/domain/activities/activityLog';
import {
  findMostHelpful,
  sortSummaries,
  summariseActivities,
} from '../../src/domain/activities/helpfulness';
import { formatChange } from '../../src/domain/numbers';
import { createActivity, createLog } from '../support/records';

describe('names', () => {
  const existing = [createActivity('café walk')];

  test.each([
    ' CAFÉ WALK ',
    'café   walk',
    'cafe\u0301\u00A0walk',
    'ｃａｆé ｗａｌｋ',
    'café walk\u200B',
  ])('%j duplicates "café walk"', name => {
    expect(validateName(name, existing)).toBe('Name already used');
  });

  test.each([
    ['   ', 'Give this activity a name.'],
    ['😀'.repeat(60), null],
    ['a'.repeat(61), 'Keep the name to 60 characters or fewer.'],
  ])('%j gives the message %j', (name, expected) => {
    expect(validateName(name, existing)).toBe(expected);
  });
});

describe('durations', () => {
  test.each([
    ['', null],
    ['  ', null],
    ['0', 0],
    [' 45 ', 45],
    ['600', 600],
    ['４５', 45],
    ['٤٥', 45],
    ['४५', 45],
  ])('%j is stored as %j', (durationText, expected) => {
    const values = { activityId: 'a', moodBefore: 2, moodAfter: 4, durationText, note: '' };
    expect(toLog('id', '2027-01-07T09:00:00Z', values).durationMin).toBe(expected);
  });

  test.each(['601', '1.5', 'abc', '-1', '1e2', '4 5'])('%j is refused', durationText => {
    expect(isValidDuration(durationText)).toBe(false);
  });
});

test.each([
  [2, '+2'],
  [1.375, '+1.4'],
  [0, '0'],
  [-0.04, '0'],
  [-0.25, '−0.3'],
  [-0.5, '−0.5'],
])('a change of %d reads %s', (change, expected) => {
  expect(formatChange(change)).toBe(expected);
});

test('equal averages sort by times done, then by name', () => {
  const activities = ['Yoga', 'art', 'walk'].map(name => createActivity(name));
  const logs = [...activities, activities[2]].map(activity => createLog(activity, 2, 3));
  const sorted = sortSummaries(summariseActivities(activities, logs), 'helpfulness');
  expect(sorted.map(({ activity }) => activity.name)).toEqual(['walk', 'art', 'Yoga']);
});

test('an activity that lowers the mood is never the most helpful', () => {
  const activity = createActivity('scrolling');
  expect(
    findMostHelpful(summariseActivities([activity], [createLog(activity, 3, 2)])),
  ).toBeUndefined();
});
