import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { FIXES_KEPT } from '../../domain/limits';
import type { PositionFix } from '../../domain/records';
import { collarForgotten } from '../events';

type FixesByCollar = Record<string, PositionFix[]>;

export const fixReceived = createAction<Omit<PositionFix, 'id'>>('fixReceived');

// A plain reducer: Immer would walk all 500 fixes once a second.
export function fixesReducer(
  fixes: FixesByCollar = {},
  action: UnknownAction,
): FixesByCollar {
  if (fixReceived.match(action)) {
    const { collarId } = action.payload;
    const kept = fixes[collarId]?.slice(1 - FIXES_KEPT) ?? [];
    kept.push({ id: (kept[kept.length - 1]?.id ?? 0) + 1, ...action.payload });
    return { ...fixes, [collarId]: kept };
  }
  if (collarForgotten.match(action)) {
    return Object.fromEntries(
      Object.entries(fixes).filter(([id]) => id !== action.payload),
    );
  }
  return fixes;
}
