import type { Gesture, SentFrame } from '../happenings';
import type { Truth } from './truth';

const HOLD_MS = 1000;

/** Follows the owner's fingers, to tell the frames that they asked for from those that they did not. */
export function checkHolds({ stage, expect }: Truth) {
  const { time, happenings } = stage;
  let gesture: Gesture = 'done';
  let heldSinceMs = NaN;
  let askedAtMs = NaN;

  function forget() {
    heldSinceMs = NaN;
    askedAtMs = NaN;
  }

  happenings
    .on('gesture', next => {
      gesture = next;
      if (next === 'fingerUp') {
        heldSinceMs = NaN;
      } else if (next === 'fingerDown') {
        forget();
        heldSinceMs = time.now();
      } else if (next === 'askedForShock') {
        forget();
        askedAtMs = time.now();
      }
    })
    .on('leftApp', forget)
    .on('killed', forget)
    .on('linked', isLinked => !isLinked && forget());

  return {
    /** Every alarm frame has sound, so only a lone sound needs the gesture to tell. */
    isManual: ({ pulse }: SentFrame) =>
      !pulse.sound || gesture === 'sending' || gesture === 'fingerDown',
    spendHold({ pulse }: SentFrame) {
      const sinceMs = gesture === 'confirming' ? askedAtMs : heldSinceMs;
      const chosen = stage.app?.store.getState().intensities.shock;
      expect(
        'holdBeforeShock',
        time.now() - sinceMs >= HOLD_MS && pulse.shock === chosen,
        `held ${time.now() - sinceMs} ms for ${chosen}, sent ${pulse.shock}`,
      );
      forget();
    },
  };
}
