import { MAX_FILE_BYTES, MAX_VIDEO_MS } from '@showfinch/contracts';

const MEBIBYTE = 2 ** 20;

// A take is checked once a cut, and its file still has to be closed, so it stops a little early.
export const LONGEST_TAKE_MS = MAX_VIDEO_MS - 10_000;
export const LARGEST_TAKE_BYTES = MAX_FILE_BYTES - 64 * MEBIBYTE;

/** Leaves room for the file's index, one part's copy and the queue's rows. */
export const FULL_DISK_BYTES = 100 * MEBIBYTE;
/** About a quarter of an hour of video. */
const LOW_DISK_BYTES = 600 * MEBIBYTE;

export type DiskSpace = 'enough' | 'low' | 'full';

export function diskSpaceOf(freeBytes: number): DiskSpace {
  if (freeBytes < FULL_DISK_BYTES) return 'full';
  return freeBytes < LOW_DISK_BYTES ? 'low' : 'enough';
}

export function hasReachedLimit(elapsedMs: number, writtenBytes: number): boolean {
  return elapsedMs >= LONGEST_TAKE_MS || writtenBytes >= LARGEST_TAKE_BYTES;
}
