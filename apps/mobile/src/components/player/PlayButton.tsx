import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Playback } from '../../stores/playback-store';
import { IconButton } from '../IconButton';

export function PlayButton({ playback }: { playback: Playback }): ReactNode {
  const { t } = useTranslation();
  const isPaused = useStore(playback, ({ isPaused }) => isPaused);
  return (
    <IconButton
      filled
      ground="white"
      color="stage"
      icon={isPaused ? Play : Pause}
      label={t(isPaused ? 'player.play' : 'player.pause')}
      onPress={isPaused ? playback.play : playback.pause}
    />
  );
}
