import { EventEmitter } from 'eventemitter3';
import { isConnected } from '../domain/monitor/state';
import type { CollarState } from '../domain/records';
import type { Radio } from '../ports/radio';
import type { LinkEvent } from './inbox';
import { openSession, type Session } from './session';
import { createSlot, type Timeline } from './timeline';
import { createUptimeEstimate } from './uptimeEstimate';

const RETRY_MS = 10_000;
/** In the background no timer may come, so a failed attempt is replaced at once, this many times. */
const INSTANT_RETRIES = 3;

/** Keeps the app connected to one collar. */
export interface CollarLink {
  onEvent(listener: (event: LinkEvent) => void): void;
  setCollar(bleId: string | null): void;
  setRadioOn(isOn: boolean): void;
  setForeground(isForeground: boolean): void;
}

/** The one way to the collar's outputs. Only the sender is given it. */
export type FrameWriter = Session['write'];

export function createCollarLink(radio: Radio, timeline: Timeline) {
  const events = new EventEmitter<{ event: [LinkEvent] }>();
  const retry = createSlot(timeline);
  let bleId: string | null = null;
  let uptime = createUptimeEstimate(timeline);
  let isRadioOn = false;
  let isForeground = true;
  let state: CollarState = 'disconnected';
  let session: Session | null = null;
  let instantRetries = 0;

  function emit(event: LinkEvent) {
    if (event.type === 'link') {
      if (event.state === state) {
        return;
      }
      state = event.state;
      if (isConnected(state)) {
        retry.clear();
        instantRetries = 0;
      }
    }
    events.emit('event', event);
  }

  function hangUp() {
    retry.clear();
    session?.close();
    session = null;
    emit({ type: 'link', state: 'disconnected' });
  }

  function onEnded() {
    // A foreground attempt already has its successor scheduled, 10 s after its own start.
    const needsRetry = isConnected(state) || !isForeground;
    session = null;
    if (needsRetry) {
      retry.after(RETRY_MS, attempt);
    }
    emit({ type: 'link', state: 'disconnected' });
    if (!isForeground && instantRetries++ < INSTANT_RETRIES) {
      attempt();
    }
  }

  function attemptUnlessBusy() {
    if (session?.hasOpened()) {
      retry.after(RETRY_MS, attemptUnlessBusy);
    } else {
      attempt();
    }
  }

  function attempt() {
    hangUp();
    if (bleId === null || !isRadioOn) {
      return;
    }
    if (isForeground) {
      retry.after(RETRY_MS, attemptUnlessBusy);
    }
    const waitForRange = !isForeground;
    session = openSession({
      radio,
      timeline,
      uptime,
      bleId,
      waitForRange,
      emit,
      onEnded,
    });
    emit({ type: 'link', state: 'connecting' });
  }

  const link: CollarLink = {
    onEvent: listener => events.on('event', listener),
    setCollar(next) {
      bleId = next;
      uptime = createUptimeEstimate(timeline);
      attempt();
    },
    setRadioOn(isOn) {
      if (isOn !== isRadioOn) {
        isRadioOn = isOn;
        attempt();
      }
    },
    setForeground(next) {
      const hasChanged = next !== isForeground;
      isForeground = next;
      if (isConnected(state)) {
        session?.anchorUptime();
      } else if (hasChanged) {
        instantRetries = 0;
        attempt();
      }
    },
  };
  const writeFrame: FrameWriter = (...frame) =>
    session?.write(...frame) ?? 'disconnected';
  return { link, writeFrame };
}
