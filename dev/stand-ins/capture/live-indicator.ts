import type { IndicatedTake, LiveIndicator } from '@showfinch/mobile/src/ports/live-indicator';
import type { ScreenAwake } from '@showfinch/mobile/src/ports/screen-awake';
import type { ScreenRecorder } from '@showfinch/mobile/src/ports/screen-recorder';
import type { Unsubscribe } from '@showfinch/mobile/src/ports/unsubscribe';
import type { FakeLinks } from '../core';

export class FakeLiveIndicator implements LiveIndicator {
  shown: IndicatedTake | null = null;
  private readonly listeners = new Set<(recordingId: string) => void>();

  constructor(
    private readonly screenRecorder: ScreenRecorder,
    private readonly links: FakeLinks,
  ) {}

  async show(take: IndicatedTake): Promise<void> {
    this.shown = take;
  }

  async hide(): Promise<void> {
    this.shown = null;
  }

  onStop(listener: (recordingId: string) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  tapStop(): void {
    if (!this.shown) throw new Error('No indicator is showing');
    const { recordingId, kind } = this.shown;
    if (kind === 'screen') this.screenRecorder.stop();
    this.links.open(`showfinch://recording/${recordingId}`);
    this.listeners.forEach((listener) => listener(recordingId));
  }
}

export class FakeScreenAwake implements ScreenAwake {
  isKeptAwake = false;

  set(isKeptAwake: boolean): void {
    this.isKeptAwake = isKeptAwake;
  }
}
