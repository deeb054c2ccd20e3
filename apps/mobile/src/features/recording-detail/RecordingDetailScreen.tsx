import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/Header';
import { LoadState } from '../../components/LoadState';
import { Unavailable } from '../../components/player/Unavailable';
import { Watch } from '../../components/player/Watch';
import { ScrollScreen } from '../../components/Screen';
import { useOpenedRecording } from '../../hooks/use-opened-recording';
import { usePlayback, useStartMoment } from '../../hooks/use-playback';
import { useQueuedTake } from '../../hooks/use-queued-takes';
import { useRecording } from '../../hooks/use-recording';
import { useUser } from '../../hooks/use-session';
import { Details } from './Details';
import { ownRecordingOf } from './own-recording';
import { RenameButton } from './RenameButton';

export function RecordingDetailScreen({
  route,
}: StaticScreenProps<{ recordingId: string; startMs?: number }>): ReactNode {
  const { recordingId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const take = useQueuedTake(recordingId);
  const live = useRecording(recordingId);
  const own = ownRecordingOf(live.data ?? undefined, take, user.displayName);
  const opening = useOpenedRecording(own?.shareSlug ?? null);
  const playback = usePlayback(opening);
  useStartMoment(playback, route.params);

  // A link may lead here with a teammate's recording.
  const teammateSlug = live.data?.ownerId === user.id ? undefined : live.data?.shareSlug;
  useEffect(() => {
    if (teammateSlug)
      navigation.dispatch(StackActions.replace('Player', { shareSlug: teammateSlug }));
  }, [teammateSlug, navigation]);

  if (!own) {
    const isGone = live.data === null || live.error?.code === 'notAllowed';
    return (
      <ScrollScreen header={<BackHeader title={t('player.title')} />}>
        {isGone ? <Unavailable reason="removed" /> : <LoadState of={live} />}
      </ScrollScreen>
    );
  }
  return (
    <Watch
      facts={own}
      opening={opening}
      playback={playback}
      action={own.recording && <RenameButton recording={own.recording} />}
      firstTab={route.params.startMs === undefined ? 'details' : 'comments'}
      renderDetails={(showComments) => (
        <Details own={own} opening={opening} playback={playback} onShowComments={showComments} />
      )}
    />
  );
}
