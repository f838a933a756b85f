import { createAction } from '@reduxjs/toolkit';
import type { Collar } from '../domain/records';

// Events that more than one slice answers.

export const collarPaired = createAction<Collar>('collarPaired');
export const collarSwitched = createAction<string>('collarSwitched');
export const collarForgotten = createAction<string>('collarForgotten');
export const historyCleared = createAction('historyCleared');
export const allDataDeleted = createAction('allDataDeleted');
