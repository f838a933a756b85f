import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Intensities } from '../../domain/records';
import { collarSwitched } from '../events';

const initialState: Intensities = { vibration: 1, shock: 1 };

const slice = createSlice({
  name: 'intensities',
  initialState,
  reducers: {
    intensityChosen(
      intensities,
      { payload }: PayloadAction<Partial<Intensities>>,
    ) {
      Object.assign(intensities, payload);
    },
  },
  // What suits one dog may be far too much for another.
  extraReducers: builder => builder.addCase(collarSwitched, () => initialState),
});

export const { intensityChosen } = slice.actions;
export const intensitiesReducer = slice.reducer;
