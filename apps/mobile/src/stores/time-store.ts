import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Ports } from '../ports/ports';
import type { Unsubscribe } from '../ports/unsubscribe';

const TICK_MS = 30_000;

/** The time as labels such as "5m ago" need it. */
export type TimeStore = StoreApi<{ now: number }>;

export function createTimeStore({ clock, foreground }: Ports): TimeStore & { stop: Unsubscribe } {
  const store = createStore(() => ({ now: clock.now() }));
  const tick = (): void => store.setState({ now: clock.now() });
  const timer = setInterval(tick, TICK_MS);
  const stopWatching = foreground.onEnter(tick);
  return {
    ...store,
    stop() {
      clearInterval(timer);
      stopWatching();
    },
  };
}
