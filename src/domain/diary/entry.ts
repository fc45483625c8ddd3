import * as v from 'valibot';
import { idSchema } from '../id';
import { moodSchema } from '../mood';
import { formatCount } from '../numbers';
import { type DayRange, shiftDay, timestampSchema } from '../time';

export const MAX_ENTRY_LENGTH = 5000;

export const FEELING_TAGS = [
  'sad',
  'anxious',
  'tired',
  'calm',
  'hopeful',
  'angry',
  'lonely',
  'content',
] as const;
export type FeelingTag = (typeof FEELING_TAGS)[number];

// The form enforces MAX_ENTRY_LENGTH. Enforcing it on load would hide text that is already stored.
export const diaryEntrySchema = v.object({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  mood: moodSchema,
  tags: v.array(v.picklist(FEELING_TAGS)),
  text: v.string(),
  quoteId: v.nullable(v.string()),
});
export type DiaryEntry = v.InferOutput<typeof diaryEntrySchema>;

/** Unsaved form values. `id` is the id of the entry that saving will create or replace. */
export const draftSchema = v.object({
  ...diaryEntrySchema.entries,
  mood: v.nullable(moodSchema),
  /** `createdAt` when the form first opened, which shows whether the user changed the time. */
  initialCreatedAt: timestampSchema,
});
export type Draft = v.InferOutput<typeof draftSchema>;

export function filterByDayRange(
  entries: readonly DiaryEntry[],
  { firstDay, lastDay }: DayRange,
): DiaryEntry[] {
  const endDay = shiftDay(lastDay, 1);
  // A timestamp starts with its day key, so a string comparison selects the range.
  return entries.filter(({ createdAt }) => createdAt >= firstDay && createdAt < endDay);
}

export function formatEntryCount(entryCount: number): string {
  return formatCount(entryCount, 'entry', 'entries');
}
