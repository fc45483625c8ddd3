import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { summariseActivities } from '../domain/activities/helpfulness';
import { groupEntriesByDay } from '../domain/diary/trends';
import { sortNewestFirst } from '../domain/time';
import type { RootState } from './rootReducer';

export const useAppSelector = useSelector.withTypes<RootState>();

const createAppSelector = createSelector.withTypes<RootState>();

export const selectEntriesNewestFirst = createAppSelector([state => state.diaryEntries], entries =>
  sortNewestFirst(entries, entry => entry.createdAt),
);

/** Each day's entries are ordered newest first. */
export const selectEntriesByDay = createAppSelector([selectEntriesNewestFirst], groupEntriesByDay);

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
