import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Playback } from '../../stores/playback-store';
import { tw } from '../../theme/tw';
import { Spinner } from '../Spinner';
import { StageNotice } from './StageNotice';

/** Over the picture: a spinner while it buffers, and Retry once it has failed. */
export function PlaybackTrouble({ playback }: { playback: Playback }): ReactNode {
  const { t } = useTranslation();
  const hasFailed = useStore(playback, ({ hasFailed }) => hasFailed);
  const isWaiting = useStore(
    playback,
    ({ isBuffering, isPaused, url }) => isBuffering && (!isPaused || !url),
  );

  if (hasFailed) {
    return (
      <StageNotice
        isFailure
        icon={TriangleAlert}
        title={t('player.playFailed')}
        onRetry={playback.renew}
      />
    );
  }
  if (!isWaiting) return null;
  return (
    <View style={[tw`absolute inset-0 items-center justify-center`, { pointerEvents: 'none' }]}>
      <View style={tw`rounded-full bg-stageScrim p-3`}>
        <Spinner label={t('player.buffering')} size="large" color="white" />
      </View>
    </View>
  );
}
