import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Preferences } from '../../domain/records';

const initialState: Preferences = {
  mapEngine: 'auto',
  units: 'ft',
  showOwner: true,
  onboardingDone: false,
};

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    preferencesChanged(
      settings,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) {
      Object.assign(settings, payload);
    },
  },
});

export const { preferencesChanged } = slice.actions;
export const preferencesReducer = slice.reducer;
