import type { Unsubscribe } from './unsubscribe';

export interface Foreground {
  /** Tells the listener each time that the app comes to the front. */
  onEnter(listener: () => void): Unsubscribe;
}
