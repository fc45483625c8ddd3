import { createSlice } from '@reduxjs/toolkit';
import type { SkippedRecord } from '../../domain/skippedRecord';

/** Filled by validation on load, so it has no actions of its own. */
export const skippedRecordsSlice = createSlice({
  name: 'skippedRecords',
  initialState: [] as SkippedRecord[],
  reducers: {},
});
