import { readFile } from 'node:fs/promises';
import { makeMedia, makeVideo } from '../../../../../dev/testing/video';
import { readMovieLengthMs } from '../movie-length';

async function lengthOf(path: string) {
  const file = await readFile(path);
  return readMovieLengthMs(async (offset, bytes) => file.subarray(offset, offset + bytes));
}

test.each([
  ['an MP4 with its index last', 'mp4', []],
  ['an MP4 with its index first', 'mp4', ['-movflags', '+faststart']],
  ['an MP4 that counts in 64 bits', 'mp4', ['-movie_timescale', 1_000_000]],
  ['a QuickTime movie', 'mov', []],
])('three hours are read from %s', async (_, container, options) => {
  const threeHours = ['-f', 'lavfi', '-i', 'color=size=16x16:rate=1:duration=10800'];
  const path = await makeMedia(container, [threeHours, '-preset', 'ultrafast', options]);

  expect(await lengthOf(path)).toBe(3 * 3_600_000);
});

test('another kind of file has no length', async () => {
  expect(await lengthOf(await makeVideo({ container: 'mkv' }))).toBeUndefined();
});

test('a file of zeros is given up on', async () => {
  expect(await readMovieLengthMs(async (_, bytes) => new Uint8Array(bytes))).toBeUndefined();
});
