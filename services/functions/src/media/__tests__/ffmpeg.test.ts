import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { makeVideo } from '../../../../../dev/testing/video';
import { ffmpeg, mediaInput } from '../ffmpeg';

const decode = (source) => ffmpeg([mediaInput(source), '-f', 'null', '-']);

test('a missing ffmpeg fails by its name', async () => {
  const path = jest.replaceProperty(process.env, 'PATH', __dirname);
  const attempt = ffmpeg(['-version']).finally(() => path.restore());
  await expect(attempt).rejects.toThrow('ffmpeg could not start');
});

describe('a store that fails halfway through a download', () => {
  let store;
  let failure;

  beforeAll(async () => {
    const video = await readFile(await makeVideo({ seconds: 6, fragmented: true }));
    store = createServer((_request, response) => {
      response.writeHead(200, { 'Content-Length': video.length });
      response.write(video.subarray(0, video.length / 2), () => response.destroy());
    });
    await once(store.listen(0, '127.0.0.1'), 'listening');
    const url = `http://127.0.0.1:${store.address().port}/video?signature=secret`;
    failure = await decode(url).catch((error) => error);
  });
  afterAll(() => store.close());

  test('fails the run, where ffmpeg alone would keep half a video', () => {
    expect(failure.message).toContain('could not read from the store');
  });

  test("leaves the URL's signature out of the error", () => {
    expect(failure.message).not.toContain('secret');
  });
});
