import { type Action, combineSlices, createAction } from '@reduxjs/toolkit';
import { activitiesSlice } from './slices/activities';
import { activityLogsSlice } from './slices/activityLogs';
import { diaryEntriesSlice } from './slices/diaryEntries';
import { draftsSlice } from './slices/drafts';
import { favouritesSlice } from './slices/favourites';
import { settingsSlice } from './slices/settings';
import { skippedRecordsSlice } from './slices/skippedRecords';
import { testResultsSlice } from './slices/testResults';

const slicesReducer = combineSlices(
  settingsSlice,
  diaryEntriesSlice,
  testResultsSlice,
  activitiesSlice,
  activityLogsSlice,
  favouritesSlice,
  draftsSlice,
  skippedRecordsSlice,
);

export type RootState = ReturnType<typeof slicesReducer>;

export const INITIAL_STATE: RootState = slicesReducer(undefined, { type: 'root/init' });

/** Replaces every slice, for a rollback or a reset. */
export const replaceState = createAction<RootState>('root/replaceState');

export function rootReducer(state: RootState | undefined, action: Action): RootState {
  return replaceState.match(action) ? action.payload : slicesReducer(state, action);
}
