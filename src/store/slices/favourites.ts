import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Favourite, isSameTarget } from '../../domain/favourite';
import { hasRecord, removeRecords, upsertRecord } from '../recordList';

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState: [] as Favourite[],
  reducers: {
    // The reducer chooses between add and remove, so queued toggles cannot create a duplicate.
    toggleFavourite: (state, { payload }: PayloadAction<Favourite>) => {
      const isMatch = (favourite: Favourite): boolean => isSameTarget(favourite, payload);
      return hasRecord(state, isMatch)
        ? removeRecords(state, isMatch)
        : upsertRecord(state, payload);
    },
  },
});

export const { toggleFavourite } = favouritesSlice.actions;
