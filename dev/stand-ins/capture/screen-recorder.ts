import { newRecordingId } from '@showfinch/mobile/src/capture/new-take';
import type {
  ScreenRecorder,
  ScreenTake,
  ScreenTakeEnding,
} from '@showfinch/mobile/src/ports/screen-recorder';
import type { Unsubscribe } from '@showfinch/mobile/src/ports/unsubscribe';
import { sendRange, type NativeStore } from './background-transfer';
import { FileWriter, type Studio } from './file-writer';

const PART_MS = 5000;

/** Android's screen recorder, or, once it has a `store` of its own, iOS's broadcast extension. */
export class FakeScreenRecorder implements ScreenRecorder {
  store: NativeStore | null = null;
  /** Whether the user agrees to the system's prompt. */
  isAllowed = true;
  takes: ScreenTake[] = [];
  private live: { take: ScreenTake; writer: FileWriter; uploadId?: string } | null = null;
  private readonly listeners = new Set<(takes: ScreenTake[]) => void>();

  constructor(private readonly studio: Studio) {}

  get sendsOwnParts(): boolean {
    return this.store !== null;
  }

  get choosesMicrophone(): boolean {
    return this.store === null;
  }

  async start({
    recordingId = newRecordingId(),
    withMicrophone = true,
  } = {}): Promise<ScreenTake | null> {
    if (!this.isAllowed) return null;
    const footage = await this.studio.footageOf({ kind: 'screen', withSound: withMicrophone });
    const take: ScreenTake = {
      recordingId,
      filePath: `/screen/${recordingId}.mp4`,
      startedAt: this.studio.clock.now(),
      aspect: 'portrait',
      ending: null,
      sentParts: [],
      turns: [],
    };
    const job = { path: take.filePath, footage, patchesHeader: false };
    const writer = new FileWriter(this.studio, job, (hasRoom) =>
      hasRoom ? this.sendPartIfDue() : this.end('diskFull'),
    );
    this.live = { take, writer };
    this.takes.push(take);
    this.tell();
    return take;
  }

  async sendTo(recordingId: string, uploadId: string): Promise<void> {
    if (this.live?.take.recordingId === recordingId) this.live.uploadId = uploadId;
  }

  stop(): void {
    this.end('stopped');
  }

  watch(listener: (takes: ScreenTake[]) => void): Unsubscribe {
    this.listeners.add(listener);
    this.tell();
    return () => this.listeners.delete(listener);
  }

  async forget(recordingId: string): Promise<void> {
    this.takes = this.takes.filter((take) => take.recordingId !== recordingId);
    this.tell();
  }

  end(ending: ScreenTakeEnding): void {
    if (!this.live) return;
    this.live.writer.close();
    this.live.take.ending = ending;
    this.live = null;
    this.tell();
  }

  /** The app dies. Android's recorder dies with it, and a broadcast goes on. */
  crash(): void {
    if (this.sendsOwnParts) return;
    this.live?.writer.stopwatch.halt();
    this.live = null;
    this.takes = [];
  }

  private async sendPartIfDue(): Promise<void> {
    if (!this.store || !this.live?.uploadId) return;
    const { take, writer, uploadId } = this.live;
    const number = take.sentParts.length + 1;
    const offset = take.sentParts.reduce((sum, part) => sum + part.bytes, 0);
    const bytes = writer.writtenBytes - offset;
    if (writer.stopwatch.elapsedMs < number * PART_MS || bytes <= 0) return;
    const part = { uploadId, filePath: take.filePath, number, offset, bytes };
    const sha256 = await sendRange(this.studio.files, this.store, part);
    take.sentParts.push({ number, bytes, sha256 });
  }

  /** Native events arrive after the call that caused them has returned. */
  private tell(): void {
    void Promise.resolve().then(() => this.listeners.forEach((listener) => listener(this.takes)));
  }
}
