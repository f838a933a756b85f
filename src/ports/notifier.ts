import type { Cancel } from './clock';

export interface Notice {
  /** A notice replaces the one with the same id. */
  id: string;
  title: string;
  body: string;
  /** `alarm` is loud and time-sensitive; `warning` sounds once; `quiet` makes no sound. */
  urgency: 'alarm' | 'warning' | 'quiet';
  /** Whether it carries the Stop and Disarm actions. */
  hasAlarmActions: boolean;
}

export type NoticeAction = 'stop' | 'disarm';

/** Calls take effect in the order they are made, and only `requestPermission` and `isAllowed` report back. */
export interface Notifier {
  /** Prompts if the OS still lets it. Never rejects. */
  requestPermission(): Promise<boolean>;
  /** Whether an alarm notice would reach the owner. Never rejects. */
  isAllowed(): Promise<boolean>;
  show(notice: Notice): void;
  /** The OS shows it after the delay even if the app is dead. Replaces the schedule with the same id. */
  schedule(notice: Notice, delayMs: number): void;
  /** Removes it, whether shown or scheduled. */
  dismiss(id: string): void;
  onAction(listener: (action: NoticeAction) => void): Cancel;
}

/** Keeps the process alive in the background: Android's foreground service. */
export interface KeepAlive {
  /** Starts it, or changes its standing notification. Rejects if the OS refuses. */
  hold(title: string, body: string): Promise<void>;
  release(): void;
}
