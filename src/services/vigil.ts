import { createSlot } from '../collar/timeline';
import { INTERRUPTED, WATCH_TEXT } from '../domain/wording';
import type { Notice } from '../ports/notifier';
import { selectActiveCollar, selectActiveFence } from '../store/selectors';
import { deviceReported } from '../store/slices/device';
import { runNoted } from '../store/slices/lastRun';
import { observe, type RootState } from '../store/store';
import type { ServiceContext } from './context';

const POSTPONE_EVERY_MS = 20_000;
const POSTPONE_BY_MS = 60_000;

const MAY_HAVE_STOPPED: Notice = {
  id: 'stopped',
  title: 'Monitoring may have stopped',
  body: 'Open the app to check that your dog is still watched.',
  urgency: 'warning',
  hasAlarmActions: false,
};

const selectArmed = (state: RootState) => state.monitor.armed;

/** Only a collar that is awake keeps the app running, so only then does silence mean trouble. */
function selectStance(state: RootState) {
  if (!state.monitor.armed) {
    return state.lastRun.interrupted ? 'interrupted' : 'off';
  }
  return selectActiveCollar(state)?.state === 'awake' ? 'expecting' : 'resting';
}

const selectStandingTitle = (state: RootState) =>
  state.monitor.armed
    ? `${selectActiveCollar(state)?.nickname} in ${
        selectActiveFence(state)?.name
      }`
    : null;

/** Keeps an armed app alive, and sees that the owner hears of it if it dies anyway. */
export function startVigil(context: ServiceContext) {
  const { store, notifier, keepAlive, timeline } = context;
  const postponement = createSlot(timeline);

  function postponeWarning() {
    const showsAt = timeline.now() + POSTPONE_BY_MS;
    notifier.schedule(MAY_HAVE_STOPPED, POSTPONE_BY_MS);
    postponement.after(POSTPONE_EVERY_MS, () => {
      if (timeline.now() >= showsAt) {
        notifier.dismiss(MAY_HAVE_STOPPED.id);
      }
      postponeWarning();
    });
  }

  if (store.getState().lastRun.armed) {
    store.dispatch(runNoted({ interrupted: true }));
    notifier.dismiss(MAY_HAVE_STOPPED.id);
    notifier.show({ ...MAY_HAVE_STOPPED, ...INTERRUPTED });
  }

  // The last run's warning is left alone at first: if its arming was never saved, nothing else tells of it.
  let stance = selectStance(store.getState());
  observe(store, selectStance, next => {
    if (next !== stance) {
      stance = next;
      postponement.clear();
      notifier.dismiss(MAY_HAVE_STOPPED.id);
    }
    if (stance === 'expecting') {
      postponeWarning();
    }
  });

  observe(store, selectArmed, armed => {
    store.dispatch(runNoted(armed ? { armed, interrupted: false } : { armed }));
    if (!armed) {
      keepAlive.release();
    }
  });

  function holdProcess() {
    const state = store.getState();
    const title = selectStandingTitle(state);
    const report = (canRunInBackground: boolean) =>
      store.dispatch(deviceReported({ canRunInBackground }));
    if (title !== null) {
      keepAlive.hold(title, WATCH_TEXT[state.monitor.watch]).then(
        () => report(true),
        () => report(false),
      );
    }
  }

  // Permission comes after the first Arm, and Android shows the standing notice only once it has it.
  observe(
    store,
    state =>
      state.monitor.armed &&
      `${selectStandingTitle(state)} ${state.monitor.watch} ${
        state.device.canNotify
      }`,
    holdProcess,
  );
}
