import { sweepUploads } from '@showfinch/functions/src/uploads/sweep-uploads';
import { uploadOf } from '@showfinch/functions/src/uploads/upload';
import { Timestamp } from 'firebase-admin/firestore';
import {
  aCreatorsPhone,
  awaitRecording,
  holdTransfers,
  openRecorder,
  playedOnLink,
  recordFor,
  storedPartsReach,
} from '../../../../../../dev/testing/app/capture-steps';
import { aPhone } from '../../../../../../dev/testing/app/phone';
import { localServer } from '../../../../../../dev/testing/server';
import { aUser } from '../../../../../../dev/testing/users';
import { countFrom } from '../../../../../../dev/testing/video';
import { signOut } from '../../../services/session-service';

async function aCameraTake(seconds: number) {
  const phone = await aCreatorsPhone();
  await openRecorder(phone, 'Camera');
  return { phone, id: await recordFor(phone, seconds) };
}

test('a take whose app is killed at 17 s plays 16 s on the same link', async () => {
  const { phone, id } = await aCameraTake(17);
  const { shareUrl } = await awaitRecording(id);
  await storedPartsReach(id, 3);

  await phone.relaunch();

  await phone.see(/Showfinch closed during this take/);
  expect(await playedOnLink(id)).toMatchObject({ shareUrl, frames: countFrom(0, 480) });
});

test('a call stops the take, which is kept, and the user is told', async () => {
  const { phone, id } = await aCameraTake(6);

  phone.ports.camera.interrupt();

  await phone.see(/Recording was interrupted/);
  expect((await playedOnLink(id)).frames).toEqual(countFrom(0, 180));
});

test('a disk that fills at the fourth part stops the take, explains and keeps it', async () => {
  const { phone, id } = await aCameraTake(16);

  phone.ports.files.capacityBytes = 50 * 2 ** 20;
  await phone.ports.clock.advance(10_000);

  await phone.see(/stopped because storage is full/);
  expect((await playedOnLink(id)).frames).toEqual(countFrom(0, 600));
});

test('a take that starts offline gets its link when the phone is back', async () => {
  const phone = await aCreatorsPhone();
  await openRecorder(phone, 'Camera');
  phone.ports.network.setOnline(false);
  const id = await recordFor(phone, 6);
  await phone.tap('Stop');
  await phone.see(/Your link will appear/);

  phone.ports.network.setOnline(true);

  const { shareUrl, frames } = await playedOnLink(id);
  expect(await phone.see(shareUrl)).toBeOnTheScreen();
  expect(frames).toEqual(countFrom(0, 180));
});

test('with the microphone denied, a silent video becomes ready', async () => {
  const phone = await aCreatorsPhone();
  phone.ports.permissions.set({ microphone: 'denied' });
  await openRecorder(phone, 'Camera');
  await phone.see(/this video will be silent/);

  const id = await recordFor(phone, 2);
  await phone.tap('Stop');

  expect(await playedOnLink(id)).toMatchObject({ status: 'ready', hasSound: false });
});

test('three takes in a row all arrive with sound, though the first is still uploading', async () => {
  const phone = await aCreatorsPhone();
  holdTransfers(phone, 60_000);

  const ids = [];
  for (const seconds of [6, 4, 2]) {
    await openRecorder(phone, 'Camera');
    ids.push(await recordFor(phone, seconds));
    await phone.tap('Stop');
    await phone.tap('Back');
  }
  await phone.ports.clock.advance(60_000);

  expect(await Promise.all(ids.map(playedOnLink))).toMatchObject(
    [180, 120, 60].map((count) => ({ frames: countFrom(0, count), hasSound: true })),
  );
});

test("another account does not see the first one's take, which waits for its owner", async () => {
  const owner = await aUser(localServer());
  const phone = await aPhone(owner);
  await openRecorder(phone, 'Camera');
  phone.ports.network.setOnline(false);
  const id = await recordFor(phone, 4);

  await signOut(phone.runtime.backend);
  phone.ports.network.setOnline(true);
  await phone.signIn(await aUser(localServer()));

  await phone.see('No recordings yet');
  await signOut(phone.runtime.backend);
  await phone.signIn(owner);
  expect((await awaitRecording(id)).ownerId).toBe(owner.uid);
  expect((await playedOnLink(id)).frames).toEqual(countFrom(0, 120));
});

test('a phone that returns after the sweep delivers the whole take', async () => {
  const { phone, id } = await aCameraTake(10);
  await storedPartsReach(id, 2);
  phone.ports.network.setOnline(false);
  await phone.ports.clock.advance(6000);
  await phone.tap('Stop');
  await phone.see(/^Waiting to resume/);
  await phone.kill();
  await uploadOf(localServer().db, id).update({ dueAt: Timestamp.now() });
  await sweepUploads(localServer());
  await awaitRecording(id, ({ partial, masterReady }) => partial && masterReady);

  phone.ports.network.setOnline(true);
  phone.launch();

  expect(await playedOnLink(id)).toMatchObject({ version: 2, frames: countFrom(0, 480) });
});
