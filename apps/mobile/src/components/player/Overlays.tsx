import type { Reaction, TranscriptLine } from '@showfinch/contracts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCaptionsSetting } from '../../hooks/use-captions-setting';
import { useCastDevice } from '../../hooks/use-cast-device';
import type { Playback } from '../../stores/playback-store';
import { tw } from '../../theme/tw';
import type { Timed } from '../comments/use-discussion';
import { CaptionOverlay } from '../insights/CaptionOverlay';
import { ReactionOverlay } from './ReactionOverlay';
import type { FullScreen } from './use-full-screen';

interface OverlaysProps {
  playback: Playback;
  transcript: TranscriptLine[];
  reactions: Timed<Reaction>[];
  fullScreen: FullScreen;
}

/** Reactions and captions over the picture, clear of the bars that cover it in full screen. */
export function Overlays({
  playback,
  transcript,
  reactions,
  fullScreen,
}: OverlaysProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const captions = useCaptionsSetting();
  const isCasting = useCastDevice() !== null;
  return (
    <View
      style={[
        tw`absolute inset-0`,
        { pointerEvents: 'none', marginBottom: fullScreen.isOn ? bottom : 0 },
        fullScreen.isOn && !fullScreen.hidesControls && tw`bottom-24 top-14`,
      ]}
    >
      <ReactionOverlay reactions={reactions} playback={playback} />
      {captions.isOn && !isCasting && (
        <CaptionOverlay transcript={transcript} playhead={playback} />
      )}
    </View>
  );
}
