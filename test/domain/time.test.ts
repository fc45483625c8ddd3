import fc from 'fast-check';
import { THOUGHTS } from '../../src/content/thoughtList';
import { getThoughtForDay } from '../../src/domain/content/thought';
import { getNextReminderDate } from '../../src/domain/reminder';
import { moveTimestamp, shiftDay, toClockTime, toDayKey, toTimestamp } from '../../src/domain/time';

const dateArbitrary = fc.date({
  min: new Date('2010-01-01'),
  max: new Date('2040-01-01'),
  noInvalidDate: true,
});

test('a timestamp carries the local UTC offset', () => {
  expect(toTimestamp(new Date('2027-06-30T23:30:00Z'))).toBe('2027-07-01T00:30:00.000+01:00');
});

describe('moveTimestamp', () => {
  test('returns the original for an unchanged day and time', () => {
    const original = '2027-01-07T09:00:41.250+00:00';
    expect(moveTimestamp(original, '2027-01-07', '09:00')).toBe(original);
  });

  test('takes the offset of the new date', () => {
    expect(moveTimestamp('2027-01-07T09:00:00+00:00', '2026-07-01', '09:00')).toBe(
      '2026-07-01T09:00:00.000+01:00',
    );
  });

  test('keeps the offset of another zone within the same day', () => {
    expect(moveTimestamp('2027-03-10T08:00:00+09:00', '2027-03-10', '07:30')).toBe(
      '2027-03-10T07:30:00+09:00',
    );
  });
});

test('the next reminder is at the chosen local time, within the next 25 hours', () => {
  fc.assert(
    fc.property(dateArbitrary, fc.constantFrom('00:00', '07:45', '20:00'), (now, time) => {
      const dueDate = getNextReminderDate(time, now);
      expect(toClockTime(dueDate)).toBe(time);
      expect(dueDate - now).toBeGreaterThan(0);
      expect(dueDate - now).toBeLessThanOrEqual(25 * 3_600_000 + 1000);
    }),
  );
});

describe('the thought of the day', () => {
  test.each([
    ['2020-01-01', 0],
    ['2020-07-01', 182 % THOUGHTS.length],
    ['2019-12-31', THOUGHTS.length - 1],
  ])('on %s has index %i', (day, index) => {
    expect(getThoughtForDay(THOUGHTS, day)).toBe(THOUGHTS[index]);
  });

  test('advances by exactly one on each calendar day', () => {
    const getIndex = day => THOUGHTS.indexOf(getThoughtForDay(THOUGHTS, day));
    fc.assert(
      fc.property(dateArbitrary.map(toDayKey), day => {
        expect(getIndex(shiftDay(day, 1))).toBe((getIndex(day) + 1) % THOUGHTS.length);
      }),
    );
  });
});
