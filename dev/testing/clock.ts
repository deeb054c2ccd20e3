import type { Clock } from '@showfinch/mobile/src/ports/clock';
import type { Unsubscribe } from '@showfinch/mobile/src/ports/unsubscribe';
import { setImmediate as settle } from 'node:timers/promises';

interface Timer {
  dueAt: number;
  callback(): void | Promise<void>;
}

/** A clock that stands still until a test advances it. */
export class FakeClock implements Clock {
  private time = Date.now();
  private timers: Timer[] = [];

  now(): number {
    return this.time;
  }

  after(ms: number, callback: Timer['callback']): Unsubscribe {
    const timer = { dueAt: this.time + ms, callback };
    this.timers = [...this.timers, timer].sort((a, b) => a.dueAt - b.dueAt);
    return () => (this.timers = this.timers.filter((other) => other !== timer));
  }

  /** Fires each timer that falls due, and lets all work in memory settle around it. */
  async advance(ms = 0): Promise<void> {
    const end = this.time + ms;
    await settle();
    for (let [timer] = this.timers; timer && timer.dueAt <= end; [timer] = this.timers) {
      this.timers.shift();
      this.time = timer.dueAt;
      await timer.callback();
      await settle();
    }
    this.time = end;
  }
}
