import { MAX_FILE_BYTES, type PartSize } from '@showfinch/contracts';
import { Refusal } from '../core/refusal';
import { recordingPrefix, type ObjectStore } from '../storage/object-store';

export function partsPrefix(recordingId: string): string {
  return `${recordingPrefix(recordingId)}parts/`;
}

/** The number is padded so that the store lists parts in order. */
export function partKey(recordingId: string, number: number): string {
  return partsPrefix(recordingId) + String(number).padStart(4, '0');
}

export async function listParts(objects: ObjectStore, recordingId: string): Promise<PartSize[]> {
  const prefix = partsPrefix(recordingId);
  const stored = await objects.list(prefix);
  return stored.map(({ key, bytes }) => ({ number: Number(key.slice(prefix.length)), bytes }));
}

/** The numbers of those parts that the store lacks, or holds in another size. */
export async function findMissingParts(
  objects: ObjectStore,
  recordingId: string,
  parts: readonly PartSize[],
): Promise<number[]> {
  const stored = await listParts(objects, recordingId);
  const sizes = new Map(stored.map(({ number, bytes }) => [number, bytes]));
  return parts
    .filter(({ number, bytes }) => sizes.get(number) !== bytes)
    .map(({ number }) => number);
}

export function requireWithinFileLimit(partSizes: readonly number[]): void {
  const fileBytes = partSizes.reduce((total, bytes) => total + bytes, 0);
  if (fileBytes > MAX_FILE_BYTES) throw new Refusal('fileTooLarge');
}
