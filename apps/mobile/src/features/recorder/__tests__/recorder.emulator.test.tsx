import { recordingPrefix } from '@showfinch/functions/src/storage/object-store';
import { call, refusalOf } from '../../../../../../dev/testing/api';
import {
  aCreatorsPhone,
  awaitRecording,
  openRecorder,
  recordFor,
  storedPartsReach,
} from '../../../../../../dev/testing/app/capture-steps';
import { nativeStoreOf } from '../../../../../../dev/testing/app/native-store';
import { aPhone } from '../../../../../../dev/testing/app/phone';
import { aTeam } from '../../../../../../dev/testing/builders';
import { localServer } from '../../../../../../dev/testing/server';
import { waitFor } from '../../../../../../dev/testing/wait-for';

test('a take goes to the space that the Recorder names', async () => {
  const { owner, spaceId } = await aTeam(localServer());
  const phone = await aPhone(owner);
  await phone.tap('General');
  await openRecorder(phone, 'Screen');
  await phone.see('Saves to General');

  const id = await recordFor(phone, 0);

  expect((await awaitRecording(id)).spaceId).toBe(spaceId);
});

test('a denied camera is explained, with a way to the system settings', async () => {
  const phone = await aCreatorsPhone();
  phone.ports.permissions.answer = 'denied';
  await openRecorder(phone, 'Camera');
  await phone.see('Camera access is off');

  await phone.tap('Open settings');

  expect(phone.ports.links.hasOpenedSystemSettings).toBe(true);
  expect(phone.view.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('the camera follows the choice of side and microphone', async () => {
  const phone = await aCreatorsPhone();
  await openRecorder(phone, 'Camera');

  await phone.tap('Use the back camera');
  await phone.tap('Turn the microphone off');

  await phone.see('Turn the microphone on');
  expect(phone.ports.camera.opened).toMatchObject({ facing: 'back', withMicrophone: false });
});

test('low space is flagged before Start', async () => {
  const phone = await aCreatorsPhone();
  phone.ports.files.capacityBytes = 300 * 2 ** 20;

  await openRecorder(phone, 'Screen');

  await phone.see(/Storage is low/);
  expect(phone.view.getByRole('button', { name: 'Start' })).toBeEnabled();
});

test('a take cannot start on a full disk', async () => {
  const phone = await aCreatorsPhone();
  phone.ports.files.capacityBytes = 0;

  await openRecorder(phone, 'Screen');

  await phone.see(/Storage is full/);
  expect(phone.view.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('after Discard the link is dead, and the parts are gone from phone and server', async () => {
  const phone = await aCreatorsPhone();
  await openRecorder(phone, 'Camera');
  const id = await recordFor(phone, 6);
  await storedPartsReach(id, 1);
  const { shareSlug } = await awaitRecording(id);

  await phone.tap('Discard');
  await phone.tap('Discard take');

  await waitFor(() => !phone.runtime.queue.has(id));
  expect(await refusalOf(call('openRecording', { shareSlug }))).toBe('notFound');
  expect(await localServer().objects.list(recordingPrefix(id))).toEqual([]);
  expect(phone.ports.files.paths).toEqual([]);
});

test('leaving during a camera take asks first, and the take goes on', async () => {
  const phone = await aCreatorsPhone();
  await openRecorder(phone, 'Camera');
  await recordFor(phone, 1);

  await phone.tap('Leave the recorder');
  await phone.tap('Cancel');
  await phone.ports.clock.advance(1000);

  expect(await phone.see('0:02')).toBeOnTheScreen();
});

test('Back from the Detail that Stop opened leads to the Library', async () => {
  const phone = await aCreatorsPhone();
  await openRecorder(phone, 'Camera');
  await recordFor(phone, 1);
  await phone.tap('Stop');

  await phone.tap('Back');

  expect(await phone.see('New recording')).toBeOnTheScreen();
});

test('a link opened during a camera take stops it and keeps it', async () => {
  const phone = await aCreatorsPhone();
  await openRecorder(phone, 'Camera');
  const id = await recordFor(phone, 2);

  phone.ports.links.open('showfinch://s/AnotherOne');

  expect(await phone.see((await awaitRecording(id)).shareUrl)).toBeOnTheScreen();
  expect(phone.ports.camera.opened).toBeNull();
});

test('the Recorder opens in the mode that was used last', async () => {
  const phone = await aCreatorsPhone();
  await openRecorder(phone, 'Camera');
  await phone.relaunch();

  await phone.tap('Record');

  expect(await phone.see('Use the back camera')).toBeOnTheScreen();
});

test('the timer stands still between Pause and Resume', async () => {
  const phone = await aCreatorsPhone();
  await openRecorder(phone, 'Camera');
  await recordFor(phone, 1);

  await phone.tap('Pause');
  await phone.ports.clock.advance(60_000);
  await phone.tap('Resume');
  await phone.ports.clock.advance(1000);

  expect(await phone.see('0:02')).toBeOnTheScreen();
});

test('a bar leads back to a screen take from other screens', async () => {
  const phone = await aCreatorsPhone();
  await openRecorder(phone, 'Screen');
  await recordFor(phone, 1);
  await phone.tap('Leave the recorder');

  await phone.tap('Back to the recorder');

  expect(await phone.see('Your screen is being recorded')).toBeOnTheScreen();
});

test('the way back leaves no screen with a player under the Recorder', async () => {
  const phone = await aCreatorsPhone();
  await openRecorder(phone, 'Screen');
  const id = await recordFor(phone, 1);
  phone.ports.links.open(`showfinch://recording/${id}`);
  await phone.see('Delete');

  await phone.tap('Back to the recorder');
  await phone.tap('Leave the recorder');

  expect(await phone.see('New recording')).toBeOnTheScreen();
});

test("a broadcast's Stop opens Detail from a cold start", async () => {
  const phone = await aCreatorsPhone();
  const { screenRecorder, files, links } = phone.ports;
  screenRecorder.store = nativeStoreOf(files);
  await openRecorder(phone, 'Screen');
  const id = await recordFor(phone, 2);
  await phone.kill();

  screenRecorder.stop();
  links.open(`showfinch://recording/${id}`);
  phone.launch();

  const { shareUrl } = await awaitRecording(id, ({ status }) => status === 'ready');
  expect(await phone.see(shareUrl)).toBeOnTheScreen();
});
