import { MAX_VIDEO_MS } from '@showfinch/contracts';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { aProcessedUpload } from '../../../../../dev/testing/pipeline';
import { makeMedia, makeVideo } from '../../../../../dev/testing/video';

const TONE = ['-f', 'lavfi', '-i', 'sine=duration=1'];
const firstHalf = (bytes) => bytes.subarray(0, Math.floor(bytes.length / 2));
const indexFirst = async () => readFile(await makeVideo({ output: ['-movflags', '+faststart'] }));

function aJpeg() {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  return sharp({ create: { width: 64, height: 64, channels: 3, noise } })
    .jpeg()
    .toBuffer();
}

async function withoutPictureData() {
  const video = await indexFirst();
  return video.fill(0x55, video.indexOf('mdat') + 4);
}

async function songWithCover() {
  const cover = ['-f', 'lavfi', '-i', 'color=size=64x64:duration=0.04', '-c:v', 'png'];
  return makeMedia('mp4', [TONE, cover, '-disposition:v', 'attached_pic']);
}

async function playlistOfALocalVideo() {
  const video = await makeVideo({ container: 'ts' });
  return Buffer.from(`#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n${video}\n#EXT-X-ENDLIST\n`);
}

async function jpegClaiming400Megapixels() {
  const jpeg = await aJpeg();
  const sizeAt = jpeg.indexOf(Buffer.from('ffc0', 'hex')) + 5;
  jpeg.writeUInt16BE(20_000, sizeAt);
  jpeg.writeUInt16BE(20_000, sizeAt + 2);
  return jpeg;
}

test.each([
  ['an empty file', 'emptyFile', () => Buffer.alloc(0)],
  [
    'a video that lost its index',
    'damagedFile',
    async () => firstHalf(await readFile(await makeVideo())),
  ],
  ['half of a video', 'damagedFile', async () => firstHalf(await indexFirst())],
  ['a video whose picture is garbage', 'damagedFile', withoutPictureData],
  ['half of a photo', 'damagedFile', async () => firstHalf(await aJpeg())],
  ['a song with a cover', 'soundOnly', songWithCover],
  ['a WAV file', 'soundOnly', () => makeMedia('wav', TONE)],
  ['a document', 'unsupportedFile', () => Buffer.from('%PDF-1.7\nNotes for Monday\n')],
  [
    'an SVG',
    'unsupportedFile',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['a playlist', 'unsupportedFile', playlistOfALocalVideo],
  [
    'a concat script',
    'unsupportedFile',
    () => Buffer.from('ffconcat version 1.0\nfile other.mp4\n'),
  ],
  [
    'a video of over two hours',
    'videoTooLong',
    () => makeVideo({ seconds: MAX_VIDEO_MS / 1000 + 200, fps: 0.01, sound: false }),
  ],
  ['a photo of 400 megapixels', 'photoTooLarge', jpegClaiming400Megapixels],
])('%s fails as %s', async (_name, failureReason, makeFile) => {
  const upload = await aProcessedUpload({ file: await makeFile() });
  expect(await upload.open()).toMatchObject({ status: 'failed', failureReason, playbackUrl: null });
});
