import { fireEvent } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { resizeWindow, type Phone } from '../../../../../../dev/testing/app/phone';
import { aPhoneWatching, videoLoaded } from '../../../../../../dev/testing/app/watching';
import { aTeamVideo, giveInsights } from '../../../../../../dev/testing/team-video';
import { aTranscript } from '../../../../../../dev/testing/transcript';
import { waitFor } from '../../../../../../dev/testing/wait-for';

let video: Awaited<ReturnType<typeof aTeamVideo>>;

beforeAll(async () => {
  video = await aTeamVideo({ title: 'Sprint review' });
  await giveInsights(video.recording.id, {
    transcript: aTranscript(['Hello.', 'Goodbye.'], 30_000),
  });
});

const linkTo42 = () => `${video.recording.shareUrl}?t=42`;
const watchFrom42 = () => aPhoneWatching(linkTo42(), video.member);

async function cast(phone: Phone) {
  phone.ports.cast.devices.push({ id: 'tv', name: 'Sample TV' });
  await phone.tap('Play on a TV');
  await phone.tap('Sample TV');
  await waitFor(() => phone.ports.cast.tv.current()?.isLoaded);
  return phone.ports.cast.tv;
}

test('a link with a moment plays from there', async () => {
  const phone = await watchFrom42();

  expect(phone.ports.video.current()).toMatchObject({ positionMs: 42_000, isPaused: false });
});

test('the same link opened again goes back to its moment', async () => {
  const phone = await watchFrom42();
  await phone.tap('Forward 10 seconds');
  await phone.see('0:52');

  phone.ports.links.open(linkTo42());

  await phone.see('0:42');
  expect(phone.ports.video.current()?.positionMs).toBe(42_000);
});

test.each([
  ['Pause', { isPaused: true }],
  ['Rewind 10 seconds', { positionMs: 32_000 }],
  ['Picture in picture', { isFloating: true }],
])('%s drives the video', async (control, result) => {
  const phone = await watchFrom42();

  await phone.tap(control);

  expect(phone.ports.video.current()).toMatchObject(result);
});

test('the scrubber seeks to where the finger lifts', async () => {
  const phone = await watchFrom42();
  fireEvent(await phone.see('Position'), 'layout', { nativeEvent: { layout: { width: 200 } } });
  await new Promise(setImmediate);

  fireGestureHandler(getByGestureTestId('scrub'), [{ x: 140 }, { x: 90 }, { x: 50 }]);

  expect(phone.ports.video.current()?.positionMs).toBe(15_000);
});

test('a chosen speed reaches the video', async () => {
  const phone = await watchFrom42();

  await phone.tap('Playback speed, 1×');
  await phone.tap('1.5×');

  expect(phone.ports.video.current()?.rate).toBe(1.5);
});

test('full screen and turning the phone do not load the video again', async () => {
  const phone = await watchFrom42();
  const source = phone.ports.video.current()?.source;

  await phone.tap('Full screen');
  resizeWindow(844, 390);

  await phone.seeNo('Comments');
  expect(phone.ports.video.current()?.source).toBe(source);
});

test('Back leaves full screen, not the video', async () => {
  const phone = await watchFrom42();
  await phone.tap('Full screen');

  await phone.tap('Back');

  expect(await phone.see('Full screen')).toBeOnTheScreen();
});

test('captions that were turned on still show after a relaunch', async () => {
  const phone = await watchFrom42();
  await phone.tap('Turn captions on');

  await phone.relaunch();
  phone.ports.links.open(linkTo42());

  expect(await phone.see('Goodbye.')).toBeOnTheScreen();
});

test('a link to the playhead can be copied', async () => {
  const phone = await watchFrom42();
  await phone.ports.video.playTo(47_900);

  await phone.tap('Details');
  await phone.tap('Copy link at 0:47');

  expect(phone.ports.clipboard.text).toBe(`${video.recording.shareUrl}?t=47`);
});

test('the video file goes to the share sheet under its title', async () => {
  const phone = await watchFrom42();

  await phone.tap('Details');
  await phone.tap('Save or send the video');

  const offered = await waitFor(() => phone.ports.shareSheet.offered[0]);
  expect(offered).toMatchObject({ fileName: 'Sprint review.mp4' });
});

describe('casting', () => {
  test('with no receiver, "No devices" shows', async () => {
    const phone = await watchFrom42();

    await phone.tap('Play on a TV');

    expect(await phone.see('No devices')).toBeOnTheScreen();
  });

  test('the TV takes over from the phone at the playhead', async () => {
    const phone = await watchFrom42();
    await phone.ports.video.playTo(45_000);

    const tv = await cast(phone);

    expect(tv.current()).toMatchObject({ positionMs: 45_000, isPaused: false });
    expect(phone.ports.video.current()).toBeNull();
  });

  test('the controls drive the TV', async () => {
    const phone = await watchFrom42();
    const tv = await cast(phone);

    await phone.tap('Turn captions on');
    await phone.see('Turn captions off');
    await phone.tap('Rewind 10 seconds');
    await phone.tap('Pause');

    expect(tv.current()).toMatchObject({
      positionMs: 32_000,
      isPaused: true,
      showsCaptions: true,
      captionsUrl: expect.stringContaining('.vtt'),
    });
  });

  test('the phone goes on from where the TV got to', async () => {
    const phone = await watchFrom42();
    const tv = await cast(phone);
    await tv.playTo(55_000);

    await phone.tap('Play on a TV');
    await phone.tap('Stop casting to Sample TV');

    await videoLoaded(phone);
    expect(phone.ports.video.current()?.positionMs).toBe(55_000);
  });
});
