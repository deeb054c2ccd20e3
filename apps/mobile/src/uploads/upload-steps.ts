import type { Courier } from '../ports/background-transfer';
import type { Files } from '../ports/files';
import type { MediaStore, RemoteRecordings } from '../ports/media-store';
import type { UploadPart } from './part-list';
import type { QueueRows } from './queue-rows';
import type { Take } from './take';
import type { Upload } from './upload';

export interface StepPorts {
  mediaStore: MediaStore;
  recordings: RemoteRecordings;
  files: Files;
  courier: Courier | null;
}

/** The server lacks a part that was sent, or has found it wrong. That counts as its failure. */
export class PartMissing extends Error {
  constructor(readonly part: UploadPart) {
    super(`Part ${part.number} is missing`);
  }
}

export async function create({ mediaStore }: StepPorts, upload: Upload): Promise<void> {
  const { id: recordingId, orgId, spaceId, kind, title, aspect } = upload.take;
  const request = { recordingId, orgId, spaceId, kind, title, ...(aspect && { aspect }) };
  // The server must not hear of a take that a crash would make the phone forget.
  await upload.rows.flush();
  upload.update({ ticket: await mediaStore.createUpload(request) });
  upload.mustCreate = false;
}

export async function cutToEnd({ files }: StepPorts, upload: Upload): Promise<void> {
  const fileBytes = await files.size(upload.take.filePath);
  // A file that has vanished must not shorten the list: what was sent of it is all there is.
  if (fileBytes > 0) upload.parts.cutToEnd(fileBytes);
  upload.mustCutToEnd = false;
}

export async function report(ports: StepPorts, upload: Upload, uploadId: string): Promise<void> {
  await ports.recordings.report(uploadId, 'uploading');
  upload.mustReport = false;
}

export async function send(
  { files, mediaStore }: StepPorts,
  upload: Upload,
  { uploadId, part, onProgress }: { uploadId: string; part: UploadPart; onProgress(): void },
): Promise<void> {
  const isFinal = upload.take.phase !== 'writing';
  const sha256 = await readPart(files, upload.take, part, (path) =>
    mediaStore.putPart(uploadId, part.number, {
      path,
      bytes: part.bytes,
      onProgress: (sentBytes) => {
        upload.sendingBytes = sentBytes;
        onProgress();
      },
    }),
  ).finally(() => (upload.sendingBytes = 0));
  upload.parts.update(part, { state: 'sent', sha256, isFinal });
}

/** Hashes a part of the finished file, and queues it again if the writer has patched it. */
export async function check({ files }: StepPorts, upload: Upload, part: UploadPart): Promise<void> {
  const sha256 = await readPart(files, upload.take, part);
  const state = sha256 === part.sha256 ? part.state : 'pending';
  upload.parts.update(part, { state, sha256, isFinal: true });
}

export async function carry(
  { courier, files }: StepPorts,
  upload: Upload,
  { uploadId, onProgress }: { uploadId: string; onProgress(): void },
): Promise<void> {
  const { take, parts } = upload;
  const shipment = {
    recordingId: take.id,
    filePath: files.locate(take.filePath),
    completion: { uploadId, parts: parts.digests(), turns: take.turns },
    unsentParts: parts.unsentNumbers(),
  };
  await courier?.carry(shipment, (number) => {
    parts.numbered([number]).forEach((part) => parts.update(part, { state: 'sent' }));
    onProgress();
  });
  upload.mustCarry = false;
}

export async function complete(ports: StepPorts, upload: Upload, uploadId: string): Promise<void> {
  const { take, parts } = upload;
  // Cleared first, so that a status which returns to `uploading` during the call is not missed.
  upload.mustComplete = false;
  try {
    const numbers = await ports.mediaStore.complete(uploadId, parts.digests(), take.turns);
    const missing = parts.numbered(numbers);
    missing.forEach((part) => parts.update(part, { state: 'pending' }));
    upload.update({ phase: missing[0] ? 'finished' : 'delivered' });
    if (missing[0]) throw new PartMissing(missing[0]);
  } catch (error) {
    upload.mustComplete = true;
    throw error;
  }
}

export async function removeFromPhone(
  { courier, files }: StepPorts,
  take: Take,
  rows: QueueRows,
): Promise<void> {
  await courier?.cancel(take.id);
  await files.remove(take.filePath);
  await files.remove(scratchPathOf(take));
  await rows.remove(take.id);
}

/** Copies a part into the take's one scratch file, lends that out, and gives the part's hash. */
async function readPart(
  files: Files,
  take: Take,
  part: UploadPart,
  borrow?: (path: string) => Promise<void>,
): Promise<string> {
  const path = scratchPathOf(take);
  try {
    await files.copyRange(take.filePath, path, part);
    const sha256 = await files.sha256(path);
    await borrow?.(path);
    return sha256;
  } finally {
    await files.remove(path);
  }
}

function scratchPathOf(take: Take): string {
  return `${take.id}.part`;
}
