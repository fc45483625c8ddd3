import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TestResult } from '../../domain/selfTest';
import { removeRecords, upsertRecord } from '../recordList';

export const testResultsSlice = createSlice({
  name: 'testResults',
  initialState: [] as TestResult[],
  reducers: {
    saveResult: (state, { payload }: PayloadAction<TestResult>) => upsertRecord(state, payload),
    deleteResult: (state, { payload: id }: PayloadAction<string>) =>
      removeRecords(state, result => result.id === id),
  },
});

export const { saveResult, deleteResult } = testResultsSlice.actions;
