import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/Header';
import { LoadState } from '../../components/LoadState';
import { ScrollScreen } from '../../components/Screen';
import { useOpenedRecording } from '../../hooks/use-opened-recording';
import { usePlayback } from '../../hooks/use-playback';
import { useRecording } from '../../hooks/use-recording';
import { Editor } from './Editor';

export function EditorScreen({ route }: StaticScreenProps<{ recordingId: string }>): ReactNode {
  const { t } = useTranslation();
  const live = useRecording(route.params.recordingId);
  const opening = useOpenedRecording(live.data?.shareSlug ?? null);
  const playback = usePlayback(opening);
  const { opened, error, reopen } = opening;

  if (opened?.playbackUrl) return <Editor opened={opened} playback={playback} />;
  return (
    <ScrollScreen header={<BackHeader title={t('editor.title')} />}>
      <LoadState of={live.data ? { error, refetch: reopen } : live} />
    </ScrollScreen>
  );
}
