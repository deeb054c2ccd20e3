import type { OpenedRecording } from '@showfinch/contracts';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { useStore } from 'zustand';
import { useCaptionsSetting } from '../../hooks/use-captions-setting';
import { useCastDevice } from '../../hooks/use-cast-device';
import { useRuntime } from '../../hooks/use-runtime';
import type { Playback } from '../../stores/playback-store';
import { tw } from '../../theme/tw';
import { Output } from './Output';
import { StageNotice } from './StageNotice';

export interface VideoPictureProps {
  opened: OpenedRecording;
  playback: Playback;
}

/** The video: on the connected TV if there is one, and here otherwise. */
export function VideoPicture({ opened, playback }: VideoPictureProps): ReactNode {
  const { title, captionsUrl, thumbnailUrl } = opened;
  const { t } = useTranslation();
  const { video, cast } = useRuntime().ports;
  const showsCaptions = useCaptionsSetting().isOn;
  const device = useCastDevice();
  const isUntouched = useStore(
    playback,
    ({ hasStarted, positionMs }) => !hasStarted && positionMs === 0,
  );

  if (device) {
    return (
      <>
        <Output key="tv" playback={playback}>
          {(output) => (
            <cast.Receiver
              {...output}
              title={title}
              captionsUrl={captionsUrl}
              showsCaptions={showsCaptions}
            />
          )}
        </Output>
        <StageNotice icon={Tv} title={t('player.cast.playingOn', { name: device.name })} />
      </>
    );
  }
  return (
    <>
      <Output key="phone" playback={playback}>
        {(output) => <video.View {...output} />}
      </Output>
      {isUntouched && thumbnailUrl !== null && (
        <Image source={{ uri: thumbnailUrl }} resizeMode="contain" style={tw`absolute inset-0`} />
      )}
    </>
  );
}
