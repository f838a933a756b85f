import type { DogAct, Fault, OwnerAct } from './episode';
import type { Check } from './oracle/checks';
import { UPTIME_WRAP_MS, type Stage } from './stage';
import { count, type Tally } from './tally';

export const EVENTS = [
  'episodes',
  'episodesOfDays',
  'fixesMeasured',
  'fixesHeard',
  'alarms',
  'framesSent',
  'framesFelt',
  'automaticShocks',
  'manualShocks',
  'connections',
  'launches',
  'uptimeWraps',
] as const;

export type Counts = ReturnType<typeof createCounts>;

export const createCounts = () => ({
  events: {} as Tally<(typeof EVENTS)[number]>,
  faults: {} as Tally<Fault>,
  acts: {} as Tally<OwnerAct | DogAct>,
  checks: {} as Tally<Check>,
});

export function countEvents(stage: Stage, { events }: Counts) {
  const { happenings, phone, collars } = stage;
  const laps = () =>
    collars.map(collar => Math.floor(collar.uptimeMs() / UPTIME_WRAP_MS));
  let lastLaps = laps();

  phone.events.on(
    'notified',
    ({ id }) => id === 'alarm' && count(events, 'alarms'),
  );
  happenings
    .on(
      'measured',
      ({ position }) => position && count(events, 'fixesMeasured'),
    )
    .on('heard', ({ position }) => position && count(events, 'fixesHeard'))
    .on('linked', isLinked => isLinked && count(events, 'connections'))
    .on('launched', () => count(events, 'launches'))
    .on('sent', () => count(events, 'framesSent'))
    .on('felt', ({ pulse }) => {
      count(events, 'framesFelt');
      if (pulse.shock !== null) {
        count(events, pulse.sound ? 'automaticShocks' : 'manualShocks');
      }
    })
    .on('inspection', () => {
      const now = laps();
      const wraps = now.filter((lap, i) => lap > (lastLaps[i] ?? lap));
      count(events, 'uptimeWraps', wraps.length);
      lastLaps = now;
    });
}
