import type { Turn } from '@showfinch/contracts';
import type { UploadQueue } from '../uploads/upload-queue';
import { diskSpaceOf, hasReachedLimit } from './limits';
import type { RecorderPorts } from './recorder-ports';
import { Stopwatch } from './stopwatch';

const CUT_EVERY_MS = 5000;

export const CAPTURE_MODES = ['screen', 'camera'] as const;

export type CaptureMode = (typeof CAPTURE_MODES)[number];

/** Why a take ended without the user's Stop. `recovered`: the app itself was ended. */
export type StopReason = 'interrupted' | 'diskFull' | 'limitReached' | 'recovered';

export interface LiveState {
  id: string;
  kind: CaptureMode;
  phase: 'starting' | 'recording' | 'paused' | 'stopping';
  elapsedMs: number;
}

/** The camera or the screen recorder, once it writes a take's file. */
export interface Writer {
  /** Absent when the writer sends its own parts. */
  writtenBytes?(): number | Promise<number>;
  turns?(): Turn[];
  pause?(): Promise<void>;
  resume?(): Promise<void>;
  stop(): void;
}

/** One take from Start until its file is closed: its timer, its indicator and its cuts. */
export class LiveTake {
  /** Null if the user stopped it. */
  stopReason: StopReason | null = null;
  private phase: LiveState['phase'] = 'starting';
  private writer: Writer | null = null;
  private cuts = 0;
  private turnCount = 0;
  private readonly stopwatch: Stopwatch;

  constructor(
    readonly id: string,
    readonly kind: CaptureMode,
    private readonly ports: RecorderPorts,
    private readonly queue: UploadQueue,
    private readonly onChange: () => void,
  ) {
    this.stopwatch = new Stopwatch(ports.clock, () => this.tick());
  }

  get state(): LiveState {
    return { id: this.id, kind: this.kind, phase: this.phase, elapsedMs: this.stopwatch.elapsedMs };
  }

  announce(): Promise<void> {
    return this.enter('starting');
  }

  begin(writer: Writer, startedAt?: number): void {
    this.writer = writer;
    if (this.phase === 'stopping') return writer.stop();
    if (this.kind === 'camera') this.ports.screenAwake.set(true);
    this.stopwatch.run(startedAt);
    void this.enter('recording');
  }

  async pause(): Promise<void> {
    await this.writer?.pause?.();
    if (this.phase !== 'recording') return;
    this.stopwatch.halt();
    await this.enter('paused');
  }

  async resume(): Promise<void> {
    await this.writer?.resume?.();
    if (this.phase !== 'paused') return;
    this.stopwatch.run();
    await this.enter('recording');
  }

  /** Asks the writer to close its file. */
  stop(reason: StopReason | null = null): void {
    if (this.phase === 'stopping') return;
    this.stopReason = reason;
    this.halt();
    this.writer?.stop();
  }

  /** The file is closed, or was never begun. */
  end(): void {
    this.halt();
    this.saveTurns();
    this.ports.screenAwake.set(false);
    void this.ports.liveIndicator.hide();
  }

  private halt(): void {
    this.phase = 'stopping';
    this.stopwatch.halt();
    this.onChange();
  }

  private enter(phase: 'starting' | 'recording' | 'paused'): Promise<void> {
    this.phase = phase;
    this.onChange();
    const { id: recordingId, kind, elapsedMs } = this.state;
    return this.ports.liveIndicator.show({ recordingId, kind, phase, elapsedMs });
  }

  private async tick(): Promise<void> {
    this.onChange();
    this.saveTurns();
    const cutsDue = Math.floor(this.stopwatch.elapsedMs / CUT_EVERY_MS);
    if (cutsDue === this.cuts) return;
    this.cuts = cutsDue;
    await this.cut();
  }

  private async cut(): Promise<void> {
    const writtenBytes = await this.writer?.writtenBytes?.();
    if (writtenBytes === undefined) return;
    this.queue.cut(this.id, writtenBytes);
    if (hasReachedLimit(this.stopwatch.elapsedMs, writtenBytes)) this.stop('limitReached');
    if (diskSpaceOf(await this.ports.deviceInfo.freeDiskBytes()) === 'full') this.stop('diskFull');
  }

  /** Turns are stored as they come, so that a take recovered after a crash has them. */
  private saveTurns(): void {
    const turns = this.writer?.turns?.() ?? [];
    if (turns.length !== this.turnCount) this.queue.setTurns(this.id, turns);
    this.turnCount = turns.length;
  }
}
