import * as v from 'valibot';
import { activitySchema } from '../../domain/activities/activity';
import { activityLogSchema } from '../../domain/activities/activityLog';
import { diaryEntrySchema, draftSchema } from '../../domain/diary/entry';
import { favouriteSchema } from '../../domain/favourite';
import { testResultSchema } from '../../domain/selfTest';
import { type Settings, settingsSchema } from '../../domain/settings';
import {
  createSkippedRecord,
  type SkippedRecord,
  skippedRecordSchema,
} from '../../domain/skippedRecord';
import { INITIAL_STATE, type RootState } from '../rootReducer';
import type { LoadedData } from './pagedStorage';

interface ValidatedData {
  state: RootState;
  /** The records that this validation moved to `state.skippedRecords`. */
  newlySkipped: SkippedRecord[];
}

function toArray(slice: unknown = []): unknown[] {
  return Array.isArray(slice) ? slice : [slice];
}

/** Valid records keep their identity, so PagedStorage does not rewrite their pages. */
export function validateData({ slices, corruptValues }: LoadedData): ValidatedData {
  const newlySkipped = [...corruptValues];

  function validateList<T extends { id: string }>(name: string, schema: v.GenericSchema<T>): T[] {
    const recordsById = new Map<string, T>();
    for (const record of toArray(slices[name])) {
      if (v.is(schema, record) && !recordsById.has(record.id)) {
        recordsById.set(record.id, record);
      } else {
        newlySkipped.push(createSkippedRecord(name, record));
      }
    }
    return [...recordsById.values()];
  }

  function validateSettings(): Settings {
    const stored = slices.settings ?? {};
    const settings = v.parse(settingsSchema, stored);
    const parsedValues: Record<string, unknown> = settings;
    if (Object.entries(stored).some(([key, value]) => parsedValues[key] !== value)) {
      newlySkipped.push(createSkippedRecord('settings', stored));
    }
    return settings;
  }

  const validSlices: Omit<RootState, 'skippedRecords'> = {
    settings: validateSettings(),
    diaryEntries: validateList('diaryEntries', diaryEntrySchema),
    testResults: validateList('testResults', testResultSchema),
    activities: validateList('activities', activitySchema),
    activityLogs: validateList('activityLogs', activityLogSchema),
    favourites: validateList('favourites', favouriteSchema),
    drafts: validateList('drafts', draftSchema),
  };

  const unknownNames = Object.keys(slices).filter(name => !Object.hasOwn(INITIAL_STATE, name));
  for (const record of unknownNames.flatMap(name => toArray(slices[name]))) {
    newlySkipped.push(createSkippedRecord('unknown', record));
  }

  const previouslySkipped = toArray(slices.skippedRecords).map(record =>
    v.is(skippedRecordSchema, record) ? record : createSkippedRecord('unknown', record),
  );
  const skippedRecords = [...previouslySkipped, ...newlySkipped];
  return { state: { ...validSlices, skippedRecords }, newlySkipped };
}
