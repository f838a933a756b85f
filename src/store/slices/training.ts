import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CommandKind } from '../../domain/records';
import { collarSwitched, historyCleared } from '../events';

const RECENT_COUNT = 5;

export type CommandOutcome =
  | 'sent'
  | 'acknowledged'
  | 'noResponse'
  | 'writeFailed'
  | 'collarRefused';

export interface RecentCommand {
  id: string;
  kind: CommandKind;
  intensity: number | null;
  outcome: CommandOutcome;
}

/** A shock on its way to being confirmed: by a finger held down, or by a second, separate answer. */
export type Confirmation = 'holding' | 'askedWaiting' | 'askedReady';

interface TrainingState {
  selected: CommandKind;
  confirmation: Confirmation | null;
  isResting: boolean;
  /** Newest first. */
  recent: RecentCommand[];
}

const initialState: TrainingState = {
  selected: 'sound',
  confirmation: null,
  isResting: false,
  recent: [],
};

const slice = createSlice({
  name: 'training',
  initialState,
  reducers: {
    trainingChanged(
      training,
      { payload }: PayloadAction<Partial<Omit<TrainingState, 'recent'>>>,
    ) {
      Object.assign(training, payload);
    },
    commandSent(training, { payload }: PayloadAction<RecentCommand>) {
      training.isResting = true;
      training.recent = [payload, ...training.recent].slice(0, RECENT_COUNT);
    },
    commandSettled(
      { recent },
      { payload }: PayloadAction<Pick<RecentCommand, 'id' | 'outcome'>>,
    ) {
      Object.assign(recent.find(({ id }) => id === payload.id) ?? {}, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(collarSwitched, () => initialState)
      .addCase(historyCleared, training => ({ ...training, recent: [] })),
});

export const { trainingChanged, commandSent, commandSettled } = slice.actions;
export const trainingReducer = slice.reducer;
