import { countFrom, makeMedia, makeVideo, readCounters } from '../../../../../../dev/testing/video';
import { masterOf } from './files';

/** Two chunks. Its keyframes, 47 frames apart, fall on no chunk's start. */
const LONG = { seconds: 62, width: 32, height: 32, sound: false, output: ['-g', 47] };

test.each([
  ['an MP4', {}],
  ['an MPEG-TS file', { container: 'ts' }],
  ['a Matroska file', { container: 'mkv' }],
])('the chunks of %s join with every frame once', async (_name, format) => {
  const master = await masterOf(await makeVideo({ ...LONG, ...format }));
  expect(await readCounters(master)).toEqual(countFrom(0, 1860));
});

test('with a variable frame rate, each frame shows until the next, across chunks too', async () => {
  const isStill = (frame) => frame > 1750 && frame < 3640;
  const filter = "select='not(mod(n,7))*not(between(n,1751,3639))+eq(n,3749)'";
  const file = await makeVideo({ ...LONG, seconds: 125, filter, output: ['-g', 47, '-bf', 0] });

  const expected = countFrom(0, 3749).map((frame) => (isStill(frame) ? 1750 : frame - (frame % 7)));
  expect(await readCounters(await masterOf(file))).toEqual([...expected, 3749]);
});

test('a screen that stays still to the end lasts as long as its sound', async () => {
  const sound = 'anullsrc=sample_rate=8000:channel_layout=mono';
  const file = await makeVideo({ ...LONG, sound, filter: 'trim=end_frame=10' });

  const counters = await readCounters(await masterOf(file));

  expect(counters.length / 30).toBeCloseTo(62, 0);
  expect(new Set(counters.slice(9))).toEqual(new Set([9]));
});

test('a GIF, whose frames build on each other, is whole in a later chunk', async () => {
  const video = await makeVideo({ ...LONG, fps: 5 });
  const master = await masterOf(await makeMedia('gif', ['-i', video]));
  const expected = countFrom(0, 1860).map((frame) => Math.floor(frame / 6));
  expect(await readCounters(master)).toEqual(expected);
});

test('a turn made in one chunk still holds in the next', async () => {
  const filter = "hflip=enable='gte(n,1770)',vflip=enable='gte(n,1770)'";
  const file = await makeVideo({ ...LONG, filter });
  const master = await masterOf(file, [{ atMs: 59_000, degrees: 180 }]);
  expect(await readCounters(master)).toEqual(countFrom(0, 1860));
});
