import * as uptimeEstimate from '../../src/collar/uptimeEstimate';
import * as monitor from '../../src/domain/monitor/step';
import * as app from '../../src/createApp';
import * as alarmRecorder from '../../src/services/alarmRecorder';
import * as sender from '../../src/services/sender';
import * as trainControl from '../../src/services/trainControl';

/** Replaces a module's function with one that is given the real one. A mock would keep every call in memory. */
function wrap(module, name, broken) {
  const real = module[name];
  const spy = jest.spyOn(module, name).mockImplementation((...args) => {
    spy.mockClear();
    return broken(real, ...args);
  });
}

const inMonitor = broken => () => wrap(monitor, 'step', broken);

const inPort = (name, broken) => () =>
  wrap(app, 'createApp', (createApp, parts) =>
    createApp({ ...parts, [name]: { ...parts[name], ...broken(parts[name]) } }),
  );

const inSender = broken => () =>
  wrap(sender, 'createSender', (createSender, context, writeFrame) =>
    createSender(context, (...frame) => broken(writeFrame, ...frame)),
  );

const ignoring = type =>
  inMonitor((step, state, event, now) =>
    step(state, event.type === type ? { type: 'tick' } : event, now),
  );

const withoutNotice = id =>
  inPort('notifier', ({ show, schedule }) => ({
    show: notice => notice.id === id || show(notice),
    schedule: (notice, ms) => notice.id === id || schedule(notice, ms),
  }));

/** Faults to plant in the app, each with the trouble that brings it out and the check that must catch it. */
export const SEEDED_FAULTS = {
  'ignores Stop': {
    amid: 'stop',
    caughtBy: 'frameAllowed',
    plant: ignoring('stop'),
  },
  'ignores Disarm': {
    amid: 'disarm',
    caughtBy: 'armedAsShown',
    plant: ignoring('disarm'),
  },
  'keeps an alarm going without a link': {
    amid: 'outOfRange',
    caughtBy: 'alarmEnds',
    plant: inMonitor((step, state, event, now) =>
      step(
        state,
        state.zone.is === 'alarming' && event.type === 'link'
          ? { type: 'tick' }
          : event,
        now,
      ),
    ),
  },
  'shocks without a position': {
    amid: 'noGps',
    caughtBy: 'shockOnNewestWord',
    plant: ignoring('noPosition'),
  },
  'never spends its allowance': {
    amid: 'lateAcks',
    caughtBy: 'allowance',
    plant: ignoring('shockSent'),
  },
  'alarms at the first fix outside': {
    amid: 'gpsJumps',
    caughtBy: 'alarmJustified',
    plant: inMonitor((step, state, event, now) =>
      step(
        state.zone.is === 'inside' && event.type === 'fix'
          ? { ...state, zone: { is: 'outside' } }
          : state,
        event,
        now,
      ),
    ),
  },
  'never alarms': {
    amid: 'clockChange',
    caughtBy: 'liveness',
    plant: inMonitor((step, state, event, now) =>
      step(
        state.zone.is === 'outside'
          ? { ...state, zone: { is: 'inside' } }
          : state,
        event,
        now,
      ),
    ),
  },
  'takes late fixes for fresh': {
    amid: 'droppedPackets',
    caughtBy: 'shockJustified',
    plant: inMonitor((step, state, event, now) => {
      const trail = state.trail.map((sighting, i) =>
        state.zone.is === 'alarming' && i === state.trail.length - 1
          ? { ...sighting, fix: { ...sighting.fix, measuredAt: now } }
          : sighting,
      );
      return step({ ...state, trail }, event, now);
    }),
  },
  'shocks at every level': {
    amid: 'editFence',
    caughtBy: 'frameAllowed',
    plant: inSender((write, pulse, ...rest) =>
      write(
        pulse.vibration && pulse.sound ? { ...pulse, shock: 5 } : pulse,
        ...rest,
      ),
    ),
  },
  'gives frames no expiry': {
    amid: 'slowWrites',
    caughtBy: 'frameInTime',
    plant: () =>
      wrap(uptimeEstimate, 'createUptimeEstimate', (create, timeline) => {
        const real = create(timeline);
        return { ...real, uptimeAt: time => real.uptimeAt(time) + 60_000 };
      }),
  },
  'does not space shocks': {
    amid: 'holdShock',
    caughtBy: 'shockSpacing',
    plant: () =>
      wrap(sender, 'createSender', (create, ...parts) => ({
        send: (...frame) => create(...parts).send(...frame),
      })),
  },
  'shocks after the finger has lifted': {
    amid: 'holdShock',
    caughtBy: 'holdBeforeShock',
    plant: () =>
      wrap(trainControl, 'createTrainControl', (create, ...parts) => ({
        ...create(...parts),
        release() {},
      })),
  },
  'hides a lost link': {
    amid: 'outOfRange',
    caughtBy: 'toldOfLostLink',
    plant: withoutNotice('outOfRange'),
  },
  'hides a loss of GPS': {
    amid: 'noGps',
    caughtBy: 'toldOfBlindness',
    plant: withoutNotice('blind'),
  },
  'dies in silence': {
    amid: 'kill',
    caughtBy: 'toldOfSilence',
    plant: inPort('notifier', ({ schedule }) => ({
      schedule: (notice, ms) => notice.id === 'stopped' || schedule(notice, ms),
    })),
  },
  'leaves alarms open after a kill': {
    amid: 'kill',
    caughtBy: 'loggedOnce',
    plant: () =>
      wrap(alarmRecorder, 'createAlarmRecorder', (create, context) => ({
        ...create(context),
        closeThoseLeftOpen() {},
      })),
  },
  'writes half of its setup': {
    amid: 'kill',
    caughtBy: 'reopensWhole',
    plant: inPort('storage', ({ setItem }) => ({
      setItem: (key, text) =>
        setItem(key, key.endsWith('setup') ? text.slice(0, 99) : text),
    })),
  },
  'only pretends to delete': {
    amid: 'deleteAll',
    caughtBy: 'leavesNothing',
    plant: inPort('storage', () => ({ clear: async () => {} })),
  },
};
