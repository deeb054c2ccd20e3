import {
  aCreatorsPhone,
  awaitRecording,
  film,
  openRecorder,
  playedOnLink,
  recordFor,
  storedPartsReach,
} from '../../dev/testing/app/capture-steps';
import { visitLink } from '../../dev/testing/share-link';
import { countFrom } from '../../dev/testing/video';

test('check 2: a 20 s camera take shows its link at Stop, plays there and gets ready', async () => {
  const phone = await aCreatorsPhone();
  await openRecorder(phone, 'Camera');
  const id = await recordFor(phone, 20);
  const { shareUrl } = await awaitRecording(id);
  await storedPartsReach(id, 4);
  await phone.see('0:20');

  await phone.tap('Stop');

  await phone.see('Delete');
  expect(phone.texts).toContain(shareUrl);
  const { media } = await visitLink(shareUrl, { until: 'video' });
  expect(media?.durationSeconds).toBeCloseTo(20, 0);
  expect((await awaitRecording(id)).status).toBe('ready');
  expect(await phone.see('Play')).toBeOnTheScreen();
});

test('a take sent before its header was patched has all 600 frames in order', async () => {
  const phone = await aCreatorsPhone();
  film(phone, { seconds: 20, fragmented: false });
  await openRecorder(phone, 'Camera');
  const id = await recordFor(phone, 20);
  await storedPartsReach(id, 4);

  await phone.tap('Stop');

  expect((await playedOnLink(id)).frames).toEqual(countFrom(0, 600));
});
