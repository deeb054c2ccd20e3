import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { useRemoteMediaClient } from 'react-native-google-cast';
import { CastReceiver } from '../cast-receiver';

jest.mock('react-native-google-cast', () => ({
  ...jest.requireActual('react-native-google-cast'),
  useRemoteMediaClient: jest.fn(),
}));

const mocksFor = (names, result?) =>
  Object.fromEntries(names.map((name) => [name, jest.fn(() => result)]));

async function aLoadedReceiver() {
  const client = {
    ...mocksFor(
      ['loadMedia', 'play', 'pause', 'seek', 'stop', 'setPlaybackRate', 'setActiveTrackIds'],
      Promise.resolve(),
    ),
    ...mocksFor(['onMediaStatusUpdated', 'onMediaProgressUpdated'], { remove() {} }),
  };
  jest.mocked(useRemoteMediaClient).mockReturnValue(client);
  const props = {
    ref: createRef(),
    source: { url: 'video.mp4', startMs: 42_000 },
    isPaused: false,
    rate: 1,
    title: 'Sample recording',
    captionsUrl: 'captions.vtt',
    showsCaptions: true,
    events: mocksFor(['onProgress', 'onBuffering', 'onPausedChange', 'onEnd', 'onError']),
  };
  const view = render(<CastReceiver {...props} />);
  await act(async () => {});
  return {
    ...props,
    client,
    change: (changed) => act(async () => view.rerender(<CastReceiver {...props} {...changed} />)),
    report: (status) => act(async () => client.onMediaStatusUpdated.mock.lastCall[0](status)),
  };
}

test('the receiver is given the place in seconds', async () => {
  const { client } = await aLoadedReceiver();

  expect(client.loadMedia.mock.lastCall[0]).toMatchObject({ startTime: 42, autoplay: true });
});

test('captions that are on turn on the WebVTT track', async () => {
  const { client } = await aLoadedReceiver();

  const [track] = client.loadMedia.mock.lastCall[0].mediaInfo.mediaTracks;
  expect(track.contentId).toBe('captions.vtt');
  expect(client.setActiveTrackIds).toHaveBeenLastCalledWith([track.id]);
});

test('a pause in the app pauses the TV without loading again', async () => {
  const { client, change } = await aLoadedReceiver();

  await change({ isPaused: true });

  expect(client.pause).toHaveBeenCalled();
  expect(client.loadMedia).toHaveBeenCalledTimes(1);
});

test('a pause from the TV’s remote reaches the app', async () => {
  const { events, report } = await aLoadedReceiver();

  await report({ playerState: 'paused' });

  expect(events.onPausedChange).toHaveBeenCalledWith(true);
});

test('a status sent before the TV heard of a pause does not undo it', async () => {
  const { events, change, report } = await aLoadedReceiver();
  await change({ isPaused: true });

  await report({ playerState: 'playing' });

  expect(events.onPausedChange).not.toHaveBeenCalled();
});

test('a seek after the end loads the video again', async () => {
  const { client, ref, report } = await aLoadedReceiver();
  await report({ playerState: 'idle', idleReason: 'finished' });

  await act(async () => ref.current.seek(5000));

  expect(client.loadMedia.mock.lastCall[0].startTime).toBe(5);
});
