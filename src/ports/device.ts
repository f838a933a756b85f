import type { LatLon } from '../domain/geo/sphere';
import type { Cancel } from './clock';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Lifecycle {
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Cancel;
}

export type PermissionKind = 'bluetooth' | 'location';
/** `denied` can still be asked for; `blocked` changes only in the system's settings. */
export type PermissionAnswer = 'granted' | 'denied' | 'blocked';

/** No method rejects. */
export interface Permissions {
  check(kind: PermissionKind): Promise<PermissionAnswer>;
  request(kind: PermissionKind): Promise<PermissionAnswer>;
  openAppSettings(): void;
  openBluetoothSettings(): void;
}

export interface OwnerLocator {
  /** Reports null when the position cannot be had. */
  watch(listener: (position: LatLon | null) => void): Cancel;
}

export interface Sharing {
  /** Resolves when the sheet closes, shared or not; rejects on a failure. */
  shareCsv(fileName: string, text: string): Promise<void>;
  /** Removes every file that sharing left behind. */
  clearCache(): Promise<void>;
}

export type Buzz = 'holdStarted' | 'sent' | 'trouble';

export interface Haptics {
  buzz(kind: Buzz): void;
}
