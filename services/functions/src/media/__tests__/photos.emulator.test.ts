import { join } from 'node:path';
import sharp from 'sharp';
import { aProcessedUpload } from '../../../../../dev/testing/pipeline';
import { makeMedia, makeVideo } from '../../../../../dev/testing/video';
import { download, readImageCounter } from '../../../../../dev/testing/video-checks';

const COUNTER = 19;

/** A 160×90 picture of `COUNTER`. */
const aPicture = async () =>
  sharp(
    await makeMedia('png', [
      '-i',
      await makeVideo(),
      '-vf',
      `trim=start_frame=${COUNTER}`,
      '-frames:v',
      1,
    ]),
  );

async function importPhoto(file, kind = 'importPhoto') {
  const upload = await aProcessedUpload({ kind, file });
  const opened = await upload.open();
  return { upload, opened, served: await download(opened.playbackUrl) };
}

describe('a JPEG stored sideways, with a location, and sent as a video', () => {
  let photo;
  beforeAll(async () => {
    const sideways = sharp(await (await aPicture()).rotate(270).toBuffer())
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 28/1 36/1' } })
      .withMetadata({ orientation: 6 });
    photo = await importPhoto(await sideways.jpeg().toBuffer(), 'importVideo');
  });

  test('becomes a photo of its true shape', () => {
    expect(photo.opened).toMatchObject({
      kind: 'importPhoto',
      aspect: 'landscape',
      masterReady: true,
    });
  });

  test('is served upright', async () => {
    expect(await readImageCounter(photo.served)).toBe(COUNTER);
  });

  test('is served without metadata, as is its thumbnail', async () => {
    for (const image of [photo.served, await download(photo.opened.thumbnailUrl)]) {
      expect(await sharp(image).metadata()).not.toHaveProperty('exif');
    }
  });

  test('has its original deleted from the store', async () => {
    expect(await photo.upload.leftovers()).toEqual([]);
  });
});

test('a screenshot keeps its transparency', async () => {
  const { served } = await importPhoto(await (await aPicture()).ensureAlpha(0.5).png().toBuffer());
  expect(await sharp(served).metadata()).toMatchObject({ format: 'png', hasAlpha: true });
});

test('a HEIC photo becomes a JPEG', async () => {
  const { served } = await importPhoto(join(__dirname, 'counter-19.heic'));
  expect(await sharp(served).metadata()).toMatchObject({ format: 'jpeg' });
  expect(await readImageCounter(served)).toBe(COUNTER);
});

test('a GIF of one frame is a photo', async () => {
  const { opened } = await importPhoto(await (await aPicture()).gif().toBuffer());
  expect(opened).toMatchObject({ kind: 'importPhoto' });
});

test.each(['gif', 'webp', 'apng'])(
  'an animated %s sent as a photo becomes a video',
  async (format) => {
    const animation = await makeMedia(format, ['-i', await makeVideo({ fps: 5, sound: false })]);
    const { opened } = await importPhoto(animation);
    expect(opened).toMatchObject({ kind: 'importVideo', durationMs: 2000 });
  },
);
