import type { Concern } from '../domain/monitor/status';
import { ALREADY_OUTSIDE } from '../domain/wording';
import type { Notice } from '../ports/notifier';
import { selectActiveCollar, selectActiveFence } from '../store/selectors';
import type { ServiceContext } from './context';

/** A concern that comes back within this time of clearing is flapping. */
const FLAP_MS = 60_000;
const FLAP_MUST_LAST_MS = 30_000;
/** How long after the app's own timer the OS shows a waiting notification instead. */
const OS_TAKES_OVER_MS = 5000;

const NO_ALARM_UNTIL = 'No alarm will start until the dog is back inside.';

const textsFor = (collar: string, fence: string) =>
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
  } satisfies Record<Concern, Pick<Notice, 'title' | 'body'>>);

/** Calls off a notification that is still waiting, and answers how long the next must wait. */
type Withdraw = () => number;

export type OwnerNotices = ReturnType<typeof createOwnerNotices>;

/** Shows a notification when a concern arises and removes it when the concern clears. */
export function createOwnerNotices({
  store,
  notifier,
  timeline,
  clock,
}: ServiceContext) {
  const standing = new Map<Concern, Withdraw>();
  /** `waitLeftMs` carries over, so that many short losses add up to a warning. */
  const cleared = new Map<Concern, { at: number; waitLeftMs: number }>();

  function texts() {
    const state = store.getState();
    return textsFor(
      selectActiveCollar(state)?.nickname ?? 'Your dog',
      selectActiveFence(state)?.name ?? 'the zone',
    );
  }

  /** The OS may be late, but with the link down nothing else wakes a locked phone. */
  function showLater(notice: Notice, waitMs: number): Withdraw {
    const showsAt = clock.monotonicMs() + waitMs;
    const takenOverAt = timeline.now() + waitMs + OS_TAKES_OVER_MS;
    let isShown = false;
    notifier.schedule(notice, waitMs + OS_TAKES_OVER_MS);
    const cancel = timeline.after(waitMs, () => {
      if (timeline.now() < takenOverAt) {
        notifier.dismiss(notice.id);
        notifier.show(notice);
        isShown = true;
      }
    });
    return () => {
      cancel();
      const leftMs = Math.ceil(showsAt - clock.monotonicMs());
      return isShown || leftMs <= -OS_TAKES_OVER_MS
        ? FLAP_MUST_LAST_MS
        : leftMs;
    };
  }

  function raise(concern: Concern): Withdraw {
    const last = cleared.get(concern);
    const isFlapping = last !== undefined && timeline.now() - last.at < FLAP_MS;
    const isAlarm = concern === 'alarm';
    // Every alarm needs its Stop action at once, so a repeat is quiet instead of late.
    const alarmUrgency = isFlapping ? 'quiet' : 'alarm';
    const waitMs = isFlapping && !isAlarm ? last.waitLeftMs : 0;
    const notice: Notice = {
      id: concern,
      ...texts()[concern],
      urgency: isAlarm ? alarmUrgency : 'warning',
      hasAlarmActions: isAlarm,
    };
    if (waitMs > 0) {
      return showLater(notice, waitMs);
    }
    notifier.show(notice);
    return () => FLAP_MUST_LAST_MS;
  }

  return {
    /** The tray outlives the app, and must not go on saying that an alarm is running. */
    dismissLeftovers: () =>
      Object.keys(texts()).forEach(id => notifier.dismiss(id)),
    reflect(concerns: readonly Concern[]) {
      for (const [concern, withdraw] of standing) {
        if (!concerns.includes(concern)) {
          cleared.set(concern, { at: timeline.now(), waitLeftMs: withdraw() });
          standing.delete(concern);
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
