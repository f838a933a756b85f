import type { CollarLink } from '../collar/collarLink';
import type { LinkEvent } from '../collar/inbox';
import { isConnected } from '../domain/monitor/state';
import { selectActiveCollar, selectCanUseRadio } from '../store/selectors';
import { activeCollarReported } from '../store/slices/collars';
import { fixReceived } from '../store/slices/fixes';
import { observe } from '../store/store';
import type { ServiceContext } from './context';
import type { Monitoring } from './monitoring';

/** Points the link at the active collar, and passes what it says to the monitor and the store. */
export function startConnection(
  { store, clock, timeline }: ServiceContext,
  link: CollarLink,
  monitoring: Monitoring,
) {
  let hadCollar = false;

  function record(event: LinkEvent) {
    const collar = selectActiveCollar(store.getState());
    if (!collar) {
      return;
    }
    if (event.type === 'fix') {
      const { lat, lon, accuracyM, speedMps, measuredAt } = event.fix;
      const receivedAt = clock.wallMs() - (timeline.now() - measuredAt);
      const collarId = collar.id;
      store.dispatch(
        fixReceived({ collarId, lat, lon, accuracyM, speedMps, receivedAt }),
      );
    } else if (event.type === 'battery') {
      store.dispatch(activeCollarReported({ batteryPct: event.pct }));
    } else if (event.type === 'link') {
      const wasJustSeen = isConnected(event.state) || isConnected(collar.state);
      const lastSeenAt = wasJustSeen ? clock.wallMs() : collar.lastSeenAt;
      store.dispatch(activeCollarReported({ state: event.state, lastSeenAt }));
    }
  }

  link.onEvent(event => {
    monitoring.handle(event);
    record(event);
  });
  observe(
    store,
    state => state.device.isForeground,
    isForeground => link.setForeground(isForeground),
  );
  observe(
    store,
    state => selectActiveCollar(state)?.bleId ?? null,
    bleId => {
      monitoring.handle({ type: 'collarChanged', hadOne: hadCollar });
      hadCollar = bleId !== null;
      link.setCollar(bleId);
    },
  );
  observe(store, selectCanUseRadio, isOn => link.setRadioOn(isOn));
}
