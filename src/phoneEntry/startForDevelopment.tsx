import { DevSettings } from 'react-native';
import { App } from '../App';
import { createApp } from '../createApp';
import { extentOf } from '../domain/fenceShape';
import type { LatLon } from '../domain/geo/sphere';
import { createSimulatedCollar } from '../simulator/simulatedCollar';
import { createSimulatedDog } from '../simulator/simulatedDog';
import { selectActiveFence } from '../store/selectors';
import { createPhoneParts } from './createPhoneParts';
import { SimulatorBadge } from './SimulatorBadge';
import { withSimulatedRadio } from './withSimulatedRadio';

const GREENWICH_PARK = { lat: 51.4755, lon: 0.0035 };

const middleOf = (points: LatLon[]) => ({
  lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
  lon: points.reduce((sum, { lon }) => sum + lon, 0) / points.length,
});

/** As `startForRelease`, with a simulated dog that the developer menu drives. */
export function startForDevelopment() {
  const parts = createPhoneParts();
  const collar = createSimulatedCollar({
    bleId: 'simulated-collar',
    name: 'Simulated collar',
    ticksMs: Date.now,
    // A bond would not outlive a reload.
    isBonded: true,
  });
  const dog = createSimulatedDog(
    collar,
    parts.clock,
    GREENWICH_PARK,
    Math.random,
  );
  const radio = withSimulatedRadio(parts.radio, collar);
  const { store, services, opening } = createApp({ ...parts, radio });

  function placeDog() {
    const state = store.getState();
    const fence = selectActiveFence(state);
    dog.moveHome(
      fence ? middleOf(extentOf(fence)) : state.device.owner ?? GREENWICH_PARK,
    );
    dog.setMood('roam');
  }

  const menu = {
    'Dog: put in the fence, or beside me': placeDog,
    'Dog: run away': () => dog.setMood('bolt'),
    'Dog: come home': () => dog.setMood('home'),
    'Dog: nap': () => dog.setMood('nap'),
    'Collar: press the button': () => collar.pressButton(),
    'Collar: leave or enter range': () =>
      collar.setInRange(!collar.state.isInRange),
    'Collar: weak or clear GPS': () =>
      dog.setReception(dog.state.reception === 'clear' ? 'weak' : 'clear'),
  };
  Object.entries(menu).forEach(([title, run]) =>
    DevSettings.addMenuItem(title, run),
  );
  collar.events.on('felt', pulse => console.info('The dog felt', pulse));
  void opening.then(placeDog);

  return () => (
    <>
      <App store={store} services={services} />
      <SimulatorBadge store={store} bleId={collar.bleId} />
    </>
  );
}
