import { findById } from '../collections';
import { MISSING_MOOD_MESSAGE, type Mood, MOOD_LABELS } from '../mood';
import { exceedsLength, getFirstNonEmptyLine, truncateText } from '../text';
import { type DayKey, moveTimestamp, toClockTime, toTimestamp } from '../time';
import { type DiaryEntry, type Draft, MAX_ENTRY_LENGTH } from './entry';

export type EntryValues = Pick<Draft, 'createdAt' | 'mood' | 'tags' | 'text' | 'quoteId'>;

export interface EntryForm {
  id: string;
  /** The stored entry under edit, or undefined for a new entry. */
  original: DiaryEntry | undefined;
  /** The values that count as unchanged. */
  baseline: EntryValues;
  values: EntryValues;
}

/** Values that the screen which starts a new entry can supply. */
export interface EntryPresets {
  mood?: Mood;
  day?: DayKey;
  thoughtId?: string;
}

interface EntryErrors {
  mood: string | null;
  createdAt: string | null;
}

const MAX_PREVIEW_LENGTH = 60;
const BLANK_VALUES = { mood: null, tags: [], text: '', quoteId: null };

export function createNewForm(id: string, presets: EntryPresets, now: Date): EntryForm {
  const timestamp = toTimestamp(now);
  const baseline = {
    ...BLANK_VALUES,
    createdAt: presets.day ? moveTimestamp(timestamp, presets.day, toClockTime(now)) : timestamp,
    quoteId: presets.thoughtId ?? null,
  };
  // A preset mood is user input, so it counts as a change and is stored as a draft.
  return { id, original: undefined, baseline, values: { ...baseline, mood: presets.mood ?? null } };
}

export function createEditForm(entry: DiaryEntry, draft: Draft | undefined): EntryForm {
  return { id: entry.id, original: entry, baseline: entry, values: draft ?? entry };
}

/** Resumes the draft of a new entry. `presets` fill only the fields that the draft left empty. */
export function createDraftForm(draft: Draft, presets: EntryPresets): EntryForm {
  return {
    id: draft.id,
    original: undefined,
    baseline: { ...BLANK_VALUES, createdAt: draft.initialCreatedAt },
    values: {
      ...draft,
      mood: draft.mood ?? presets.mood ?? null,
      quoteId: draft.quoteId ?? presets.thoughtId ?? null,
    },
  };
}

export function findNewEntryDraft(
  drafts: readonly Draft[],
  entries: readonly DiaryEntry[],
): Draft | undefined {
  return drafts.find(draft => !findById(entries, draft.id));
}

export function hasTextOrTags(draft: Draft): boolean {
  return draft.text.trim() !== '' || draft.tags.length > 0;
}

export function formatDraftPreview({ text, mood, tags }: Draft): string {
  const choices = mood ? [MOOD_LABELS[mood], ...tags] : tags;
  const preview = getFirstNonEmptyLine(text) || choices.join(', ') || 'Not saved yet';
  return truncateText(preview, MAX_PREVIEW_LENGTH);
}

export function isFormDirty({ baseline, values }: EntryForm): boolean {
  return (
    values.mood !== baseline.mood ||
    values.text !== baseline.text ||
    values.createdAt !== baseline.createdAt ||
    values.quoteId !== baseline.quoteId ||
    values.tags.length !== baseline.tags.length ||
    values.tags.some(tag => !baseline.tags.includes(tag))
  );
}

export function validateEntryForm({ baseline, values }: EntryForm, now: Date): EntryErrors {
  // An unchanged time can be ahead of `now` after the device clock moves back; that is allowed.
  const isMovedToFuture =
    values.createdAt !== baseline.createdAt && Date.parse(values.createdAt) > now.getTime();
  return {
    mood: values.mood === null ? MISSING_MOOD_MESSAGE : null,
    createdAt: isMovedToFuture ? 'That time is in the future. Choose now or earlier.' : null,
  };
}

function toRecordFields({ id, values }: EntryForm, now: Date): Omit<Draft, 'initialCreatedAt'> {
  const { createdAt, mood, tags, text, quoteId } = values;
  return { id, createdAt, updatedAt: toTimestamp(now), mood, tags, text, quoteId };
}

export function toDraft(form: EntryForm, now: Date): Draft {
  return { ...toRecordFields(form, now), initialCreatedAt: form.baseline.createdAt };
}

/** Returns null when the form is invalid. */
export function toEntry(form: EntryForm, now: Date): DiaryEntry | null {
  const { mood, text } = form.values;
  const hasTimeError = validateEntryForm(form, now).createdAt !== null;
  if (mood === null || hasTimeError || exceedsLength(text, MAX_ENTRY_LENGTH)) {
    return null;
  }
  return { ...toRecordFields(form, now), mood };
}
