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

/** The file as a writer has left it after `elapsedMs`, with a header that is not yet patched. */
export function openFile({ bytes, durationMs }: Footage, elapsedMs: number): Bytes {
  const media = boxesOf(bytes, 'mdat');
  const [first] = media;
  if (!first) throw new Error('The footage holds no media');

  if (!isFragmented(bytes)) {
    const share = Math.min(1, elapsedMs / durationMs);
    const end = first.start + Math.floor((first.end - first.start) * share);
    return withField(bytes.subarray(0, end), { at: first.start, value: 0 });
  }

  const flushed = media.slice(0, Math.floor(elapsedMs / FRAGMENT_MS)).at(-1);
  const modificationTime = (boxesOf(bytes, 'moov')[0]?.start ?? 0) + 24;
  return withField(bytes.subarray(0, flushed?.end ?? 0), { at: modificationTime, value: 1 });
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

function withField(bytes: Bytes, { at, value }: { at: number; value: number }): Bytes {
  return new Uint8Array(bytes).fill(value, at, at + 4);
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
