import {
  aCreatorsPhone,
  film,
  openRecorder,
  playedOnLink,
  recordFor,
} from '../../dev/testing/app/capture-steps';
import { resizeWindow } from '../../dev/testing/app/phone';
import { countFrom } from '../../dev/testing/video';

test('check 12: a take begun folded stays portrait, and its preview upright, when unfolded', async () => {
  const phone = await aCreatorsPhone();
  await openRecorder(phone, 'Camera');
  const id = await recordFor(phone, 2);
  const openedFolded = phone.ports.camera.opened;

  resizeWindow(900, 840);
  await phone.ports.clock.advance(2000);

  // The camera keeps its own picture upright, for as long as the app leaves it open.
  await phone.see('0:04');
  expect(phone.ports.camera.opened).toBe(openedFolded);
  expect(phone.view.getByTestId('camera-preview')).toBeVisible();
  await phone.tap('Stop');
  expect(await playedOnLink(id)).toMatchObject({ aspect: 'portrait', frames: countFrom(0, 120) });
});

test('a take turned upside down halfway comes out upright', async () => {
  const phone = await aCreatorsPhone();
  film(phone, { seconds: 4, filter: "hflip=enable='gte(t,2)',vflip=enable='gte(t,2)'" });
  await openRecorder(phone, 'Camera');
  const id = await recordFor(phone, 2);

  phone.ports.camera.turnTo(90);
  resizeWindow(844, 390);
  phone.ports.camera.turnTo(180);
  await phone.ports.clock.advance(2000);
  await phone.tap('Stop');

  expect((await playedOnLink(id)).frames).toEqual(countFrom(0, 120));
});
