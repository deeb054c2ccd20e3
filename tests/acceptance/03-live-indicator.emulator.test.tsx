import {
  aCreatorsPhone,
  awaitRecording,
  openRecorder,
  playedOnLink,
  recordFor,
} from '../../dev/testing/app/capture-steps';
import { countFrom } from '../../dev/testing/video';

test('check 3: Stop in the live indicator ends a screen take and shows Detail', async () => {
  const phone = await aCreatorsPhone();
  await openRecorder(phone, 'Screen');
  const id = await recordFor(phone, 6);

  phone.ports.liveIndicator.tapStop();

  expect(await phone.see((await awaitRecording(id)).shareUrl)).toBeOnTheScreen();
  expect(phone.ports.liveIndicator.shown).toBeNull();
  expect((await playedOnLink(id)).frames).toEqual(countFrom(0, 180));
});
