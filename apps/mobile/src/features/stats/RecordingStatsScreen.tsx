import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { Thumbnail } from '../../components/Thumbnail';
import { useRecording } from '../../hooks/use-recording';
import { useRuntime } from '../../hooks/use-runtime';
import { useShowRecording } from '../../hooks/use-show-recording';
import { formatAge } from '../../i18n/format';
import { getRecordingStats } from '../../services/stats-service';
import { tw } from '../../theme/tw';
import { Overview } from './Overview';

export function RecordingStatsScreen({
  route,
}: StaticScreenProps<{ recordingId: string }>): ReactNode {
  const { recordingId } = route.params;
  const { t } = useTranslation();
  const { backend } = useRuntime();
  const showRecording = useShowRecording();
  const recording = useRecording(recordingId).data;
  const stats = useQuery({
    queryKey: ['recordingStats', recordingId],
    queryFn: () => getRecordingStats(backend, recordingId),
  });

  return (
    <ScrollScreen header={<BackHeader title={t('stats.title')} />}>
      {recording && (
        <RowGroup>
          <Row
            leading={<Thumbnail recording={recording} style={tw`size-14`} />}
            title={recording.title}
            subtitle={formatAge(recording.createdAt)}
            onPress={() => showRecording(recording)}
          />
        </RowGroup>
      )}
      <Overview stats={stats} />
    </ScrollScreen>
  );
}
