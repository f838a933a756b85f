import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LatLon } from '../../domain/geo/sphere';
import type { PermissionAnswer } from '../../ports/device';
import type { RadioState } from '../../ports/radio';

export type StorageStatus =
  | { is: 'reading' | 'slow' | 'open' }
  | { is: 'unreadable'; parts: string[]; isFromNewerApp: boolean };

/** What the app has learned about the phone since it started. None of it is stored. */
interface DeviceState {
  radio: RadioState;
  bluetooth: PermissionAnswer | null;
  location: PermissionAnswer | null;
  isForeground: boolean;
  canNotify: boolean;
  canRunInBackground: boolean;
  storage: StorageStatus;
  hasUnsavedChanges: boolean;
  owner: LatLon | null;
  /** Null until the dog or the owner has been placed. */
  isInChina: boolean | null;
}

const initialState: DeviceState = {
  radio: 'unknown',
  bluetooth: null,
  location: null,
  isForeground: true,
  canNotify: true,
  canRunInBackground: true,
  storage: { is: 'reading' },
  hasUnsavedChanges: false,
  owner: null,
  isInChina: null,
};

const slice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceReported(device, { payload }: PayloadAction<Partial<DeviceState>>) {
      Object.assign(device, payload);
    },
  },
});

export const { deviceReported } = slice.actions;
export const deviceReducer = slice.reducer;
