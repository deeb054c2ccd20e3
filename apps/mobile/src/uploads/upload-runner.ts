import { isTake } from '@showfinch/contracts';
import type { Clock } from '../ports/clock';
import type { RemoteState } from '../ports/media-store';
import { errorCodeOf } from '../utils/app-error';
import { nextStep, type Step } from './next-step';
import type { Upload } from './upload';
import { PartMissing, removeFromPhone, type StepPorts } from './upload-steps';

export interface RunnerPorts extends StepPorts {
  clock: Clock;
}

/** Moves uploads along, each one step at a time, and deals with the steps that fail. */
export class UploadRunner {
  readonly uploads = new Map<string, Upload>();
  isOnline = false;
  private outages = 0;
  private readonly running = new Map<string, Step>();

  constructor(
    private readonly ports: RunnerPorts,
    private readonly onChange: () => void,
  ) {}

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    if (isOnline) return this.resume();
    this.outages += 1;
    this.advance();
  }

  /** A launch or a new connection ends every wait, and revives what had run out of tries. */
  resume(): void {
    for (const upload of this.uploads.values()) {
      if (upload.awaitsRetry) upload.startOver();
      upload.endWait();
      upload.mustCarry = true;
    }
    this.advance();
  }

  /** Starts every step that may start. Only the most urgent upload that has a part sends one. */
  advance(): void {
    const events = { onProgress: this.onChange, onDone: (upload: Upload) => this.erase(upload) };
    let isLineTaken = false;
    for (const upload of [...this.uploads.values()].sort(byUrgency)) {
      this.watch(upload);
      const running = this.running.get(upload.take.id);
      const isHeld = upload.cancelWait !== null || upload.awaitsRetry;
      const step = running ?? (isHeld ? null : nextStep(this.ports, upload, events));
      if (!step || (step.part && isLineTaken)) continue;
      isLineTaken ||= step.part !== undefined;
      if (!running && (this.isOnline || step.worksOffline)) void this.run(upload, step);
    }
    this.onChange();
  }

  /** Stops all work on an upload, and leaves its rows and its file as they are. */
  release(upload: Upload): void {
    this.uploads.delete(upload.take.id);
    upload.endWait();
    upload.stopWatching?.();
  }

  private async erase(upload: Upload): Promise<void> {
    await removeFromPhone(this.ports, upload.take, upload.rows);
    if (this.holds(upload)) this.release(upload);
  }

  private holds(upload: Upload): boolean {
    return this.uploads.get(upload.take.id) === upload;
  }

  private async run(upload: Upload, step: Step): Promise<void> {
    const outagesBefore = this.outages;
    this.running.set(upload.take.id, step);
    try {
      await step.run();
      upload.clearFailures();
    } catch (error) {
      const wasOffline = this.outages > outagesBefore;
      if (this.holds(upload) && !wasOffline) this.handleFailure(upload, step, error);
    }
    this.running.delete(upload.take.id);
    this.advance();
  }

  private handleFailure(upload: Upload, step: Step, error: unknown): void {
    const isDeletedElsewhere =
      errorCodeOf(error) === 'recordingDeleted' && !upload.take.isDiscarded;
    if (isDeletedElsewhere) return upload.update({ isDiscarded: true });

    upload.countFailure(error instanceof PartMissing ? error.part : step.part);
    if (!upload.awaitsRetry) {
      upload.cancelWait = this.ports.clock.after(upload.backoffMs, () => {
        upload.endWait();
        this.advance();
      });
    }
    const { ticket } = upload.take;
    // If the server can't be told either, its sweep settles the recording's status.
    if (upload.hasFailed && ticket) {
      this.ports.recordings.report(ticket.uploadId, 'failed').catch(() => undefined);
    }
  }

  private watch(upload: Upload): void {
    if (upload.stopWatching || !upload.take.ticket) return;
    upload.stopWatching = this.ports.recordings.watch(upload.take.id, (state) => {
      follow(upload, state);
      this.advance();
    });
  }
}

function follow(upload: Upload, state: RemoteState | null): void {
  // A lapsed session hides a recording too. Only `createUpload` can say that it was deleted.
  upload.mustCreate ||= state === null;
  upload.mustComplete ||= state?.status === 'uploading';
  upload.isMastered = state !== null && state.masterReady && !state.partial;
  if (state === null || upload.isMastered) upload.startOver();
}

/** A live take, then finished takes, then imports; the oldest first among equals. */
function byUrgency(a: Upload, b: Upload): number {
  return rankOf(a) - rankOf(b) || a.take.createdAt - b.take.createdAt;
}

function rankOf({ take }: Upload): number {
  if (take.phase === 'writing') return 0;
  return isTake(take.kind) ? 1 : 2;
}
