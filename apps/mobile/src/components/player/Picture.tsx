import type { ReactNode } from 'react';
import { Image, Pressable } from 'react-native';
import { useStore } from 'zustand';
import { tw } from '../../theme/tw';
import { PlaybackTrouble } from './PlaybackTrouble';
import { VideoPicture, type VideoPictureProps } from './VideoPicture';

/** The photo or the video of a recording that is ready. It fills its parent. */
export function Picture({ onPress, ...props }: VideoPictureProps & { onPress(): void }): ReactNode {
  return (
    <>
      {props.opened.kind === 'importPhoto' ? <Photo {...props} /> : <VideoPicture {...props} />}
      {/* A shortcut for a finger. A screen reader has the controls, which stay for it. */}
      <Pressable aria-hidden accessible={false} onPress={onPress} style={tw`absolute inset-0`} />
      <PlaybackTrouble playback={props.playback} />
    </>
  );
}

/** It reports as a video does, so that its URL is renewed and its view is counted alike. */
function Photo({ opened, playback }: VideoPictureProps): ReactNode {
  const uri = useStore(playback, ({ url }) => url);
  const { onBuffering, onProgress, onError } = playback.events;
  if (!uri) return null;
  return (
    <Image
      accessible
      aria-label={opened.title}
      source={{ uri }}
      resizeMode="contain"
      onLoad={() => {
        onBuffering(false);
        onProgress(0);
      }}
      onError={onError}
      style={tw`absolute inset-0 mb-3`}
    />
  );
}
