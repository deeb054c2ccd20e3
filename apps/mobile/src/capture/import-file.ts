import {
  aspectOf,
  MAX_FILE_BYTES,
  MAX_PHOTO_PIXELS,
  MAX_VIDEO_MS,
  type LibraryContext,
} from '@showfinch/contracts';
import type { CapturePorts } from '../ports/capture-ports';
import type { PickedFile } from '../ports/pickers';
import type { UploadQueue } from '../uploads/upload-queue';
import { newRecordingId, titleFromDate, titleFromFileName } from './new-take';

export type ImportRefusal = 'unreadable' | 'fileTooLarge' | 'videoTooLong' | 'photoTooLarge';

export type ImportOutcome = { id: string } | { name: string; refusal: ImportRefusal };

/** Queues a picked file, unless it is past a limit. Only the server can judge what is inside it. */
export async function importFile(
  { files, clock }: Pick<CapturePorts, 'files' | 'clock'>,
  queue: UploadQueue,
  picked: PickedFile,
  context: LibraryContext,
): Promise<ImportOutcome> {
  const { name, path, width, height } = picked;
  if (path === null) return { name, refusal: 'unreadable' };

  const refusal = brokenLimit(picked, await files.size(path));
  if (refusal) {
    await files.remove(path);
    return { name, refusal };
  }

  const id = newRecordingId();
  try {
    // The system empties a picker's folder whenever it likes.
    await files.move(path, id);
  } catch {
    return { name, refusal: 'unreadable' };
  }

  const createdAt = clock.now();
  queue.add({
    id,
    filePath: id,
    kind: picked.isPhoto ? 'importPhoto' : 'importVideo',
    title: titleFromFileName(name) || titleFromDate(createdAt),
    aspect: width && height ? aspectOf(width, height) : undefined,
    createdAt,
    ...context,
  });
  return { id };
}

function brokenLimit(picked: PickedFile, bytes: number): ImportRefusal | null {
  const { isPhoto, width = 0, height = 0, durationMs = 0 } = picked;
  if (bytes > MAX_FILE_BYTES) return 'fileTooLarge';
  if (durationMs > MAX_VIDEO_MS) return 'videoTooLong';
  return isPhoto && width * height > MAX_PHOTO_PIXELS ? 'photoTooLarge' : null;
}
