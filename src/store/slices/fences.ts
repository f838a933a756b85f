import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Fence } from '../../domain/records';

const slice = createSlice({
  name: 'fences',
  initialState: [] as Fence[],
  reducers: {
    fenceSaved(fences, { payload }: PayloadAction<Fence>) {
      const index = fences.findIndex(fence => fence.id === payload.id);
      fences[index < 0 ? fences.length : index] = payload;
    },
    fenceActivated(fences, { payload }: PayloadAction<string>) {
      fences.forEach(fence => {
        fence.isActive = fence.id === payload;
      });
    },
    fenceDeleted: (fences, { payload }: PayloadAction<string>) =>
      fences.filter(fence => fence.id !== payload),
  },
});

export const { fenceSaved, fenceActivated, fenceDeleted } = slice.actions;
export const fencesReducer = slice.reducer;
