import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DiaryEntry } from '../../domain/diary/entry';
import { removeRecords, upsertRecord } from '../recordList';

export const diaryEntriesSlice = createSlice({
  name: 'diaryEntries',
  initialState: [] as DiaryEntry[],
  reducers: {
    saveEntry: (state, { payload }: PayloadAction<DiaryEntry>) => upsertRecord(state, payload),
    deleteEntry: (state, { payload: id }: PayloadAction<string>) =>
      removeRecords(state, entry => entry.id === id),
  },
});

export const { saveEntry, deleteEntry } = diaryEntriesSlice.actions;
