import type { Bytes } from './files';

const FRAGMENT_MS = 2000;

/**
 * An MP4 that a stand-in recorder pretends to film. In 2 s fragments it plays wherever it is cut
 * off. With its index last it plays only once it has been written to its end and closed.
 */
export interface Footage {
  bytes: Bytes;
  durationMs: number;
}

interface Box {
  type: string;
  start: number;
  end: number;
}

/** How much of the footage a writer has flushed after `elapsedMs`. */
export function flushedBytes({ bytes, durationMs }: Footage, elapsedMs: number): number {
  const media = boxesOf(bytes, 'mdat');
  const end = isFragmented(bytes)
    ? media.slice(0, Math.floor(elapsedMs / FRAGMENT_MS)).at(-1)?.end
    : (media[0]?.end ?? 0) * Math.min(1, elapsedMs / durationMs);
  return Math.floor(end ?? 0);
}

/** The footage as a camera first writes it: one field of its header is filled in only at Stop. */
export function unpatched({ bytes }: Footage): Bytes {
  const mediaLength = boxesOf(bytes, 'mdat')[0]?.start ?? 0;
  const modificationTime = (boxesOf(bytes, 'moov')[0]?.start ?? 0) + 24;
  const field = isFragmented(bytes) ? modificationTime : mediaLength;
  return new Uint8Array(bytes).fill(1, field, field + 4);
}

/** The file of a take that was stopped after `elapsedMs`. */
export function closedFile({ bytes }: Footage, elapsedMs: number): Bytes {
  if (!isFragmented(bytes)) return bytes;
  const count = Math.max(1, Math.ceil(elapsedMs / FRAGMENT_MS));
  return bytes.subarray(0, boxesOf(bytes, 'mdat').slice(0, count).at(-1)?.end);
}

function isFragmented(bytes: Bytes): boolean {
  return boxesOf(bytes, 'moof').length > 0;
}

function boxesOf(bytes: Bytes, type: string): Box[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const boxes: Box[] = [];
  for (let start = 0; start < bytes.length; start += view.getUint32(start)) {
    const name = String.fromCharCode(...bytes.subarray(start + 4, start + 8));
    boxes.push({ type: name, start, end: start + view.getUint32(start) });
  }
  return boxes.filter((box) => box.type === type);
}
