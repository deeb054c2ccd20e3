import type { Unsubscribe } from '../ports/unsubscribe';
import { PartList, type UploadPart } from './part-list';
import type { QueueRows, SavedUpload } from './queue-rows';
import type { QueuedTake, Take } from './take';

/** The failure that marks a take failed. One more try follows by itself, and then only Retry. */
const FAILING_ATTEMPT = 5;

/** A take in the queue: what is stored of it, and what this run of the app still has to do. */
export class Upload {
  readonly take: Take;
  readonly parts: PartList;

  // Each launch does these afresh, which puts right whatever changed while the app was closed.
  mustCreate: boolean;
  mustCutToEnd = true;
  mustCarry = true;
  mustComplete = true;
  mustReport = false;

  /** The master has been made from this phone's own list of parts. */
  isMastered = false;
  /** How much of the part in flight has left the phone. */
  sendingBytes = 0;
  /** Set between a failure and the next try. */
  cancelWait: Unsubscribe | null = null;
  stopWatching: Unsubscribe | null = null;

  constructor(
    { take, parts }: SavedUpload,
    readonly rows: QueueRows,
  ) {
    this.take = take;
    this.parts = new PartList(parts, (part) => rows.savePart(take.id, part));
    this.mustCreate = take.ticket === null;
  }

  get hasFailed(): boolean {
    return this.take.attempts >= FAILING_ATTEMPT && !this.take.isDiscarded;
  }

  get awaitsRetry(): boolean {
    return this.hasFailed && this.take.attempts > FAILING_ATTEMPT;
  }

  /** 2, 4, 8, 16 and then 32 s. */
  get backoffMs(): number {
    return 1000 * 2 ** Math.min(this.take.attempts, FAILING_ATTEMPT);
  }

  update(change: Partial<Take>): void {
    this.rows.saveTake(Object.assign(this.take, change));
  }

  countFailure(part: UploadPart | undefined): void {
    const attempts = (part ?? this.take).attempts + 1;
    this.update({ attempts });
    if (part) this.parts.update(part, { attempts, state: this.hasFailed ? 'failed' : 'pending' });
  }

  clearFailures(): void {
    if (this.take.attempts === 0) return;
    this.mustReport ||= this.hasFailed;
    this.update({ attempts: 0 });
  }

  /** Gives the take and its unsent parts all their tries again, starting now. */
  startOver(): void {
    this.endWait();
    this.clearFailures();
    for (const part of this.parts.numbered(this.parts.unsentNumbers())) {
      if (part.attempts > 0) this.parts.update(part, { attempts: 0, state: 'pending' });
    }
  }

  endWait(): void {
    this.cancelWait?.();
    this.cancelWait = null;
  }

  describe(isOnline: boolean): QueuedTake {
    const { filePath, phase, ticket, turns, attempts, isDiscarded, ...facts } = this.take;
    const { totalBytes } = this.parts;
    const sentBytes = this.parts.sentBytes + this.sendingBytes;
    return {
      ...facts,
      shareSlug: ticket?.shareSlug ?? null,
      shareUrl: ticket?.shareUrl ?? null,
      status: this.status(),
      isWaiting: !isOnline || this.cancelWait !== null,
      sentBytes,
      totalBytes,
      progress: totalBytes === 0 ? 0 : sentBytes / totalBytes,
    };
  }

  private status(): QueuedTake['status'] {
    if (this.take.phase === 'writing') return 'recording';
    if (this.hasFailed) return 'failed';
    return this.take.phase === 'delivered' ? 'processing' : 'uploading';
  }
}
