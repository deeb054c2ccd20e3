import { useNavigation } from '@react-navigation/native';
import type { Recording } from '@showfinch/contracts';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Folder from 'lucide-react-native/icons/folder';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { useFolders } from '../../hooks/use-folders';
import { useSpaceName } from '../../hooks/use-teams';

interface ManageRowsProps {
  recording: Recording;
  /** The version in the player, which is the one that the editor would open. */
  playingVersion: number | undefined;
  onShowComments(): void;
}

export function ManageRows({
  recording,
  playingVersion,
  onShowComments,
}: ManageRowsProps): ReactNode {
  const { id: recordingId, kind, version, editState, visibility, hasPassword } = recording;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const folder = useFolders(recording).data?.find(({ id }) => id === recording.folderId);
  const sharing = [
    t(`detail.${visibility}`),
    hasPassword && t('detail.password'),
    useSpaceName(recording.spaceId),
  ];

  return (
    <RowGroup>
      {kind !== 'importPhoto' && (
        <Row
          icon={Scissors}
          title={t('detail.edit')}
          subtitle={t('detail.editText')}
          disabled={version !== playingVersion || editState === 'queued'}
          onPress={() => navigation.navigate('Editor', { recordingId })}
        />
      )}
      <Row
        icon={visibility === 'public' ? Globe : Lock}
        tone="purple"
        title={t('detail.shareSettings')}
        subtitle={sharing.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('ShareSettings', { recordingId })}
      />
      <Row
        icon={Folder}
        tone="amber"
        title={t('detail.move')}
        subtitle={folder?.name}
        onPress={() => navigation.navigate('MoveToFolder', { recordingId })}
      />
      <Row
        icon={ChartColumn}
        tone="green"
        title={t('detail.stats')}
        subtitle={t('common.viewCount', { count: recording.viewCount })}
        onPress={() => navigation.navigate('RecordingStats', { recordingId })}
      />
      <Row
        icon={MessageCircle}
        title={t('player.tabs.comments')}
        subtitle={t('common.commentCount', { count: recording.commentCount })}
        onPress={onShowComments}
      />
    </RowGroup>
  );
}
