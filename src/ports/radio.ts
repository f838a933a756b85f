import type { Cancel } from './clock';

export type RadioState =
  | 'unknown'
  | 'on'
  | 'off'
  | 'unauthorized'
  | 'unsupported';

/** Lower-case 128-bit UUIDs. */
export interface Characteristic {
  service: string;
  uuid: string;
}

export interface Advert {
  bleId: string;
  name: string | null;
  rssi: number | null;
}

export interface ConnectOptions {
  /** Leave the attempt pending with the OS until the collar is in range, so that it needs no timer. */
  waitForRange: boolean;
  /** Called once if the opened connection or a subscription ends, and never after `close`. */
  onLost(): void;
}

export interface RadioConnection {
  /** Resolves when connected and discovered; rejects if the attempt fails or is closed. */
  opened: Promise<void>;
  /** Reading an encrypted characteristic makes the OS bond first. */
  read(characteristic: Characteristic): Promise<Uint8Array>;
  /** A write with response, handed over before this call returns. */
  write(characteristic: Characteristic, bytes: Uint8Array): Promise<void>;
  /** Lasts as long as the connection. */
  subscribe(
    characteristic: Characteristic,
    listener: (bytes: Uint8Array) => void,
  ): void;
  /** Ends the attempt or the connection. Safe to call twice. */
  close(): void;
}

export interface Radio {
  /** Reports the current state, then each change. The first use may prompt for permission. */
  watchState(listener: (state: RadioState) => void): Cancel;
  scan(
    service: string,
    onAdvert: (advert: Advert) => void,
    onFailure: () => void,
  ): Cancel;
  connect(bleId: string, options: ConnectOptions): RadioConnection;
}
