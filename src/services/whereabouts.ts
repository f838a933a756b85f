import { settledInChina } from '../domain/geo/china';
import { distanceM, type LatLon } from '../domain/geo/sphere';
import type { Cancel } from '../ports/clock';
import { selectLastFix } from '../store/selectors';
import { deviceReported } from '../store/slices/device';
import { observe } from '../store/store';
import type { ServiceContext } from './context';

/** The border test walks a thousand edges, so it waits for a real move. */
const RECHECK_AFTER_M = 100;

export type Whereabouts = ReturnType<typeof createWhereabouts>;

/** Follows the owner while a map shows them, and notes whether the dog, else the owner, is in mainland China. */
export function createWhereabouts({ store, locator }: ServiceContext) {
  let mapsShown = 0;
  let stopWatching: Cancel | null = null;
  let checkedAt: LatLon | null = null;

  function followOwner() {
    const { settings, device } = store.getState();
    const mayShow = settings.showOwner && device.location === 'granted';
    const isWanted = mayShow && device.isForeground && mapsShown > 0;
    if (isWanted) {
      stopWatching ??= locator.watch(owner =>
        store.dispatch(deviceReported({ owner })),
      );
    } else {
      stopWatching?.();
      stopWatching = null;
    }
    if (!mayShow && device.owner) {
      store.dispatch(deviceReported({ owner: null }));
    }
  }

  function noteRegion(place: LatLon | null) {
    if (
      place &&
      (!checkedAt || distanceM(checkedAt, place) > RECHECK_AFTER_M)
    ) {
      checkedAt = place;
      const isInChina = settledInChina(
        store.getState().device.isInChina,
        place,
      );
      store.dispatch(deviceReported({ isInChina }));
    }
  }

  return {
    start() {
      observe(store, state => state.settings, followOwner);
      observe(store, state => state.device, followOwner);
      observe(
        store,
        state => selectLastFix(state) ?? state.device.owner,
        noteRegion,
      );
    },
    /** Call while a map is on screen. */
    showOwner(): Cancel {
      mapsShown++;
      followOwner();
      return () => {
        mapsShown--;
        followOwner();
      };
    },
  };
}
