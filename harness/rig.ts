import type { Pulse } from '../src/domain/pulse';
import type { FenceRules } from '../src/domain/records';
import type { Notice } from '../src/ports/notifier';
import type { Parts } from '../src/ports/parts';
import { setUpYard } from '../src/simulator/setUpYard';
import { createSimulatedCollar } from '../src/simulator/simulatedCollar';
import { createSimulatedRadio } from '../src/simulator/simulatedRadio';
import { createSimulatedPhone } from './simulatedPhone';
import { createVirtualTime, settle } from './virtualTime';

export type World = ReturnType<typeof createWorld>;

/** A phone and a collar on virtual time, with a record of what the dog felt and the owner was told. */
export function createWorld(startMs = 0, uptimeAtStartMs = 3_600_000) {
  const time = createVirtualTime(startMs);
  const collar = createSimulatedCollar({
    bleId: 'simulated-1',
    name: 'Simulated collar',
    ticksMs: time.now,
    uptimeAtStartMs,
  });
  const radio = createSimulatedRadio([collar]);
  const phone = createSimulatedPhone(time, radio);
  const felt: (Pulse & { atMs: number })[] = [];
  const notices: (Notice & { atMs: number })[] = [];
  collar.events.on('felt', pulse => felt.push({ atMs: time.now(), ...pulse }));
  phone.events.on('notified', notice =>
    notices.push({ atMs: time.now(), ...notice }),
  );
  return { time, collar, radio, phone, felt, notices };
}

/** Starts the app in a world and takes it to where the collar is paired and connected and the fence is active. */
export async function startPaired(
  world: World,
  fence: FenceRules,
  overrides: Partial<Parts> = {},
) {
  const app = world.phone.launch(overrides);
  await app.opening;
  await setUpYard(app, world.collar, 'Rex', { ...fence, name: 'Yard' });
  await settle();
  return app;
}
