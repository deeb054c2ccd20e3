import { timeOfFrame } from '@showfinch/contracts';
import { countFrom, makeVideo, readCounters } from '../../../../../../dev/testing/video';
import {
  BEEP_FRAME,
  BEEPS,
  readBeeps,
  readPicture,
  worstDriftMs,
} from '../../../../../../dev/testing/video-checks';
import { ffmpeg, mediaInput } from '../../ffmpeg';
import { writeCut } from '../cut';
import { masterOf, newPath } from './files';

let master;
beforeAll(async () => {
  master = await masterOf(await makeVideo({ seconds: 52, width: 64, height: 36, sound: BEEPS }));
});

async function cut(pairs) {
  const output = newPath();
  await writeCut(
    master,
    pairs.map(([start, end]) => ({ start, end })),
    output,
  );
  return output;
}

/** Checksums of the picture's codec header and of each of its packets. */
async function checksumsOf(file) {
  const list = String(await ffmpeg([mediaInput(file), '-an', '-c', 'copy', '-f', 'framemd5', '-']));
  const [header, ...packets] = list.match(/[0-9a-f]{32}/g);
  return { header, packets };
}

test.each([
  ['a trim', [[41, 200]]],
  [
    'five segments',
    [
      [0, 17],
      [29, 95],
      [121, 150],
      [151, 152],
      [239, 331],
    ],
  ],
  [
    'a cut inside one second',
    [
      [0, 65],
      [80, 120],
    ],
  ],
  [
    'a segment inside one second',
    [
      [0, 30],
      [65, 80],
    ],
  ],
  [
    'cuts on keyframes',
    [
      [30, 90],
      [150, 180],
    ],
  ],
  [
    'the last frame',
    [
      [0, 30],
      [1559, 1560],
    ],
  ],
])('the frames are exact for %s', async (_name, pairs) => {
  const expected = pairs.flatMap(([start, end]) => countFrom(start, end));
  expect(await readCounters(await cut(pairs))).toEqual(expected);
});

describe('a trim from frame 41', () => {
  let trim;
  beforeAll(async () => {
    trim = await cut([[41, 200]]);
  });

  test('copies every frame from the next keyframe on', async () => {
    const [original, edited] = await Promise.all([master, trim].map(checksumsOf));
    expect(edited.packets.slice(60 - 41)).toEqual(original.packets.slice(60, 200));
  });

  test("encodes its edge with the master's codec header", async () => {
    const [original, edited] = await Promise.all([master, trim].map(checksumsOf));
    expect(edited.header).toBe(original.header);
  });
});

describe('after 50 cuts', () => {
  // Every fifth range starts between keyframes, and each has one beep.
  const pairs = countFrom(0, 51).map((n) => [
    30 * n + (n % 5 === 0 ? 7 : 0),
    30 * n + 23 + (n % 6),
  ]);
  let edited;
  let counters;
  beforeAll(async () => {
    edited = await cut(pairs);
    counters = await readCounters(edited);
  });

  test('the sound is within 40 ms of the picture', async () => {
    const beepFrames = [...counters.keys()].filter((frame) => counters[frame] % 30 === BEEP_FRAME);
    expect(worstDriftMs(await readBeeps(edited), beepFrames.map(timeOfFrame))).toBeLessThan(40);
  });

  test('the picture starts at zero and still runs at exactly 30 frames a second', async () => {
    const steady = { start_pts: 0, r_frame_rate: '30/1', avg_frame_rate: '30/1' };
    expect(await readPicture(edited)).toMatchObject(steady);
  });
});
