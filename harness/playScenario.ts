import { GATT } from '../src/collar/fencesBle';
import { alarmSeconds } from '../src/domain/history';
import { chipText } from '../src/domain/wording';
import { selectActiveFence } from '../src/store/selectors';
import { createWorld, startPaired } from './rig';
import { inTimeOrder, type Scenario, type Step } from './scenario';

const toMs = (seconds: number) => Math.round(seconds * 1000);

/** Plays one scenario through the real store, services, link and codec. See docs/replay.md. */
export async function playScenario({ fence, steps, until }: Scenario) {
  const ordered = inTimeOrder(steps).filter(({ step }) => step.at <= until);
  const world = createWorld(toMs(Math.min(0, ordered[0]?.step.at ?? 0)));
  const { time, collar, phone } = world;
  const { store, services, commands, process } = await startPaired(
    world,
    fence,
  );
  const positions: Uint8Array[] = [];

  // The stored start is a wall-clock label, which a scenario may shift.
  const alarmStarts = new Map<string, number>();
  store.subscribe(() => {
    const id = store.getState().alarms.at(-1)?.id;
    if (id !== undefined && !alarmStarts.has(id)) {
      alarmStarts.set(id, time.now() / 1000);
    }
  });

  function editFence(changes: object) {
    const active = selectActiveFence(store.getState());
    if (active) {
      services.ownerData.saveFence({ ...active, ...changes }, active.id);
    }
  }

  function play(step: Step) {
    switch (step.do) {
      case 'fix': {
        const { lat, lon, accuracyM = null, speedMps = null } = step;
        return positions.push(
          collar.measure({ lat, lon, accuracyM, speedMps, headingDeg: null }),
        );
      }
      case 'noPosition':
        return positions.push(collar.measure(null));
      case 'repeat': {
        const bytes = positions.at(-1 - step.back);
        return bytes && collar.events.emit('notified', GATT.position, bytes);
      }
      case 'sleep':
      case 'wake':
        return collar.setAsleep(step.do === 'sleep');
      case 'acks':
        return collar.setAcking(step.on);
      case 'leaveRange':
      case 'enterRange':
        return collar.setInRange(step.do === 'enterRange');
      case 'reboot':
        return collar.reboot();
      case 'arm':
      case 'disarm':
      case 'stop':
        return process.deliver(services.monitoring[step.do]);
      case 'send':
        return process.deliver(() =>
          commands.issue(step.kind, step.intensity ?? NaN),
        );
      case 'editFence':
        return process.deliver(() => editFence(step.changes));
      case 'freeze':
        process.freeze(toMs(step.seconds), step.dozing);
        // A frozen app is one that the OS put in the background; it hears that it is back on thawing.
        phone.setForeground(false);
        return time.after(toMs(step.seconds), () => phone.setForeground(true));
      case 'shiftClock':
        return (phone.wallShiftMs += toMs(step.seconds));
    }
  }

  for (const { step } of ordered) {
    await time.advanceTo(toMs(step.at));
    play(step);
  }
  await time.advanceTo(toMs(until));

  const state = store.getState();
  const { chip, alarmStartedAt } = state.monitor;
  return {
    felt: world.felt.map(({ atMs, sound, vibration, shock, light }) => ({
      at: atMs / 1000,
      sound,
      vibration: vibration ?? 0,
      shock: shock ?? 0,
      light,
    })),
    alarms: state.alarms.map(alarm => ({
      startedAt: alarmStarts.get(alarm.id),
      seconds: alarmSeconds(alarm),
      endReason: alarm.endReason,
    })),
    commands: state.commands.map(({ kind, intensity, acked }) => ({
      kind,
      intensity,
      acked,
    })),
    notifications: world.notices.map(({ atMs, title, body }) => ({
      at: atMs / 1000,
      text: `${title}. ${body}`,
    })),
    chip: chipText(chip, alarmStartedAt, services.timeline.now()),
  };
}
