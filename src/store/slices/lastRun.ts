import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LastRun } from '../../domain/records';

const initialState: LastRun = {
  armed: false,
  interrupted: false,
  alarmLastRanAt: null,
  hasSeenRangeCaution: false,
};

const slice = createSlice({
  name: 'lastRun',
  initialState,
  reducers: {
    runNoted(lastRun, { payload }: PayloadAction<Partial<LastRun>>) {
      Object.assign(lastRun, payload);
    },
  },
});

export const { runNoted } = slice.actions;
export const lastRunReducer = slice.reducer;
