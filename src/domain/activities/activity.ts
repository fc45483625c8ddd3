import * as v from 'valibot';
import { idSchema } from '../id';
import { collapseWhitespace, exceedsLength, foldCase } from '../text';
import { timestampSchema, toTimestamp } from '../time';

const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 1000;

export const CATEGORIES = ['physical', 'social', 'creative', 'rest', 'chores', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const activitySchema = v.object({
  id: idSchema,
  name: v.pipe(v.string(), v.nonEmpty()),
  category: v.picklist(CATEGORIES),
  note: v.string(),
  createdAt: timestampSchema,
  archived: v.boolean(),
});
export type Activity = v.InferOutput<typeof activitySchema>;
export type ActivityValues = Pick<Activity, 'name' | 'category' | 'note'>;

const STARTERS: readonly ActivityValues[] = [
  { name: 'walk', category: 'physical', note: '' },
  { name: 'call a friend', category: 'social', note: '' },
  { name: 'music', category: 'creative', note: '' },
  { name: 'shower', category: 'rest', note: '' },
  { name: 'tidy one thing', category: 'chores', note: '' },
];

export function createActivity(id: string, values: ActivityValues, now: Date): Activity {
  return { id, ...values, createdAt: toTimestamp(now), archived: false };
}

/** Two names are the same when their keys are equal. */
function toNameKey(name: string): string {
  // Pasted text can carry zero-width spaces, which `\s` does not match.
  const visibleName = name.normalize('NFKC').replaceAll('\u200B', '');
  return foldCase(collapseWhitespace(visibleName).trim());
}

export function findActivityByName(
  activities: readonly Activity[],
  name: string,
): Activity | undefined {
  const nameKey = toNameKey(name);
  return activities.find(activity => toNameKey(activity.name) === nameKey);
}

/** Returns the message to show, or null for a valid name. */
export function validateName(name: string, otherActivities: readonly Activity[]): string | null {
  if (exceedsLength(name.trim(), MAX_NAME_LENGTH)) {
    return `Keep the name to ${MAX_NAME_LENGTH} characters or fewer.`;
  }
  if (toNameKey(name) === '') {
    return 'Give this activity a name.';
  }
  return findActivityByName(otherActivities, name) ? 'Name already used' : null;
}

export function listUnusedStarters(activities: readonly Activity[]): ActivityValues[] {
  const usedKeys = new Set(activities.map(activity => toNameKey(activity.name)));
  return STARTERS.filter(starter => !usedKeys.has(toNameKey(starter.name)));
}
