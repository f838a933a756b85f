import { format } from 'date-fns/format';
import { v4 as uuid } from 'uuid';
import type { FenceForm } from '../domain/fenceDraft';
import { historyCsv } from '../domain/history';
import { fenceSchema } from '../domain/records';
import { collarForgotten, collarSwitched } from '../store/events';
import {
  selectActiveCollar,
  selectActiveFence,
  selectHistory,
} from '../store/selectors';
import { fenceSaved } from '../store/slices/fences';
import type { ServiceContext } from './context';
import type { Monitoring } from './monitoring';
import type { Persistence } from './persistence';

export type OwnerData = ReturnType<typeof createOwnerData>;

/** Changes to the owner's records that take more than one step, in a safe order. */
export function createOwnerData(
  { store, clock, sharing }: ServiceContext,
  monitoring: Monitoring,
  persistence: Persistence,
) {
  const isActiveCollar = (id: string) =>
    selectActiveCollar(store.getState())?.id === id;

  function switchCollar(id: string) {
    if (!isActiveCollar(id)) {
      monitoring.disarm();
      store.dispatch(collarSwitched(id));
    }
  }

  return {
    /** A new fence becomes active when no other is. */
    saveFence(form: FenceForm, id: string = uuid()) {
      const state = store.getState();
      const old = state.fences.find(fence => fence.id === id);
      const now = clock.wallMs();
      const fence = fenceSchema.parse({
        ...form,
        id,
        isActive: old?.isActive ?? !selectActiveFence(state),
        createdAt: old?.createdAt ?? now,
        updatedAt: now,
      });
      store.dispatch(fenceSaved(fence));
    },

    switchCollar,

    forgetCollar(id: string) {
      if (isActiveCollar(id)) {
        const other = store.getState().collars.find(collar => collar.id !== id);
        switchCollar(other?.id ?? '');
      }
      store.dispatch(collarForgotten(id));
      void persistence.flush();
    },

    exportHistory() {
      const state = store.getState();
      return sharing.shareCsv(
        `dog-fence-history-${format(clock.wallMs(), 'yyyy-MM-dd')}.csv`,
        historyCsv(selectHistory(state), state.collars, state.fences),
      );
    },

    /** Answers whether everything is gone from the phone. */
    async deleteAll() {
      monitoring.disarm();
      const results = await Promise.all([
        persistence.eraseAll(),
        sharing.clearCache().then(
          () => true,
          () => false,
        ),
      ]);
      return results.every(Boolean);
    },
  };
}
