import { mediaInput, streamOutput } from '../ffmpeg';

const SAMPLE_RATE = 16_000;
const SAMPLE_BYTES = 2;

/** How loud a video's sound is, in decibels, for each stretch of `windowMs` from its start. */
export async function readLevels(video: string, windowMs: number): Promise<number[]> {
  const windowBytes = (SAMPLE_BYTES * SAMPLE_RATE * windowMs) / 1000;
  const output = streamOutput('ffmpeg', [
    [mediaInput(video), '-vn', '-af', `aresample=${SAMPLE_RATE}:async=1:first_pts=0`],
    ['-ac', 1, '-f', 's16le', '-flush_packets', 0, '-'],
  ]);
  const levels: number[] = [];
  let unread = Buffer.alloc(0);
  for await (const bytes of output) {
    unread = Buffer.concat([unread, bytes]);
    while (unread.length >= windowBytes) {
      levels.push(decibelsOf(unread.subarray(0, windowBytes)));
      unread = unread.subarray(windowBytes);
    }
  }
  return levels;
}

/** Digital silence is 0, and the loudest sound about 90. */
function decibelsOf(samples: Buffer): number {
  let power = 0;
  for (let at = 0; at < samples.length; at += SAMPLE_BYTES) power += samples.readInt16LE(at) ** 2;
  return 10 * Math.log10(1 + (power * SAMPLE_BYTES) / samples.length);
}
