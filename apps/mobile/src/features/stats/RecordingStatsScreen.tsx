import type { StaticScreenProps } from '@react-navigation/native';
import type { Recording } from '@showfinch/contracts';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { Thumbnail } from '../../components/Thumbnail';
import { useAge } from '../../hooks/use-age';
import { useRecording } from '../../hooks/use-recording';
import { useRuntime } from '../../hooks/use-runtime';
import { useShowRecording } from '../../hooks/use-show-recording';
import { getRecordingStats } from '../../services/stats-service';
import { tw } from '../../theme/tw';
import { Overview } from './Overview';

export function RecordingStatsScreen({
  route,
}: StaticScreenProps<{ recordingId: string }>): ReactNode {
  const { recordingId } = route.params;
  const { t } = useTranslation();
  const { backend } = useRuntime();

  const recording = useRecording(recordingId).data;
  const stats = useQuery({
    queryKey: ['recordingStats', recordingId],
    queryFn: () => getRecordingStats(backend, recordingId),
  });

  return (
    <ScrollScreen header={<BackHeader title={t('stats.title')} />}>
      {recording && <RecordingRow recording={recording} />}
      <Overview stats={stats} />
    </ScrollScreen>
  );
}

function RecordingRow({ recording }: { recording: Recording }): ReactNode {
  const showRecording = useShowRecording();
  const age = useAge(recording.createdAt);
  return (
    <RowGroup>
      <Row
        leading={<Thumbnail recording={recording} style={tw`size-14`} />}
        title={recording.title}
        subtitle={age}
        onPress={() => showRecording(recording)}
      />
    </RowGroup>
  );
}
