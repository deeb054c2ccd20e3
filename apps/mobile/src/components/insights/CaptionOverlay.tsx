import { captionCues, indexAtTime, type TranscriptLine } from '@showfinch/contracts';
import { useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import { tw } from '../../theme/tw';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { Text } from '../Text';
import type { Playhead } from './use-current-index';

interface CaptionOverlayProps {
  transcript: readonly TranscriptLine[];
  playhead: Playhead;
}

/** The app draws captions itself, because a side-loaded track turns AirPlay off on iOS. */
export function CaptionOverlay({ transcript, playhead }: CaptionOverlayProps): ReactNode {
  const caption = useSyncExternalStore(playhead.subscribe, () =>
    captionAt(transcript, playhead.getState().positionMs),
  );
  if (caption === undefined) return null;
  return (
    <View pointerEvents="none" style={tw`absolute inset-x-2 bottom-3 items-center`}>
      <View style={tw`rounded-lg bg-stageScrim px-2.5 py-1`}>
        <Text
          variant="row"
          color="white"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={tw`text-center`}
        >
          {caption}
        </Text>
      </View>
    </View>
  );
}

/** Only the line being spoken is cut into cues, so a long transcript costs nothing to turn on. */
function captionAt(transcript: readonly TranscriptLine[], atMs: number): string | undefined {
  const line = transcript[indexAtTime(transcript, atMs)];
  return line && captionCues([line]).find(({ endMs }) => atMs < endMs)?.text;
}
