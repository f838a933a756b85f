import type { EventEmitter } from 'eventemitter3';
import type { Position } from '../../src/collar/fencesBle';
import type { Pulse } from '../../src/domain/pulse';
import type { SimulatedPhone } from '../simulatedPhone';

// What the simulation tells the oracle. Every time is true time.

export type RunningApp = ReturnType<SimulatedPhone['launch']>;

/** What a collar said of itself at `atMs`. */
export interface Report {
  atMs: number;
  isAsleep: boolean;
  /** Null for "no position"; absent from a status. */
  position?: Position | null;
  /** A fault made it up or changed its stamp; `atMs` is then the time that it claims. */
  isForged?: boolean;
}

export interface SentFrame {
  atMs: number;
  bleId: string;
  pulse: Pulse;
}

export type Gesture =
  | 'fingerDown'
  | 'fingerUp'
  | 'askedForShock'
  | 'confirming'
  | 'sending'
  | 'done';

export type Happenings = EventEmitter<{
  measured: [Report];
  /** A report reaches the app's JavaScript. */
  heard: [Report];
  /** The app subscribes to a collar, or gives that connection up. */
  linked: [boolean];
  sent: [SentFrame];
  felt: [SentFrame];
  launched: [RunningApp];
  opened: [];
  killed: [];
  /** The app's JavaScript, which was running, stops. */
  halted: [];
  // What the owner does, at the moment that it reaches the app.
  armed: [];
  disarming: [];
  stopping: [];
  gesture: [Gesture];
  leftApp: [];
  erased: [ids: string[]];
  /** Comes every few seconds, between the app's tasks. */
  inspection: [];
}>;
