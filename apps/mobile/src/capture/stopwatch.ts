import type { Clock } from '../ports/clock';
import type { Unsubscribe } from '../ports/unsubscribe';

/** A take's length, without its pauses. */
export class Stopwatch {
  private countedMs = 0;
  private runningSince: number | null = null;
  private cancelTick: Unsubscribe | undefined;

  /** `onSecond` hears of each whole second while the watch runs. */
  constructor(
    private readonly clock: Clock,
    private readonly onSecond: () => Promise<void>,
  ) {}

  get elapsedMs(): number {
    const runMs = this.runningSince === null ? 0 : this.clock.now() - this.runningSince;
    return this.countedMs + Math.max(0, Math.round(runMs));
  }

  run(since = this.clock.now()): void {
    this.runningSince = since;
    this.awaitNextSecond();
  }

  halt(): void {
    this.countedMs = this.elapsedMs;
    this.runningSince = null;
    this.cancelTick?.();
  }

  private awaitNextSecond(): void {
    this.cancelTick = this.clock.after(1000 - (this.elapsedMs % 1000), () => {
      this.awaitNextSecond();
      return this.onSecond();
    });
  }
}
