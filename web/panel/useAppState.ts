import { useSyncExternalStore } from 'react';
import type { RootState } from '../../src/store/store';
import type { Demo } from '../createDemo';

export const useAppState = <Value>(
  { app }: Demo,
  select: (state: RootState) => Value,
) =>
  useSyncExternalStore(
    listener => app.store.subscribe(listener),
    () => select(app.store.getState()),
  );
