import type { FrameWriter } from '../collar/collarLink';
import type { Receipt, WriteResult } from '../collar/session';
import { FRAME_LIFE_MS, isIntensity, SHOCK_SPACING_MS } from '../domain/limits';
import type { Pulse } from '../domain/pulse';
import type { ServiceContext } from './context';

export type SendResult = WriteResult | 'badIntensity' | 'shockTooSoon';

interface SendOptions {
  /** On the timeline; the collar refuses the frame after it. */
  notAfter?: number;
  onReceipt?: (receipt: Receipt) => void;
}

export type Sender = ReturnType<typeof createSender>;

/** The gate that every frame passes. A frame is written now or never. */
export function createSender(
  { clock, timeline }: ServiceContext,
  writeFrame: FrameWriter,
) {
  let lastShockAt = -Infinity;

  return {
    send(
      pulse: Pulse,
      { notAfter = Infinity, onReceipt }: SendOptions,
    ): SendResult {
      const levels = [pulse.vibration, pulse.shock];
      if (!levels.every(level => level === null || isIntensity(level))) {
        return 'badIntensity';
      }
      const shocks = pulse.shock !== null;
      if (shocks && clock.monotonicMs() - lastShockAt < SHOCK_SPACING_MS) {
        return 'shockTooSoon';
      }
      const expiry = Math.min(notAfter, timeline.now() + FRAME_LIFE_MS);
      const result = writeFrame(pulse, expiry, onReceipt);
      if (shocks && result === 'written') {
        lastShockAt = clock.monotonicMs();
      }
      return result;
    },
  };
}
