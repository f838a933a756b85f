import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createWorld, startPaired } from '../../harness/rig';
import { App } from '../../src/App';

// The phone's twins of the dial's keys and the dialog, which the browser tests never load.

const FENCE = {
  shape: 'circle',
  centerLat: 48,
  centerLon: 11,
  radiusFt: 100,
  alarmLevel: 1,
  vibrationIntensity: 1,
  shockIntensity: 1,
};
const DIAL_SIZE = 204;

async function openApp(tab) {
  const world = createWorld();
  const { store, services } = await startPaired(world, FENCE);
  render(<App store={store} services={services} />);
  const pass = ms => act(() => world.time.advance(ms));
  await pass(0);
  fireEvent.press(screen.getByRole('tab', { name: tab }));
  // The tab navigator finishes its change on a short real timer.
  await act(() => new Promise(resolve => setTimeout(resolve, 100)));
  return { world, store, pass };
}

const press = name => fireEvent.press(screen.getByRole('button', { name }));

function touchShock(event) {
  const [x, y] = [DIAL_SIZE / 2, DIAL_SIZE / 6];
  const nativeEvent = {
    pageX: 40 + x,
    pageY: 300 + y,
    locationX: x,
    locationY: y,
  };
  act(() => screen.getByTestId('dial').props[event]({ nativeEvent }));
}

test('Manual shock', async () => {
  const { world, store, pass } = await openApp('Train');
  [1, 2, 3].forEach(() => press('Raise shock intensity'));

  touchShock('onResponderGrant');
  await pass(100);
  touchShock('onResponderRelease');
  await pass(3000);
  expect(world.felt).toEqual([]);
  expect(screen.getByText('Hold to shock')).toBeOnTheScreen();

  touchShock('onResponderGrant');
  await pass(1000);
  expect(world.felt).toMatchObject([
    { shock: 4, vibration: null, sound: false },
  ]);
  expect(store.getState().commands).toMatchObject([
    { kind: 'shock', intensity: 4, acked: true },
  ]);
});

test('a screen reader confirms a shock in a second step', async () => {
  const { world, pass } = await openApp('Train');
  act(() =>
    screen.getByRole('button', { name: 'Shock 1' }).props.onAccessibilityTap(),
  );
  expect(screen.getByRole('button', { name: 'Send shock' })).toBeDisabled();
  await pass(1000);
  expect(world.felt).toEqual([]);
  press('Send shock');
  await pass(0);
  expect(world.felt).toMatchObject([{ shock: 1 }]);
});

test('address search says so when no endpoint is configured', async () => {
  const { pass } = await openApp('Fences');
  press('Create fence');
  await pass(0);
  fireEvent.changeText(screen.getByLabelText('Address'), 'Munich');
  press('Search');
  expect(
    screen.getByText('Address search is not set up in this build'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Grid only: no Google Maps key is configured'),
  ).toBeOnTheScreen();
});
