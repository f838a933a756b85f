import type { RootState } from '../../src/store/store';
import type { Demo } from '../createDemo';
import { useAppState } from './useAppState';

const STEPS = {
  load: 'See an alarm in three steps, or go through the app’s own set-up on the phone.',
  finish:
    'Pair the collar and draw a fence in the app. Pairing needs “Press the button” below.',
  arm: 'Tap Arm on the Map tab.',
  bolt: 'Now let the dog run out of the garden, or drag it out.',
  watch:
    'Watch what the dog feels. Call it home, tap Stop, or speed up time to see the 3-minute limit.',
};

function stepOf({ collars, fences, monitor }: RootState): keyof typeof STEPS {
  if (collars.length === 0 || fences.length === 0) {
    return collars.length + fences.length === 0 ? 'load' : 'finish';
  }
  if (!monitor.armed) {
    return 'arm';
  }
  return monitor.zoneState === 'alarming' || monitor.zoneState === 'cooldown'
    ? 'watch'
    : 'bolt';
}

export const Guide = ({ demo, onBolt }: { demo: Demo; onBolt: () => void }) => {
  const step = useAppState(demo, stepOf);
  return (
    <div className="guide">
      <p>{STEPS[step]}</p>
      {step === 'load' && (
        <button type="button" onClick={() => void demo.loadSampleYard()}>
          Load a sample yard
        </button>
      )}
      {step === 'bolt' && (
        <button type="button" onClick={onBolt}>
          Open the gate
        </button>
      )}
    </div>
  );
};
