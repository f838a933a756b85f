import {
  combineReducers,
  configureStore,
  createAction,
  Tuple,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { allDataDeleted } from './events';
import { collarsReducer } from './slices/collars';
import { deviceReducer } from './slices/device';
import { fencesReducer } from './slices/fences';
import { fixesReducer } from './slices/fixes';
import { intensitiesReducer } from './slices/intensities';
import { lastRunReducer } from './slices/lastRun';
import { alarmLog, commandLog } from './slices/logs';
import { monitorReducer } from './slices/monitor';
import { preferencesReducer } from './slices/preferences';
import { trainingReducer } from './slices/training';

const slices = combineReducers({
  settings: preferencesReducer,
  collars: collarsReducer,
  fences: fencesReducer,
  intensities: intensitiesReducer,
  fixes: fixesReducer,
  alarms: alarmLog.reducer,
  commands: commandLog.reducer,
  lastRun: lastRunReducer,
  monitor: monitorReducer,
  training: trainingReducer,
  device: deviceReducer,
});

export type RootState = ReturnType<typeof slices>;

export const storedDataOpened =
  createAction<Partial<RootState>>('storedDataOpened');

function rootReducer(state: RootState | undefined, action: UnknownAction) {
  if (storedDataOpened.match(action)) {
    return slices({ ...state, ...action.payload }, action);
  }
  return slices(
    allDataDeleted.match(action) ? { device: state?.device } : state,
    action,
  );
}

// No default middleware: nothing uses thunks, and its checks walk the whole history per action.
export const createStore = () =>
  configureStore({
    reducer: rootReducer,
    middleware: () => new Tuple(),
    devTools: false,
  });

export type AppStore = ReturnType<typeof createStore>;

/** Calls `listener` with the selected value now, and again whenever it changes. */
export function observe<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value) => void,
) {
  let value = select(store.getState());
  const unsubscribe = store.subscribe(() => {
    const next = select(store.getState());
    if (next !== value) {
      value = next;
      listener(next);
    }
  });
  listener(value);
  return unsubscribe;
}
