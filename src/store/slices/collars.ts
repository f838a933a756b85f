import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Collar } from '../../domain/records';
import { collarForgotten, collarPaired, collarSwitched } from '../events';

type Report = Partial<Pick<Collar, 'state' | 'batteryPct' | 'lastSeenAt'>>;

const slice = createSlice({
  name: 'collars',
  initialState: [] as Collar[],
  reducers: {
    collarRenamed(
      collars,
      { payload }: PayloadAction<{ id: string; nickname: string }>,
    ) {
      Object.assign(collars.find(c => c.id === payload.id) ?? {}, payload);
    },
    activeCollarReported(collars, { payload }: PayloadAction<Report>) {
      Object.assign(collars.find(c => c.isActive) ?? {}, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(collarPaired, (collars, { payload }) => [...collars, payload])
      .addCase(collarSwitched, (collars, { payload }) =>
        collars.map(collar => ({
          ...collar,
          isActive: collar.id === payload,
          state: 'disconnected' as const,
        })),
      )
      .addCase(collarForgotten, (collars, { payload }) =>
        collars.filter(collar => collar.id !== payload),
      ),
});

export const { collarRenamed, activeCollarReported } = slice.actions;
export const collarsReducer = slice.reducer;
