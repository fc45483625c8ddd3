import * as v from 'valibot';
import { idSchema } from '../id';
import { type Mood, moodSchema } from '../mood';
import { exceedsLength } from '../text';
import { type Timestamp, timestampSchema } from '../time';
import { MAX_NOTE_LENGTH } from './activity';

const MAX_DURATION_MINUTES = 600;
export const INVALID_DURATION_MESSAGE = `Use a whole number of minutes from 0 to ${MAX_DURATION_MINUTES}.`;

// Digit zero in the Arabic, Persian, Devanagari, Bengali, Thai and Burmese numeric keypads.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

const durationSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAX_DURATION_MINUTES),
);

export const activityLogSchema = v.object({
  id: idSchema,
  activityId: idSchema,
  doneAt: timestampSchema,
  moodBefore: moodSchema,
  moodAfter: moodSchema,
  durationMin: v.nullable(durationSchema),
  note: v.string(),
});
export type ActivityLog = v.InferOutput<typeof activityLogSchema>;

export interface LogValues {
  activityId: string;
  moodBefore: Mood | null;
  moodAfter: Mood | null;
  durationText: string;
  note: string;
}

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

const durationTextSchema = v.pipe(
  v.string(),
  v.normalize('NFKC'),
  v.trim(),
  v.transform(text => Array.from(text, toAsciiDigit).join('')),
  v.regex(/^\d*$/),
  v.transform(digits => (digits === '' ? null : Number(digits))),
  v.nullable(durationSchema),
);

export function isValidDuration(durationText: string): boolean {
  return v.safeParse(durationTextSchema, durationText).success;
}

export function toLogValues(activityId: string, log: ActivityLog | undefined): LogValues {
  return {
    activityId,
    moodBefore: log?.moodBefore ?? null,
    moodAfter: log?.moodAfter ?? null,
    durationText: log?.durationMin?.toString() ?? '',
    note: log?.note ?? '',
  };
}

/** Returns null when `values` are invalid. */
export function toLog(id: string, doneAt: Timestamp, values: LogValues): ActivityLog | null {
  const { activityId, moodBefore, moodAfter, note } = values;
  const duration = v.safeParse(durationTextSchema, values.durationText);
  if (!moodBefore || !moodAfter || !duration.success || exceedsLength(note, MAX_NOTE_LENGTH)) {
    return null;
  }
  return { id, activityId, doneAt, moodBefore, moodAfter, durationMin: duration.output, note };
}
