import type { Unsubscribe } from './unsubscribe';

export interface Links {
  /** Tells the listener the link that launched the app, if any, and then each one opened. */
  watch(listener: (url: string) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}
