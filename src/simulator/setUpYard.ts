import type { FenceForm } from '../domain/fenceDraft';
import type { ScreenServices } from '../services/screenServices';
import { preferencesChanged } from '../store/slices/preferences';
import type { AppStore } from '../store/store';
import type { SimulatedCollar } from './simulatedCollar';

/** Does what an owner does on a fresh install, through the same services. */
export async function setUpYard(
  { store, services }: { store: AppStore; services: ScreenServices },
  collar: SimulatedCollar,
  nickname: string,
  fence: FenceForm,
) {
  await services.access.request('bluetooth');
  await services.access.request('location');
  collar.pressButton();
  const identity = await services.pairing.inspect(collar.bleId);
  if (typeof identity === 'string') {
    throw new Error(`The simulated collar did not pair: ${identity}`);
  }
  services.pairing.save(collar.bleId, identity, nickname);
  services.ownerData.saveFence(fence);
  store.dispatch(preferencesChanged({ onboardingDone: true }));
}
