import type { Unsubscribe } from './unsubscribe';

export interface Network {
  /** Tells the listener the present state, and then each change. */
  watch(listener: (isOnline: boolean) => void): Unsubscribe;
}
