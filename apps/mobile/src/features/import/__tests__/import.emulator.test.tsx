import { MAX_VIDEO_MS } from '@showfinch/contracts';
import { partKey } from '@showfinch/functions/src/uploads/parts';
import { readFile } from 'node:fs/promises';
import { FakeCourier } from '../../../../../../dev/stand-ins/capture/background-transfer';
import {
  aCreatorsPhone,
  aVideoFile,
  awaitRecording,
  holdTransfers,
  importFrom,
  playedOnLink,
} from '../../../../../../dev/testing/app/capture-steps';
import { nativeStoreOf } from '../../../../../../dev/testing/app/native-store';
import type { Phone } from '../../../../../../dev/testing/app/phone';
import { localServer } from '../../../../../../dev/testing/server';
import { countFrom, makeMedia, makeVideo } from '../../../../../../dev/testing/video';
import { waitFor } from '../../../../../../dev/testing/wait-for';

function queuedId(phone: Phone, title: string) {
  return waitFor(() => phone.runtime.queue.takes().find((take) => take.title === title)?.id);
}

/** A 2 s video, filled up with a box that players skip. */
async function aVideoOf(fileBytes: number) {
  const video = await readFile(await makeVideo());
  const bytes = Buffer.alloc(fileBytes);
  bytes.set(video);
  bytes.writeUInt32BE(fileBytes - video.length, video.length);
  bytes.write('free', video.length + 4);
  return bytes;
}

test('a video and a photo chosen together both arrive, and both links are copied', async () => {
  const phone = await aCreatorsPhone();
  const picture = await makeMedia('jpg', ['-f', 'lavfi', '-i', 'testsrc', '-frames:v', 1]);
  const photo = { name: 'Board.jpg', bytes: await readFile(picture), isPhoto: true };

  await importFrom(phone, 'Photo library', [await aVideoFile('Demo.mp4'), photo]);

  const ids = [await queuedId(phone, 'Demo'), await queuedId(phone, 'Board')];
  await phone.see('2 links copied');
  const ready = await Promise.all(ids.map((id) => awaitRecording(id, (it) => it.masterReady)));
  expect(ready.map(({ kind }) => kind)).toEqual(['importVideo', 'importPhoto']);
  expect(phone.ports.clipboard.text).toBe(ready.map(({ shareUrl }) => shareUrl).join('\n'));
});

test('a video past the limit is refused by name', async () => {
  const phone = await aCreatorsPhone();
  const file = { ...(await aVideoFile('All hands.mov')), durationMs: MAX_VIDEO_MS + 1 };

  await importFrom(phone, 'Photo library', [file]);

  await phone.see('All hands.mov');
  expect(phone.texts).toContain('A video can be at most 2 hours long.');
});

test('an empty file ends as failed, and Detail says why', async () => {
  const phone = await aCreatorsPhone();

  await importFrom(phone, 'Files', [{ name: 'Nothing.mp4', bytes: new Uint8Array() }]);

  await phone.see('Failed');
  await phone.tap(/Nothing/);
  expect(await phone.see('The file was empty.')).toBeOnTheScreen();
});

test('an import made offline shows in the Library at once', async () => {
  const phone = await aCreatorsPhone();
  await phone.see('No recordings yet');
  phone.ports.network.setOnline(false);

  await importFrom(phone, 'Files', [await aVideoFile('Demo.mp4')]);

  await phone.see(/Its link follows/);
  expect(await phone.see('Upload of Demo')).toBeOnTheScreen();
});

test('a part whose URL has expired is signed anew', async () => {
  const phone = await aCreatorsPhone();
  const { files, clock } = phone.ports;
  const put = files.put.bind(files);
  jest.spyOn(files, 'put').mockImplementationOnce(async (path) => {
    const key = partKey(await queuedId(phone, 'Demo'), 1);
    await put(path, await localServer().objects.signPut(key, await files.size(path), -1));
  });
  await importFrom(phone, 'Files', [await aVideoFile('Demo.mp4')]);
  const { id } = await waitFor(() => phone.runtime.queue.takes().find((take) => take.isWaiting));

  await clock.advance(2000);

  expect((await playedOnLink(id)).frames).toEqual(countFrom(0, 60));
});

test('an import resumes at a launch after its ID token has expired', async () => {
  const phone = await aCreatorsPhone();
  jest.spyOn(phone.ports.files, 'put').mockReturnValueOnce(new Promise(() => undefined));
  await importFrom(phone, 'Files', [await aVideoFile('Demo.mp4')]);
  const id = await queuedId(phone, 'Demo');
  await waitFor(() => jest.mocked(phone.ports.files.put).mock.calls.length);
  await phone.kill();

  phone.expireIdToken();
  phone.launch();

  expect((await playedOnLink(id)).status).toBe('ready');
});

test('the app is kept running in the background for as long as an import is on its way', async () => {
  const phone = await aCreatorsPhone();
  const { backgroundTransfer, clock } = phone.ports;
  holdTransfers(phone, 60_000);
  await importFrom(phone, 'Files', [await aVideoFile('Demo.mp4')]);
  await phone.see('Upload of Demo');
  expect(backgroundTransfer.progress).toMatchObject({ uploadCount: 1, sentBytes: 0 });

  await clock.advance(60_000);

  await phone.seeNo('Upload of Demo');
  expect(backgroundTransfer.progress).toBeNull();
});

test('on iOS a 500 MB import becomes ready with the app gone and no ID token', async () => {
  const phone = await aCreatorsPhone();
  const { files, clock, backgroundTransfer } = phone.ports;
  const courier = new FakeCourier(files, nativeStoreOf(files));
  backgroundTransfer.courier = courier;
  await phone.relaunch();
  holdTransfers(phone, 3_600_000);
  await importFrom(phone, 'Files', [{ name: 'Large.mp4', bytes: await aVideoOf(500_000_000) }]);
  const id = await queuedId(phone, 'Large');
  await waitFor(() => courier.holds(id));

  await phone.kill();
  await clock.advance(3_600_000);

  expect((await playedOnLink(id)).frames).toEqual(countFrom(0, 60));
});
