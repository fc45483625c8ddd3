import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft } from '../../domain/diary/entry';
import { removeRecords, upsertRecord } from '../recordList';
import { deleteEntry, saveEntry } from './diaryEntries';

function removeDraft(state: Draft[], id: string): Draft[] {
  return removeRecords(state, draft => draft.id === id);
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: [] as Draft[],
  reducers: {
    saveDraft: (state, { payload }: PayloadAction<Draft>) => upsertRecord(state, payload),
    discardDraft: (state, { payload: id }: PayloadAction<string>) => removeDraft(state, id),
  },
  // One action changes both slices, so the entry and its draft change in the same commit.
  extraReducers: builder =>
    builder
      .addCase(saveEntry, (state, { payload: entry }) => removeDraft(state, entry.id))
      .addCase(deleteEntry, (state, { payload: id }) => removeDraft(state, id)),
});

export const { saveDraft, discardDraft } = draftsSlice.actions;
