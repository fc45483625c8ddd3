import * as v from 'valibot';
import { getCyclicItem } from '../collections';
import { idSchema } from '../id';
import { countDaysBetween, type DayKey } from '../time';

const EPOCH_DAY: DayKey = '2020-01-01';

export const thoughtSchema = v.object({ id: idSchema, text: v.string() });
export type Thought = v.InferOutput<typeof thoughtSchema>;

export function getThoughtForDay(thoughts: readonly Thought[], day: DayKey): Thought {
  return getCyclicItem(thoughts, countDaysBetween(EPOCH_DAY, day));
}
