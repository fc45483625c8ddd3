import * as v from 'valibot';
import { formatDay } from './dateFormat';
import { idSchema } from './id';
import { computeSum, formatCount } from './numbers';
import { type DayKey, getDayKey, shiftDay, timestampSchema, toTimestamp } from './time';

export const QUESTION_COUNT = 9;
export const MAX_SCORE = 27;
export const SELF_HARM_QUESTION_INDEX = 8;
const HELP_SCORE_THRESHOLD = 10;
const MEANINGFUL_SCORE_CHANGE = 5;
const RETEST_INTERVAL_DAYS = 14;

export const BANDS = ['minimal', 'mild', 'moderate', 'moderately_severe', 'severe'] as const;
export type Band = (typeof BANDS)[number];

export const BAND_DETAILS: Record<Band, { label: string; minScore: number; maxScore: number }> = {
  minimal: { label: 'Minimal', minScore: 0, maxScore: 4 },
  mild: { label: 'Mild', minScore: 5, maxScore: 9 },
  moderate: { label: 'Moderate', minScore: 10, maxScore: 14 },
  moderately_severe: { label: 'Moderately severe', minScore: 15, maxScore: 19 },
  severe: { label: 'Severe', minScore: 20, maxScore: MAX_SCORE },
};

export const testResultSchema = v.object({
  id: idSchema,
  takenAt: timestampSchema,
  answers: v.pipe(v.array(v.pipe(v.number(), v.values([0, 1, 2, 3]))), v.length(QUESTION_COUNT)),
  score: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_SCORE)),
  band: v.picklist(BANDS),
  selfHarmFlag: v.boolean(),
});
export type TestResult = v.InferOutput<typeof testResultSchema>;

export function hasSelfHarmAnswer(answers: readonly number[]): boolean {
  return (answers[SELF_HARM_QUESTION_INDEX] ?? 0) > 0;
}

export function scoreAnswers(id: string, answers: readonly number[], now: Date): TestResult {
  const score = computeSum(answers);
  return v.parse(testResultSchema, {
    id,
    takenAt: toTimestamp(now),
    answers,
    score,
    band: BANDS.find(band => score <= BAND_DETAILS[band].maxScore),
    selfHarmFlag: hasSelfHarmAnswer(answers),
  });
}

export function needsHelpCard(result: TestResult): boolean {
  return result.score >= HELP_SCORE_THRESHOLD || result.selfHarmFlag;
}

export function isMeaningfulChange(scoreChange: number): boolean {
  return Math.abs(scoreChange) >= MEANINGFUL_SCORE_CHANGE;
}

/** `result` may be unsaved, and so absent from `resultsNewestFirst`. */
export function findPreviousResult(
  resultsNewestFirst: readonly TestResult[],
  result: TestResult,
): TestResult | undefined {
  const index = resultsNewestFirst.findIndex(other => other.id === result.id);
  return resultsNewestFirst
    .slice(index + 1)
    .find(other => Date.parse(other.takenAt) <= Date.parse(result.takenAt));
}

/** Returns the day from which a new test no longer overlaps `result`, or null once it has come. */
export function getPendingRetestDay(result: TestResult, today: DayKey): DayKey | null {
  const retestDay = shiftDay(getDayKey(result.takenAt), RETEST_INTERVAL_DAYS);
  return retestDay > today ? retestDay : null;
}

export function formatBandRange(band: Band): string {
  return `${BAND_DETAILS[band].minScore}–${BAND_DETAILS[band].maxScore}`;
}

export function formatResultCount(resultCount: number): string {
  return resultCount === 0 ? 'No results yet' : formatCount(resultCount, 'result');
}

export function formatResultDate(result: TestResult): string {
  return formatDay(getDayKey(result.takenAt), 'dayMonthYear');
}

export function formatScore(result: TestResult): string {
  return `${result.score} of ${MAX_SCORE}, ${BAND_DETAILS[result.band].label.toLowerCase()}`;
}
