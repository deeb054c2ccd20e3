import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type { ObjectStore } from '../storage/object-store';
import { findMissingParts, partKey } from '../uploads/parts';
import type { ListedPart } from '../uploads/upload';
import { inParallel } from './in-parallel';

const DOWNLOADS_AT_ONCE = 8;
const WRITE_BUFFER_BYTES = 2 ** 20;

/** Writes an upload's parts into one file, and gives the numbers of the missing or wrong ones. */
export async function joinParts(
  objects: ObjectStore,
  recordingId: string,
  parts: readonly ListedPart[],
  file: string,
): Promise<number[]> {
  const missing = await findMissingParts(objects, recordingId, parts);
  if (missing.length > 0) return missing;

  let fileBytes = 0;
  const placed = parts.map((part) => {
    const start = fileBytes;
    fileBytes += part.bytes;
    return { ...part, start };
  });

  await writeFile(file, '');
  const wrong = await inParallel(placed, DOWNLOADS_AT_ONCE, async ({ number, sha256, start }) => {
    const hash = createHash('sha256');
    const body = await objects.read(partKey(recordingId, number));
    await pipeline(
      body.on('data', (bytes: Buffer) => hash.update(bytes)),
      createWriteStream(file, { flags: 'r+', start, highWaterMark: WRITE_BUFFER_BYTES }),
    );
    return sha256 === null || hash.digest('hex') === sha256 ? [] : [number];
  });
  return wrong.flat();
}
