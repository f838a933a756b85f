import { createCollarLink } from './collar/collarLink';
import { createTimeline } from './collar/timeline';
import type { Parts } from './ports/parts';
import { createAccess } from './services/access';
import { createAlarmRecorder } from './services/alarmRecorder';
import { createCommands } from './services/commands';
import { startConnection } from './services/connection';
import { createMonitoring } from './services/monitoring';
import { createOwnerData } from './services/ownerData';
import { createOwnerNotices } from './services/ownerNotices';
import { createPairing } from './services/pairing';
import { createPersistence } from './services/persistence';
import type { ScreenServices } from './services/screenServices';
import { createSender } from './services/sender';
import { createTrainControl } from './services/trainControl';
import { startVigil } from './services/vigil';
import { createWhereabouts } from './services/whereabouts';
import { createStore } from './store/store';

export type FenceApp = ReturnType<typeof createApp>;

/** Builds the store and services from parts. They start once the stored data has been read. */
export function createApp(parts: Parts) {
  const store = createStore();
  const timeline = createTimeline(parts.clock);
  const context = { ...parts, store, timeline };

  const { link, writeFrame } = createCollarLink(parts.radio, timeline);
  const sender = createSender(context, writeFrame);
  const recorder = createAlarmRecorder(context);
  const monitoring = createMonitoring(
    context,
    sender,
    recorder,
    createOwnerNotices(context),
  );
  const commands = createCommands(context, sender);
  const access = createAccess(context);
  const whereabouts = createWhereabouts(context);
  const persistence = createPersistence(context, () => {
    recorder.closeThoseLeftOpen();
    startVigil(context);
    monitoring.start();
    access.start();
    whereabouts.start();
    startConnection(context, link, monitoring);
    parts.notifier.onAction(action => monitoring[action]());
  });

  const services: ScreenServices = {
    monitoring,
    train: createTrainControl(context, commands),
    pairing: createPairing(context),
    ownerData: createOwnerData(context, monitoring, persistence),
    access,
    whereabouts,
    persistence,
    timeline,
    clock: parts.clock,
    geocoder: parts.geocoder,
    maps: parts.maps,
  };
  return { store, services, commands, opening: persistence.open() };
}
