import Captions from 'lucide-react-native/icons/captions';
import CaptionsOff from 'lucide-react-native/icons/captions-off';
import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import PictureInPicture from 'lucide-react-native/icons/picture-in-picture-2';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCaptionsSetting } from '../../hooks/use-captions-setting';
import { useCastDevice } from '../../hooks/use-cast-device';
import type { Playback } from '../../stores/playback-store';
import { colors } from '../../theme/colors';
import { tw } from '../../theme/tw';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PlayButton } from './PlayButton';
import { SpeedButton } from './SpeedButton';

const SKIP_SECONDS = 10;

interface ControlsProps {
  playback: Playback;
  hasCaptions: boolean;
  isFullScreen: boolean;
  onToggleFullScreen(): void;
}

export function Controls(props: ControlsProps): ReactNode {
  const { playback, hasCaptions, isFullScreen, onToggleFullScreen } = props;
  const { t } = useTranslation();
  const captions = useCaptionsSetting();
  const isCasting = useCastDevice() !== null;
  const showsCaptions = hasCaptions && captions.isOn;

  return (
    <View style={tw`flex-row items-center px-1.5`}>
      <SpeedButton playback={playback} />
      <IconButton
        icon={showsCaptions ? Captions : CaptionsOff}
        color={showsCaptions ? 'stageBlue' : 'white'}
        label={t(showsCaptions ? 'player.captionsOff' : 'player.captionsOn')}
        disabled={!hasCaptions}
        onPress={captions.toggle}
      />
      <View style={tw`flex-1 items-center`}>
        <View style={tw`w-full max-w-40 flex-row justify-between`}>
          <SkipButton playback={playback} direction={-1} />
          <PlayButton playback={playback} />
          <SkipButton playback={playback} direction={1} />
        </View>
      </View>
      <IconButton
        icon={PictureInPicture}
        color="white"
        label={t('player.pictureInPicture')}
        disabled={isCasting}
        onPress={() => playback.output.current?.enterPictureInPicture?.()}
      />
      <IconButton
        icon={isFullScreen ? Minimize : Maximize}
        color="white"
        label={t(isFullScreen ? 'player.exitFullScreen' : 'player.fullScreen')}
        onPress={onToggleFullScreen}
      />
    </View>
  );
}

function SkipButton({ playback, direction }: { playback: Playback; direction: 1 | -1 }): ReactNode {
  const { t } = useTranslation();
  const Arrow = direction > 0 ? RotateCw : RotateCcw;
  return (
    <Touchable
      aria-label={t(direction > 0 ? 'player.skipForward' : 'player.skipBack', {
        seconds: SKIP_SECONDS,
      })}
      onPress={() =>
        playback.seek(playback.getState().positionMs + direction * SKIP_SECONDS * 1000)
      }
      style={tw`items-center justify-center`}
    >
      <Arrow size={36} strokeWidth={1.2} color={colors.white} />
      <Text variant="small" color="white" allowFontScaling={false} style={tw`absolute`}>
        {SKIP_SECONDS}
      </Text>
    </Touchable>
  );
}
