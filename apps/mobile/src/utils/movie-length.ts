/** Gives that many bytes of a file, or those up to its end. */
type ReadBytes = (offset: number, bytes: number) => Promise<Uint8Array>;

/** Enough for a box's size and name, and for a movie header as far as its length. */
const HEAD_BYTES = 40;
/** A movie's header is among its first few boxes, so any other file is soon given up on. */
const MOST_BOXES = 32;
const UNKNOWN = 0xffffffff;

/** The length that an MP4 or QuickTime file states in its header, if it does. */
export async function readMovieLengthMs(read: ReadBytes): Promise<number | undefined> {
  let offset = 0;
  for (let count = 0; count < MOST_BOXES; count += 1) {
    const head = await read(offset, HEAD_BYTES);
    if (head.length < HEAD_BYTES) return undefined;
    const box = new DataView(head.buffer, head.byteOffset, HEAD_BYTES);
    const name = String.fromCharCode(...head.subarray(4, 8));
    if (name === 'mvhd') return lengthIn(box);
    // The header lies inside `moov`, so that box is entered where the others are skipped.
    offset += name === 'moov' ? 8 : sizeOf(box);
  }
  return undefined;
}

/** A size of 1 means that the real one follows the name. */
function sizeOf(box: DataView): number {
  return box.getUint32(0) === 1 ? uint64At(box, 8) : box.getUint32(0);
}

function lengthIn(header: DataView): number | undefined {
  const hasLongFields = header.getUint8(8) === 1;
  const at = hasLongFields ? 32 : 24;
  const ticksPerSecond = header.getUint32(at - 4);
  if (ticksPerSecond === 0 || header.getUint32(at) === UNKNOWN) return undefined;
  const ticks = hasLongFields ? uint64At(header, at) : header.getUint32(at);
  return (ticks / ticksPerSecond) * 1000;
}

function uint64At(view: DataView, at: number): number {
  return view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);
}
