import * as v from 'valibot';

export const MOODS = [1, 2, 3, 4, 5] as const;
export const moodSchema = v.picklist(MOODS);
export type Mood = v.InferOutput<typeof moodSchema>;

export const MOOD_LABELS: Record<Mood, string> = {
  1: 'Very low',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

export const MISSING_MOOD_MESSAGE = 'Choose a mood to save.';

export function roundToMood(average: number): Mood {
  return v.parse(moodSchema, Math.round(average));
}
