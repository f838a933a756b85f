export type Cancel = () => void;

export interface Clock {
  /** Milliseconds since 1970. The owner can set it, so it only labels records. */
  wallMs(): number;
  /** Never goes back, but stops while the phone sleeps. */
  monotonicMs(): number;
  /** Best effort: a phone may run it late or never. */
  setTimer(delayMs: number, run: () => void): Cancel;
}
