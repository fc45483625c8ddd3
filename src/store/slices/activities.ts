import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Activity, findActivityByName } from '../../domain/activities/activity';
import { removeRecords, upsertRecord } from '../recordList';

export const activitiesSlice = createSlice({
  name: 'activities',
  initialState: [] as Activity[],
  reducers: {
    saveActivity: (state, { payload }: PayloadAction<Activity>) => upsertRecord(state, payload),
    // Ignores a name that is already in use, so a double tap adds the starter once.
    addStarter: (state, { payload }: PayloadAction<Activity>) =>
      findActivityByName(state, payload.name) ? state : upsertRecord(state, payload),
    deleteActivity: (state, { payload: id }: PayloadAction<string>) =>
      removeRecords(state, activity => activity.id === id),
  },
});

export const { saveActivity, addStarter, deleteActivity } = activitiesSlice.actions;
