import { isTake, type PartDigest, type Turn } from '@showfinch/contracts';
import type { AppStorage } from '../ports/key-value-store';
import type { Unsubscribe } from '../ports/unsubscribe';
import { QueueRows } from './queue-rows';
import type { NewTake, QueuedTake, Take } from './take';
import { Upload } from './upload';
import { UploadRunner, type RunnerPorts } from './upload-runner';
import { removeFromPhone } from './upload-steps';

/** How long to wait when the app's storage cannot be read. */
const REREAD_MS = 2000;

interface QueuePorts extends RunnerPorts {
  storage: AppStorage;
}

/** The signed-in account's takes, from Start or import until the server has made their masters. */
export class UploadQueue {
  private readonly runner: UploadRunner;
  private readonly listeners = new Set<(takes: QueuedTake[]) => void>();
  private rows: QueueRows | null = null;
  private othersTakeIds = new Set<string | undefined>();

  constructor(private readonly ports: QueuePorts) {
    this.runner = new UploadRunner(ports, () => {
      const takes = this.takes();
      this.listeners.forEach((listener) => listener(takes));
    });
  }

  /** Resumes an account's uploads. Gives false if the queue was closed in the meantime. */
  async open(uid: string): Promise<boolean> {
    const rows = new QueueRows(this.ports.storage, uid);
    this.rows = rows;
    while (this.rows === rows) {
      const read = await Promise.all([rows.load(), rows.othersTakeIds()]).catch(() => null);
      if (read && this.rows === rows) {
        const [saved, othersTakeIds] = read;
        this.othersTakeIds = othersTakeIds;
        saved.forEach((row) => this.runner.uploads.set(row.take.id, new Upload(row, rows)));
        this.runner.resume();
        return true;
      }
      if (!read) await new Promise<void>((retry) => this.ports.clock.after(REREAD_MS, retry));
    }
    return false;
  }

  /** Stops sending. The takes stay on the phone until their account opens the queue again. */
  close(): void {
    this.rows = null;
    this.runner.uploads.forEach((upload) => this.runner.release(upload));
    this.runner.advance();
  }

  /** Takes back what the system would go on sending after the account has signed out. */
  recallShipments(): void {
    for (const id of this.runner.uploads.keys()) void this.ports.courier?.cancel(id);
  }

  /** Removes all that a deleted account has on this phone. */
  async erase(uid: string): Promise<void> {
    const rows = this.rows?.uid === uid ? this.rows : new QueueRows(this.ports.storage, uid);
    if (rows === this.rows) this.close();
    await rows.flush();
    for (const { take } of await rows.load()) {
      await removeFromPhone(this.ports, take, rows);
    }
  }

  setOnline(isOnline: boolean): void {
    this.runner.setOnline(isOnline);
  }

  /** Newest first. */
  takes(): QueuedTake[] {
    return [...this.runner.uploads.values()]
      .filter(({ take }) => !take.isDiscarded)
      .map((upload) => upload.describe(this.runner.isOnline))
      .sort((a, b) => b.createdAt - a.createdAt);
  }

  watch(listener: (takes: QueuedTake[]) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  has(id: string): boolean {
    return this.runner.uploads.has(id);
  }

  belongsToAnotherAccount(id: string): boolean {
    return this.othersTakeIds.has(id);
  }

  uploadIdOf(id: string): string | undefined {
    return this.runner.uploads.get(id)?.take.ticket?.uploadId;
  }

  /** Queues an imported file, or one that a recorder has begun to write. */
  add(newTake: NewTake): void {
    if (!this.rows) throw new Error('No account has opened the queue');
    const take: Take = {
      ...newTake,
      phase: isTake(newTake.kind) ? 'writing' : 'finished',
      ticket: null,
      turns: [],
      attempts: 0,
      isDiscarded: false,
    };
    this.rows.saveTake(take);
    this.runner.uploads.set(take.id, new Upload({ take, parts: [] }, this.rows));
    this.runner.advance();
  }

  /** Queues what a recorder has written since the last cut. */
  cut(id: string, writtenBytes: number): void {
    this.change(id, ({ take, parts }) => {
      if (take.phase === 'writing') parts.cutUpTo(writtenBytes);
    });
  }

  setTurns(id: string, turns: Turn[]): void {
    this.change(id, (upload) => upload.update({ turns }));
  }

  /** Says that a recorder has closed its file, and which parts it has sent by itself. */
  finish(id: string, sentParts: PartDigest[] = []): void {
    this.change(id, (upload) => {
      if (upload.take.phase !== 'writing') return;
      upload.parts.adopt(sentParts);
      upload.update({ phase: 'finished' });
      upload.startOver();
      upload.mustReport = true;
    });
  }

  /** Waits for every change so far to be stored, and says whether it was. */
  async saved(): Promise<boolean> {
    return (await this.rows?.flush()) ?? false;
  }

  retry(id: string): void {
    this.change(id, (upload) => {
      upload.startOver();
      upload.mustCarry = true;
      upload.mustComplete = true;
    });
  }

  /** Deletes a take from the phone now, and from the server as soon as that can be reached. */
  discard(id: string): void {
    this.change(id, (upload) => {
      upload.update({ isDiscarded: true });
      upload.startOver();
      void this.ports.courier?.cancel(id);
      // The last step removes the file again, so a failure here loses only time.
      this.ports.files.remove(upload.take.filePath).catch(() => undefined);
    });
  }

  private change(id: string, apply: (upload: Upload) => void): void {
    const upload = this.runner.uploads.get(id);
    if (!upload) return;
    apply(upload);
    this.runner.advance();
  }
}
