import type { Unsubscribe } from './unsubscribe';

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** Calls back once, also while the app is off screen. */
  after(ms: number, callback: () => void | Promise<void>): Unsubscribe;
}
