import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ActivityLog } from '../../domain/activities/activityLog';
import { removeRecords, upsertRecord } from '../recordList';
import { deleteActivity } from './activities';

export const activityLogsSlice = createSlice({
  name: 'activityLogs',
  initialState: [] as ActivityLog[],
  reducers: {
    saveLog: (state, { payload }: PayloadAction<ActivityLog>) => upsertRecord(state, payload),
    deleteLog: (state, { payload: id }: PayloadAction<string>) =>
      removeRecords(state, log => log.id === id),
  },
  extraReducers: builder =>
    builder.addCase(deleteActivity, (state, { payload: activityId }) =>
      removeRecords(state, log => log.activityId === activityId),
    ),
});

export const { saveLog, deleteLog } = activityLogsSlice.actions;
