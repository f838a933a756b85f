import type { Concern } from '../domain/monitor/status';
import { ALREADY_OUTSIDE } from '../domain/wording';
import type { Cancel } from '../ports/clock';
import { selectActiveCollar, selectActiveFence } from '../store/selectors';
import type { ServiceContext } from './context';

/** A concern that comes back within this time of clearing is flapping. */
const FLAP_MS = 60_000;
const FLAP_MUST_LAST_MS = 30_000;

const NO_ALARM_UNTIL = 'No alarm will start until the dog is back inside.';

const textOf = (concern: Concern, collar: string, fence: string) =>
  ({
    alarm: {
      title: `${collar} left ${fence}`,
      body: 'The alarm is running on the collar.',
    },
    timeout: {
      title: 'Alarm timed out',
      body: `${collar} is still outside. ${NO_ALARM_UNTIL}`,
    },
    startedOutside: ALREADY_OUTSIDE,
    reconnectedOutside: {
      title: `${collar} is outside the zone`,
      body: `The collar is back in range. ${NO_ALARM_UNTIL}`,
    },
    outOfRange: {
      title: 'Collar out of range',
      body: `${collar} is not being watched. Move closer and check that Bluetooth is on.`,
    },
    blind: {
      title: 'No usable GPS position',
      body: `The app cannot tell whether ${collar} is inside the zone.`,
    },
    batteryLow: {
      title: 'Collar battery low',
      body: `${collar}'s collar is down to 20% or less. Charge it soon.`,
    },
    batteryCritical: {
      title: 'Collar battery almost empty',
      body: `${collar}'s collar is down to 10% or less. Charge it now.`,
    },
  }[concern]);

export type OwnerNotices = ReturnType<typeof createOwnerNotices>;

/** Shows a notification when a concern arises and removes it when the concern clears. */
export function createOwnerNotices({
  store,
  notifier,
  timeline,
}: ServiceContext) {
  const standing = new Map<Concern, Cancel | null>();
  const clearedAt = new Map<Concern, number>();

  function show(concern: Concern, isQuiet: boolean) {
    const state = store.getState();
    const loudness = concern === 'alarm' ? 'alarm' : 'warning';
    notifier.show({
      id: concern,
      ...textOf(
        concern,
        selectActiveCollar(state)?.nickname ?? 'Your dog',
        selectActiveFence(state)?.name ?? 'the zone',
      ),
      urgency: isQuiet ? 'quiet' : loudness,
      hasAlarmActions: concern === 'alarm',
    });
  }

  function raise(concern: Concern): Cancel | null {
    const isFlapping =
      timeline.now() - (clearedAt.get(concern) ?? -Infinity) < FLAP_MS;
    // Every alarm needs its Stop action at once, so a repeat is quiet instead of late.
    if (isFlapping && concern !== 'alarm') {
      return timeline.after(FLAP_MUST_LAST_MS, () => show(concern, false));
    }
    show(concern, isFlapping);
    return null;
  }

  return {
    reflect(concerns: readonly Concern[]) {
      for (const [concern, cancelPending] of standing) {
        if (!concerns.includes(concern)) {
          cancelPending?.();
          standing.delete(concern);
          clearedAt.set(concern, timeline.now());
          notifier.dismiss(concern);
        }
      }
      for (const concern of concerns) {
        if (!standing.has(concern)) {
          standing.set(concern, raise(concern));
        }
      }
    },
  };
}
