import { useImperativeHandle, useMemo, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeVideo, { type VideoRef } from 'react-native-video';
import type { Video, VideoViewProps } from '../ports/video';

const PROGRESS_INTERVAL_MS = 250;
const EDITING_PROGRESS_INTERVAL_MS = 40;

function VideoView(props: VideoViewProps): ReactNode {
  const { ref, source, isPaused, rate, events, isForEditing = false } = props;
  const player = useRef<VideoRef>(null);
  const isPlaying = useRef(false);
  const isOnAirPlay = useRef(false);
  const nativeSource = useMemo(
    () => ({ uri: source.url, startPosition: source.startMs }),
    [source],
  );

  useImperativeHandle(ref, () => ({
    seek: (positionMs) => player.current?.seek(positionMs / 1000),
    enterPictureInPicture: () => player.current?.enterPictureInPicture(),
  }));

  // Android would float a paused video too. iOS doesn't, and drops its controller while this is off.
  const floatsOnLeave = !isForEditing && (Platform.OS === 'ios' || !isPaused);

  return (
    <NativeVideo
      ref={player}
      source={nativeSource}
      paused={isPaused}
      rate={rate}
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      playWhenInactive
      allowsExternalPlayback={!isForEditing}
      enterPictureInPictureOnLeave={floatsOnLeave}
      progressUpdateInterval={isForEditing ? EDITING_PROGRESS_INTERVAL_MS : PROGRESS_INTERVAL_MS}
      onLoad={() => events.onBuffering(false)}
      onBuffer={({ isBuffering }) => events.onBuffering(isBuffering)}
      onProgress={({ currentTime }) => events.onProgress(currentTime * 1000)}
      onEnd={events.onEnd}
      onError={events.onError}
      onAudioBecomingNoisy={() => events.onPausedChange(true)}
      onAudioFocusChanged={({ hasAudioFocus }) => {
        if (!hasAudioFocus) events.onPausedChange(true);
      }}
      onExternalPlaybackChange={({ isExternalPlaybackActive }) => {
        isOnAirPlay.current = isExternalPlaybackActive;
      }}
      // Android reports a stall as not playing, so this is passed on only where others have controls.
      onPlaybackStateChanged={(state) => {
        isPlaying.current = state.isPlaying;
        if (isOnAirPlay.current && !state.isSeeking) events.onPausedChange(!state.isPlaying);
      }}
      onPictureInPictureStatusChanged={({ isActive }) => {
        if (!isActive) events.onPausedChange(!isPlaying.current);
      }}
      onRestoreUserInterfaceForPictureInPictureStop={() =>
        player.current?.restoreUserInterfaceForPictureInPictureStopCompleted(true)
      }
    />
  );
}

export const video: Video = { View: VideoView };
