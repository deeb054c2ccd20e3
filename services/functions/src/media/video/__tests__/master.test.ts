import { readFile } from 'node:fs/promises';
import { countFrom, makeMedia, makeVideo, readCounters } from '../../../../../../dev/testing/video';
import {
  BEEPS,
  readBeeps,
  readPicture,
  worstDriftMs,
} from '../../../../../../dev/testing/video-checks';
import { ffmpeg } from '../../ffmpeg';
import { fileOf, masterOf } from './files';

const firstFrameOf = (file, format) =>
  ffmpeg(['-i', file, '-frames:v', 1, '-pix_fmt', format, '-f', 'rawvideo', '-']);

describe('picture', () => {
  test.each([
    [2400, 1200, 1920, 960],
    [1200, 1600, 1080, 1440],
    [161, 121, 162, 122],
  ])('%d×%d becomes %d×%d', async (width, height, masterWidth, masterHeight) => {
    const file = await makeVideo({ width, height, seconds: 0.1, container: 'webm', sound: false });
    const picture = await readPicture(await masterOf(file));
    expect([picture.width, picture.height]).toEqual([masterWidth, masterHeight]);
  });

  test('a video stored sideways, with a note to rotate it, comes out upright', async () => {
    const sideways = await makeVideo({ filter: 'transpose=clock', sound: false });
    const file = await makeMedia('mp4', ['-i', sideways, '-c', 'copy', '-metadata:s', 'rotate=90']);

    const master = await masterOf(file);

    expect(await readPicture(master)).toMatchObject({ width: 160, height: 90 });
    expect(await readCounters(master)).toEqual(countFrom(0, 60));
  });

  test.each([
    [
      'HLG',
      ['-colorspace', 'bt2020nc', '-color_primaries', 'bt2020', '-color_trc', 'arib-std-b67'],
    ],
    ['PQ with no other tag', ['-color_trc', 'smpte2084']],
  ])('10-bit %s becomes 8-bit BT.709', async (_name, tags) => {
    const file = await makeVideo({ sound: false, output: ['-pix_fmt', 'yuv420p10le', tags] });

    const master = await masterOf(file);

    expect(await readPicture(master)).toMatchObject({
      pix_fmt: 'yuv420p',
      color_transfer: 'bt709',
    });
    expect(await readCounters(master)).toEqual(countFrom(0, 60));
  });

  test("a Display P3 screen's colours look the same in BT.709", async () => {
    const file = await makeMedia('mp4', [
      ['-f', 'lavfi', '-i', 'color=0x50B450:size=64x64:duration=0.2,format=rgb24'],
      ['-vf', 'scale=out_color_matrix=bt709,format=yuv420p'],
      ['-colorspace', 'bt709', '-color_primaries', 'smpte432'],
    ]);
    const [red, green] = await firstFrameOf(await masterOf(file), 'rgb24');
    // The same green needs less red in the smaller gamut.
    expect(red).toBeLessThan(0x50 - 30);
    expect(Math.abs(green - 0xb4)).toBeLessThan(10);
  });

  test('interlaced video loses its comb', async () => {
    const output = ['-flags', '+ildct', '-top', 1];
    const filter = 'tinterlace=interleave_top';
    const file = await makeVideo({
      fps: 60,
      height: 96,
      sound: false,
      container: 'ts',
      filter,
      output,
    });

    const pixels = await firstFrameOf(await masterOf(file), 'gray');

    // The first cell is black in one field and white in the other.
    expect(Math.abs(pixels[10 * 160 + 20] - pixels[11 * 160 + 20])).toBeLessThan(30);
  });

  test('a picture that changes size midway is fitted into the first size', async () => {
    const stream = { container: 'ts', sound: false };
    const wide = await makeVideo({ ...stream, seconds: 6, output: ['-bf', 0] });
    const continuing = ['-bf', 0, '-output_ts_offset', 6, '-mpegts_flags', 'initial_discontinuity'];
    const tall = await makeVideo({ ...stream, width: 90, height: 160, output: continuing });
    const file = await fileOf(Buffer.concat([await readFile(wide), await readFile(tall)]));

    const counters = await readCounters(await masterOf(file), { width: 52, height: 90 });

    // ffmpeg repeats one frame where the size changes.
    expect(counters.slice(180)).toEqual(expect.arrayContaining(countFrom(0, 59)));
  });
});

describe('turns', () => {
  const PORTRAIT = { width: 90, height: 160, seconds: 3, sound: false };

  /** What a sensor records when the phone is turned for the middle second. */
  const turnedBy = (rotation) =>
    `split[still][moved];[moved]${rotation},scale=90:160[turned];[still][turned]overlay=enable='between(t,0.99,1.99)'`;

  test.each([
    [90, 'transpose=cclock', { width: 90, height: 52 }],
    [180, 'hflip,vflip', { width: 90, height: 160 }],
    [270, 'transpose=clock', { width: 90, height: 52 }],
  ])(
    'a take turned by %d° stays upright in its starting shape',
    async (degrees, rotation, area) => {
      const file = await makeVideo({ ...PORTRAIT, filter: turnedBy(rotation) });

      const master = await masterOf(file, [
        { atMs: 1000, degrees },
        { atMs: 2000, degrees: 0 },
      ]);

      const turned = (await readCounters(master, area)).slice(30, 60);
      expect((await readCounters(master)).toSpliced(30, 30, ...turned)).toEqual(countFrom(0, 90));
      expect(await readPicture(master)).toMatchObject({ width: 90, height: 160 });
    },
  );
});

describe('sound', () => {
  test('sound that starts late or drops out stays with its picture', async () => {
    const output = ['-af', "aselect='between(t,0.3,1)+gt(t,1.4)'"];
    const file = await makeVideo({ seconds: 3, sound: BEEPS, container: 'mkv', output });
    const beeps = await readBeeps(await masterOf(file));
    expect(worstDriftMs(beeps, [667, 1667, 2667])).toBeLessThan(40);
  });

  test("a screen's sound and the microphone, in two tracks, are both heard", async () => {
    const file = await makeMedia('mp4', [
      ['-i', await makeVideo({ sound: BEEPS }), '-filter_complex', '[0:a]adelay=200[late]'],
      ['-map', '0', '-map', '[late]', '-c:v', 'copy', '-disposition:a', 'default', '-t', 2],
    ]);
    const beeps = await readBeeps(await masterOf(file));
    expect(worstDriftMs(beeps, [667, 867, 1667, 1867])).toBeLessThan(40);
  });
});
