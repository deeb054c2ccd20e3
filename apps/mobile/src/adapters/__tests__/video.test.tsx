import { render } from '@testing-library/react-native';
import NativeVideo from 'react-native-video';
import { video } from '../video';

jest.mock('react-native-video', () => 'NativeVideo');

function aVideoView() {
  const events = { onProgress: jest.fn(), onPausedChange: jest.fn() };
  const source = { url: 'video.mp4', startMs: 0 };
  const view = render(<video.View source={source} isPaused={false} rate={1} events={events} />);
  return { events, native: view.UNSAFE_getByType(NativeVideo).props };
}

test('progress is reported in milliseconds', () => {
  const { events, native } = aVideoView();

  native.onProgress({ currentTime: 4.25 });

  expect(events.onProgress).toHaveBeenCalledWith(4250);
});

test('a stall is not taken for a pause', () => {
  const { events, native } = aVideoView();

  native.onPlaybackStateChanged({ isPlaying: false, isSeeking: false });

  expect(events.onPausedChange).not.toHaveBeenCalled();
});

test('a pause from an AirPlay remote reaches the app', () => {
  const { events, native } = aVideoView();
  native.onExternalPlaybackChange({ isExternalPlaybackActive: true });

  native.onPlaybackStateChanged({ isPlaying: false, isSeeking: false });

  expect(events.onPausedChange).toHaveBeenCalledWith(true);
});
