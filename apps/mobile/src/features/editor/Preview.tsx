import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Output } from '../../components/player/Output';
import { PlaybackTrouble } from '../../components/player/PlaybackTrouble';
import { PlayButton } from '../../components/player/PlayButton';
import { Scrubber } from '../../components/player/Scrubber';
import { useRuntime } from '../../hooks/use-runtime';
import { tw } from '../../theme/tw';
import type { Editing } from './editing';
import { skipCuts } from './skip-cuts';

/** Plays what is kept. Its scrubber spans the whole video, however far the timeline is zoomed. */
export function Preview({ editing: { playback, state } }: { editing: Editing }): ReactNode {
  const { video } = useRuntime().ports;
  useEffect(() => skipCuts(playback, state.segments), [playback, state.segments]);
  return (
    <View style={tw`flex-1 gap-2`}>
      <View style={tw`flex-1`}>
        <Output playback={playback}>{(output) => <video.View {...output} isForEditing />}</Output>
        <PlaybackTrouble playback={playback} />
      </View>
      <View style={tw`flex-row pl-3`}>
        <PlayButton playback={playback} />
        <View style={tw`flex-1`}>
          <Scrubber playback={playback} />
        </View>
      </View>
    </View>
  );
}
