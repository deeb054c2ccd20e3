import type { Aspect, LibraryContext } from '@showfinch/contracts';
import { createStore } from 'zustand/vanilla';
import type { Facing } from '../ports/camera';
import type { Unsubscribe } from '../ports/unsubscribe';
import type { UploadQueue } from '../uploads/upload-queue';
import { startCamera } from './camera-writer';
import { diskSpaceOf } from './limits';
import { LiveTake, type CaptureMode, type LiveState, type StopReason } from './live-take';
import { newRecordingId, titleFromDate } from './new-take';
import type { RecorderPorts } from './recorder-ports';
import { followScreenTakes } from './screen-takes';

interface RecorderState {
  live: LiveState | null;
  /** The take that has just ended, until the app has opened it. */
  endedId: string | null;
  stopReasons: Record<string, StopReason | null>;
}

export interface TakeOptions {
  mode: CaptureMode;
  facing: Facing;
  withMicrophone: boolean;
}

interface BegunTake {
  id: string;
  kind: CaptureMode;
  filePath: string;
  aspect: Aspect;
  createdAt: number;
}

/** Records one take at a time, in either mode, and hands it to the queue however it ends. */
export class Recorder {
  readonly store = createStore<RecorderState>(() => ({
    live: null,
    endedId: null,
    stopReasons: {},
  }));
  private live: LiveTake | null = null;
  private isOpen = false;

  constructor(
    private readonly ports: RecorderPorts,
    private readonly queue: UploadQueue,
    private readonly currentContext: () => LibraryContext,
  ) {}

  /** Records for the account whose queue has just opened, after recovering what a crash left. */
  open(): Unsubscribe {
    for (const { id, kind, status } of this.queue.takes()) {
      if (kind === 'camera' && status === 'recording') this.end(id, 'recovered');
    }
    this.isOpen = true;
    const stops = [
      this.followScreen(),
      this.ports.liveIndicator.onStop((id) => {
        if (id === this.live?.id) this.stop();
      }),
      this.queue.watch(() => this.stopIfDiscarded()),
    ];
    return () => {
      this.isOpen = false;
      stops.forEach((stop) => stop());
      this.release();
      this.store.setState(this.store.getInitialState());
    };
  }

  /** Does nothing if the user declines the system's prompt. Rejects if the writer can't start. */
  async start({ mode, facing, withMicrophone }: TakeOptions): Promise<void> {
    if (!this.isOpen) throw new Error('No queue is open to keep the take');
    if (this.live) return;
    const take = this.goLive(newRecordingId(), mode);
    try {
      await take.announce();
      if (take.state.phase === 'stopping') return this.end(take.id, null);
      if (mode === 'camera') return await this.startCamera(take, facing);
      const begun = await this.ports.screenRecorder.start({ recordingId: take.id, withMicrophone });
      if (!begun) this.end(take.id, null);
    } catch (error) {
      take.stop();
      this.end(take.id, null);
      throw error;
    }
  }

  async pause(): Promise<void> {
    await this.live?.pause();
  }

  async resume(): Promise<void> {
    await this.live?.resume();
  }

  stop(): void {
    const isPrompting = this.live?.kind === 'screen' && this.live.state.phase === 'starting';
    this.live?.stop();
    if (isPrompting) this.ports.screenRecorder.stop();
  }

  discard(): void {
    if (this.live) this.queue.discard(this.live.id);
    this.stop();
  }

  private async startCamera(take: LiveTake, facing: Facing): Promise<void> {
    const { writer, closed, ...file } = await startCamera(this.ports, take, facing);
    try {
      this.enqueue({ id: take.id, kind: 'camera', createdAt: this.ports.clock.now(), ...file });
    } finally {
      // Also when the account has just signed out, so that the camera is stopped.
      take.begin(writer);
    }
    void closed.then(async () => this.end(take.id, await this.whyCameraEnded(take)));
  }

  private async whyCameraEnded(take: LiveTake): Promise<StopReason | null> {
    if (take.state.phase === 'stopping') return take.stopReason;
    const space = await this.ports.deviceInfo.freeDiskBytes().then(diskSpaceOf, () => null);
    return space === 'full' ? 'diskFull' : 'interrupted';
  }

  private followScreen(): Unsubscribe {
    return followScreenTakes(this.ports, this.queue, {
      onNew: ({ recordingId: id, filePath, aspect, startedAt: createdAt }) =>
        this.enqueue({ id, kind: 'screen', filePath, aspect, createdAt }),
      onLive: ({ recordingId, startedAt }, writer) => {
        const take = this.live ?? this.goLive(recordingId, 'screen');
        if (take.id === recordingId) take.begin(writer, startedAt);
      },
      onEnded: (id, reason) => this.end(id, reason),
    });
  }

  private goLive(id: string, kind: CaptureMode): LiveTake {
    this.live = new LiveTake(id, kind, this.ports, this.queue, () => this.publish());
    return this.live;
  }

  private enqueue(take: BegunTake): void {
    this.queue.add({ ...take, ...this.currentContext(), title: titleFromDate(take.createdAt) });
  }

  private stopIfDiscarded(): void {
    const { live } = this;
    if (live && live.state.phase !== 'starting' && !this.isQueued(live.id)) live.stop();
  }

  private isQueued(id: string): boolean {
    return this.queue.takes().some((take) => take.id === id);
  }

  private end(id: string, reason: StopReason | null): void {
    const wasLive = this.live?.id === id;
    const stopReason = reason ?? (wasLive ? this.live?.stopReason : null) ?? null;
    if (wasLive) this.release();
    this.queue.finish(id);
    if (!this.isQueued(id)) return;
    const stopReasons = { ...this.store.getState().stopReasons, [id]: stopReason };
    // Opening a broadcast that has ended would close the camera of a take that is still live.
    this.store.setState({ endedId: this.live ? null : id, stopReasons });
  }

  private release(): void {
    this.live?.end();
    this.live = null;
    this.publish();
  }

  private publish(): void {
    this.store.setState({ live: this.live?.state ?? null });
  }
}
