import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { summariseActivities } from '../domain/activities/helpfulness';
import type { DiaryEntry } from '../domain/diary/entry';
import { createIncrementalSorter, sortNewestFirst } from '../domain/sorting';
import type { RootState } from './rootReducer';

export const useAppSelector = useSelector.withTypes<RootState>();

const createAppSelector = createSelector.withTypes<RootState>();

export const selectEntriesNewestFirst = createAppSelector(
  [state => state.diaryEntries],
  createIncrementalSorter<DiaryEntry>(entry => entry.createdAt),
);

export const selectResultsNewestFirst = createAppSelector([state => state.testResults], results =>
  sortNewestFirst(results, result => result.takenAt),
);

export const selectFavouritesNewestFirst = createAppSelector(
  [state => state.favourites],
  favourites => sortNewestFirst(favourites, favourite => favourite.savedAt),
);

export const selectLatestDraft = createAppSelector(
  [state => state.drafts],
  drafts => sortNewestFirst(drafts, draft => draft.updatedAt)[0],
);

export const selectActivitySummaries = createAppSelector(
  [state => state.activities, state => state.activityLogs],
  summariseActivities,
);
