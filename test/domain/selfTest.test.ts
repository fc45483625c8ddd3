import fc from 'fast-check';
import {
  findPreviousResult,
  getPendingRetestDay,
  needsHelpCard,
  scoreAnswers,
} from '../../src/domain/selfTest';
import { createResult } from '../support/records';

test.each([
  [0, 'minimal'],
  [4, 'minimal'],
  [5, 'mild'],
  [9, 'mild'],
  [10, 'moderate'],
  [14, 'moderate'],
  [15, 'moderately_severe'],
  [19, 'moderately_severe'],
  [20, 'severe'],
  [27, 'severe'],
])('a score of %i is %s', (score, band) => {
  expect(createResult(score)).toMatchObject({ score, band });
});

test('the help card is needed exactly for a score from 10 or item 9 above 0', () => {
  const answersArbitrary = fc.array(fc.constantFrom(0, 0, 1, 2, 3), { minLength: 9, maxLength: 9 });
  fc.assert(
    fc.property(answersArbitrary, answers => {
      const expected = answers.reduce((sum, answer) => sum + answer) >= 10 || answers[8] > 0;
      expect(needsHelpCard(scoreAnswers('id', answers, new Date()))).toBe(expected);
    }),
  );
});

test.each([
  ['2026-12-14', '2026-12-15'],
  ['2026-12-15', null],
])('on %s the pending retest day for 1 December is %s', (today, expected) => {
  expect(getPendingRetestDay(createResult(5, '2026-12-01'), today)).toBe(expected);
});

test('an older result is compared with the one before it, not the latest', () => {
  const results = ['2027-01-01', '2026-12-01', '2026-11-01'].map(day => createResult(5, day));
  expect(findPreviousResult(results, results[1])).toBe(results[2]);
});
