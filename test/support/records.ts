import { scoreAnswers } from '../../src/domain/selfTest';

let nextId = 1;

function createTestId() {
  return `id-${nextId++}`;
}

export function createEntry(overrides = {}) {
  const createdAt = overrides.createdAt ?? '2027-01-07T09:00:00.000+00:00';
  return {
    id: createTestId(),
    createdAt,
    updatedAt: createdAt,
    mood: 3,
    tags: [],
    text: 'An ordinary day',
    quoteId: null,
    ...overrides,
  };
}

/** Takes moods by day key, such as `{ '2027-01-04': [1, 1, 4] }`. */
export function createEntriesByDay(moodsByDay, offset = '+00:00') {
  return Object.entries(moodsByDay).flatMap(([day, moods]) =>
    moods.map((mood, index) => createEntry({ mood, createdAt: `${day}T0${index}:30:00${offset}` })),
  );
}

export function createActivity(name, overrides = {}) {
  return {
    id: createTestId(),
    name,
    category: 'physical',
    note: '',
    createdAt: '2027-01-01T09:00:00.000+00:00',
    archived: false,
    ...overrides,
  };
}

export function createLog(activity, moodBefore, moodAfter) {
  return {
    id: createTestId(),
    activityId: activity.id,
    doneAt: '2027-01-05T17:15:00.000+00:00',
    moodBefore,
    moodAfter,
    durationMin: null,
    note: '',
  };
}

/** Fills the questions in order, so item 9 is above 0 only for a score above 24. */
export function createAnswers(score) {
  return Array.from({ length: 9 }, (_, index) => Math.min(3, Math.max(0, score - 3 * index)));
}

export function createResult(score, day = '2026-12-01') {
  return scoreAnswers(createTestId(), createAnswers(score), new Date(`${day}T12:00:00`));
}
