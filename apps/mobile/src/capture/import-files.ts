import {
  aspectOf,
  MAX_FILE_BYTES,
  MAX_PHOTO_PIXELS,
  MAX_VIDEO_MS,
  type LibraryContext,
} from '@showfinch/contracts';
import type { Files } from '../ports/files';
import type { PickedFile } from '../ports/pickers';
import type { Ports } from '../ports/ports';
import type { NewTake } from '../uploads/take';
import type { UploadQueue } from '../uploads/upload-queue';
import { newRecordingId, titleFromDate, titleFromFileName } from './new-take';

type Refusal = 'unreadable' | 'fileTooLarge' | 'videoTooLong' | 'photoTooLarge';

export interface RefusedFile {
  name: string;
  reason: Refusal;
}

/** Queues each picked file that is within the limits. Only the server can judge what is inside. */
export async function importFiles(
  { files, clock }: Pick<Ports, 'files' | 'clock'>,
  queue: UploadQueue,
  picked: PickedFile[],
  context: LibraryContext,
): Promise<{ ids: string[]; refused: RefusedFile[] }> {
  const ids: string[] = [];
  const refused: RefusedFile[] = [];
  for (const file of picked) {
    const take = takeOf(file, context, clock.now());
    const reason = await claim(files, file, take.filePath).catch((): Refusal => 'unreadable');
    if (reason) {
      refused.push({ name: file.name, reason });
    } else {
      queue.add(take);
      ids.push(take.id);
    }
  }
  return { ids, refused };
}

/** Moves a file out of its picker's folder, which the system empties whenever it likes. */
async function claim(files: Files, file: PickedFile, to: string): Promise<Refusal | null> {
  if (file.path === null) return 'unreadable';
  const refusal = brokenLimit(file, await files.size(file.path));
  await (refusal ? files.remove(file.path) : files.move(file.path, to));
  return refusal;
}

function brokenLimit(file: PickedFile, bytes: number): Refusal | null {
  const { isPhoto, width = 0, height = 0, durationMs = 0 } = file;
  if (bytes > MAX_FILE_BYTES) return 'fileTooLarge';
  if (durationMs > MAX_VIDEO_MS) return 'videoTooLong';
  return isPhoto && width * height > MAX_PHOTO_PIXELS ? 'photoTooLarge' : null;
}

function takeOf(file: PickedFile, context: LibraryContext, createdAt: number): NewTake {
  const { name, isPhoto, width, height } = file;
  const id = newRecordingId();
  return {
    id,
    filePath: id,
    kind: isPhoto ? 'importPhoto' : 'importVideo',
    title: titleFromFileName(name) ?? titleFromDate(createdAt),
    aspect: width && height ? aspectOf(width, height) : undefined,
    createdAt,
    ...context,
  };
}
