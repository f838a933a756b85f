import type { SimulatedCollar } from '../../src/simulator/simulatedCollar';
import { historyCleared } from '../../src/store/events';
import {
  selectActiveCollar,
  selectActiveFence,
} from '../../src/store/selectors';
import { fenceActivated, fenceDeleted } from '../../src/store/slices/fences';
import type { Act, OwnerAct } from './episode';
import type { RunningApp } from './happenings';
import type { Random } from './random';
import { randomFence } from './randomFence';
import type { Stage } from './stage';
import { createTrainer } from './trainer';

const MOST_FENCES = 3;

/** An owner who does what the screens allow, at any moment. */
export function createOwner(stage: Stage): Record<OwnerAct, Act> {
  const { time, phone, happenings, home, collars, faults } = stage;

  /** A frozen app gets the tap when it thaws; a dead or unopened one has no screen to tap. */
  function inApp(use: (app: RunningApp) => void) {
    const { app } = stage;
    if (app?.store.getState().device.storage.is === 'open') {
      app.process.deliver(() => use(app));
    }
  }

  const act =
    (use: (app: RunningApp, random: Random) => void): Act =>
    (_, random) =>
      inApp(app => use(app, random));

  async function pair({ services }: RunningApp, collar: SimulatedCollar) {
    collars.forEach(each => each.pressButton());
    const identity = await services.pairing.inspect(collar.bleId);
    if (typeof identity !== 'string') {
      services.pairing.save(collar.bleId, identity, collar.name);
    }
  }

  function switchCollar(app: RunningApp, random: Random) {
    const collar = random.pick(collars);
    const { collars: paired } = app.store.getState();
    const record = paired.find(({ bleId }) => bleId === collar.bleId);
    if (record) {
      app.services.ownerData.switchCollar(record.id);
    } else {
      void pair(app, collar);
    }
  }

  function switchFence({ store, services }: RunningApp, random: Random) {
    if (store.getState().fences.length < MOST_FENCES) {
      services.ownerData.saveFence(randomFence(home, random));
    }
    store.dispatch(fenceActivated(random.pick(store.getState().fences).id));
  }

  function setUp(app: RunningApp, random: Random) {
    if (!selectActiveCollar(app.store.getState())) {
      switchCollar(app, random);
    }
    if (!selectActiveFence(app.store.getState())) {
      switchFence(app, random);
    }
  }

  async function deleteAll({ store, services }: RunningApp) {
    const { fences, collars: paired } = store.getState();
    if (await services.ownerData.deleteAll()) {
      const ids = [...fences, ...paired].map(({ id }) => id);
      happenings.emit('erased', ids);
    }
  }

  return {
    ...createTrainer(stage, inApp),
    arm: act(({ services }) => {
      if (services.monitoring.arm() === null) {
        happenings.emit('armed');
      }
    }),
    disarm: act(({ services }) => {
      happenings.emit('disarming');
      services.monitoring.disarm();
    }),
    stop: act(({ services }) => {
      happenings.emit('stopping');
      services.monitoring.stop();
    }),
    answerNotification: act((_, random) => {
      if (phone.tray.get('alarm')?.hasAlarmActions) {
        const action = random.pick(['stop', 'disarm'] as const);
        happenings.emit(action === 'stop' ? 'stopping' : 'disarming');
        phone.events.emit('action', action);
      }
    }),
    editFence: act(({ store, services }, random) => {
      const id = selectActiveFence(store.getState())?.id;
      services.ownerData.saveFence(randomFence(home, random), id);
    }),
    renameFence: act(({ store, services }, random) => {
      const fence = selectActiveFence(store.getState());
      if (fence) {
        const name = `Yard ${random.whole(1, 99)}`;
        services.ownerData.saveFence({ ...fence, name }, fence.id);
      }
    }),
    switchFence: act(switchFence),
    deleteFence: act(({ store }, random) => {
      const ids = store.getState().fences.map(({ id }) => id);
      store.dispatch(fenceDeleted(random.pick(ids)));
    }),
    switchCollar: act(switchCollar),
    forgetCollar: act(({ store, services }, random) => {
      const { collars: paired } = store.getState();
      if (paired.length > 0) {
        services.ownerData.forgetCollar(random.pick(paired).id);
      }
    }),
    clearHistory: act(({ store }) => store.dispatch(historyCleared())),
    exportHistory: act(({ services }) => {
      void services.ownerData.exportHistory();
    }),
    deleteAll: act(app => void deleteAll(app)),
    leaveApp(forMs) {
      inApp(() => happenings.emit('leftApp'));
      phone.setForeground(false);
      time.after(forMs, () => {
        if (!faults.isOn('stalledTimers')) {
          phone.setForeground(true);
        }
      });
    },
    /** Charges the collars, tries unread storage again, and replaces what was deleted. */
    putRight(_, random) {
      const { app } = stage;
      if (random.chance(0.02)) {
        collars.forEach(collar => collar.setBattery(100));
      }
      if (app && app.store.getState().device.storage.is !== 'open') {
        app.process.deliver(() => void app.services.persistence.open());
      }
      inApp(opened => setUp(opened, random));
    },
  };
}
