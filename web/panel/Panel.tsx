import { useSyncExternalStore } from 'react';
import type { IconName } from '../../src/components/common/Icon';
import type { DogMood, Reception } from '../../src/simulator/simulatedDog';
import type { Demo } from '../createDemo';
import { changeDemo } from '../demoStore';
import { PLACES } from '../places';
import { PushButton, Section } from './controls';
import { Feeds } from './Feeds';
import { Guide } from './Guide';
import { Yard } from './Yard';

const MOODS: [DogMood, IconName, string][] = [
  ['roam', 'paw', 'Roam'],
  ['bolt', 'run-fast', 'Bolt'],
  ['home', 'home', 'Come home'],
  ['nap', 'sleep', 'Nap'],
];
const RECEPTIONS: [Reception, IconName, string][] = [
  ['weak', 'signal-cellular-1', 'Weak GPS'],
  ['none', 'crosshairs-off', 'No GPS'],
];
const DENIALS = [
  ['bluetooth', 'Deny Bluetooth'],
  ['location', 'Deny location'],
  ['notifications', 'Deny notifications'],
] as const;
const BUZZES = {
  holdStarted: 'hold started',
  sent: 'sent',
  trouble: 'no response',
};
const LOW_BATTERY_PCT = 9;

export const Panel = ({ demo }: { demo: Demo }) => {
  const { store } = demo;
  const state = useSyncExternalStore(
    listener => store.subscribe(listener),
    () => store.getState(),
  );
  const { collar, dog } = demo.pets[state.dogIndex] ?? demo.pets[0];
  const { isAsleep, isInRange, isAcking, batteryPct } = collar.state;
  const isBatteryLow = batteryPct <= LOW_BATTERY_PCT;

  const deny = (kind: keyof typeof state.denied) => {
    store.dispatch(
      changeDemo({ denied: { ...state.denied, [kind]: !state.denied[kind] } }),
    );
    // An owner comes back to the app from the system's settings.
    document.dispatchEvent(new Event('visibilitychange'));
  };

  return (
    <>
      <header>
        <h1>Dog Virtual Fence</h1>
        <p>
          <mark>Simulation</mark> The app is the real one. The dog, its collar
          and the town are not.
        </p>
      </header>
      <Guide demo={demo} onBolt={() => dog.setMood('bolt')} />
      <div className="columns">
        <div>
          <Section title="The dog">
            <Yard
              demo={demo}
              dog={dog}
              isAsleep={isAsleep}
              lastFelt={state.felt[0]}
            />
            <div className="buttons even">
              {MOODS.map(([mood, icon, label]) => (
                <PushButton
                  key={mood}
                  icon={icon}
                  isOn={dog.state.mood === mood}
                  onClick={() => dog.setMood(mood)}
                >
                  {label}
                </PushButton>
              ))}
            </div>
          </Section>
          <Section title="Its collar">
            <div className="buttons">
              <PushButton
                icon="gesture-tap-button"
                onClick={() => collar.pressButton()}
              >
                Press the button
              </PushButton>
              {RECEPTIONS.map(([reception, icon, label]) => {
                const isOn = dog.state.reception === reception;
                return (
                  <PushButton
                    key={reception}
                    icon={icon}
                    isOn={isOn}
                    onClick={() => dog.setReception(isOn ? 'clear' : reception)}
                  >
                    {label}
                  </PushButton>
                );
              })}
              <PushButton
                icon="bluetooth-off"
                isOn={!isInRange}
                onClick={() => collar.setInRange(!isInRange)}
              >
                Out of range
              </PushButton>
              <PushButton
                icon="message-off"
                isOn={!isAcking}
                onClick={() => collar.setAcking(!isAcking)}
              >
                Mute acks
              </PushButton>
              <PushButton
                icon="battery-low"
                isOn={isBatteryLow}
                onClick={() =>
                  collar.setBattery(isBatteryLow ? 100 : LOW_BATTERY_PCT)
                }
              >
                Low battery
              </PushButton>
            </div>
          </Section>
        </div>
        <div>
          <Feeds state={state} />
          <Section title="Phone and world">
            <div className="buttons">
              {[1, 5, 20].map(speed => (
                <PushButton
                  key={speed}
                  isOn={state.speed === speed}
                  onClick={() => demo.setSpeed(speed)}
                >
                  Time ×{speed}
                </PushButton>
              ))}
              <PushButton
                isOn={state.isBluetoothOff}
                onClick={() => demo.setBluetoothOff(!state.isBluetoothOff)}
              >
                Bluetooth off
              </PushButton>
              {DENIALS.map(([kind, label]) => (
                <PushButton
                  key={kind}
                  isOn={state.denied[kind]}
                  onClick={() => deny(kind)}
                >
                  {label}
                </PushButton>
              ))}
              <select
                aria-label="Town"
                value={PLACES.findIndex(place => place === dog.state.home)}
                onChange={({ target }) =>
                  demo.moveHome(PLACES[Number(target.value)] ?? PLACES[0])
                }
              >
                {PLACES.map(({ label }, i) => (
                  <option key={label} value={i}>
                    {label.split(',')[0]}
                  </option>
                ))}
              </select>
              <select
                aria-label="Collar to drive"
                value={state.dogIndex}
                onChange={({ target }) =>
                  store.dispatch(changeDemo({ dogIndex: Number(target.value) }))
                }
              >
                {demo.pets.map((pet, i) => (
                  <option key={pet.collar.bleId} value={i}>
                    {pet.collar.name}
                  </option>
                ))}
              </select>
            </div>
            {state.buzz && (
              <small>Last buzz of the phone: {BUZZES[state.buzz]}</small>
            )}
          </Section>
        </div>
      </div>
    </>
  );
};
