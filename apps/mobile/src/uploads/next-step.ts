import type { UploadPart } from './part-list';
import type { Upload } from './upload';
import * as steps from './upload-steps';

export interface Step {
  run(): Promise<void>;
  /** The part that the step sends. */
  part?: UploadPart;
  worksOffline?: boolean;
}

interface StepEvents {
  onProgress(): void;
  /** Takes the upload off the phone. */
  onDone(upload: Upload): Promise<void>;
}

/** What an upload does next, or null while it waits for its recorder or for the server. */
export function nextStep(ports: steps.StepPorts, upload: Upload, events: StepEvents): Step | null {
  const { take, parts } = upload;
  const { onProgress, onDone } = events;
  const isFinished = take.phase !== 'writing';

  if (take.isDiscarded) {
    return { run: () => ports.recordings.remove(take.id).then(() => onDone(upload)) };
  }
  if (isFinished && upload.isMastered) return { run: () => onDone(upload), worksOffline: true };
  if (isFinished && upload.mustCutToEnd) {
    return { run: () => steps.cutToEnd(ports, upload), worksOffline: true };
  }
  if (upload.mustCreate || !take.ticket) return { run: () => steps.create(ports, upload) };

  const { uploadId } = take.ticket;
  if (upload.mustReport) return { run: () => steps.report(ports, upload, uploadId) };

  // The courier completes the upload without the app, so it needs every hash before it starts.
  const goesByCourier = isFinished && upload.mustCarry && ports.courier !== null;
  const part = parts.nextUnsent();
  if (part && !goesByCourier) {
    return { part, run: () => steps.send(ports, upload, { uploadId, part, onProgress }) };
  }
  if (!isFinished) return null;

  const unchecked = parts.nextUnchecked();
  if (unchecked) return { run: () => steps.check(ports, upload, unchecked), worksOffline: true };
  if (part) return { run: () => steps.carry(ports, upload, { uploadId, onProgress }) };
  return upload.mustComplete ? { run: () => steps.complete(ports, upload, uploadId) } : null;
}
