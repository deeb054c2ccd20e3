import { useNavigation } from '@react-navigation/native';
import { formatDuration, type Recording } from '@showfinch/contracts';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Count } from '../../components/Count';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useAge } from '../../hooks/use-age';
import { useShowRecording } from '../../hooks/use-show-recording';
import { shadows } from '../../theme/shadows';
import { tw } from '../../theme/tw';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import type { LibraryItem } from './library-items';

type RecordingCardProps = LibraryItem & { width: number; showsOwner: boolean };

export const RecordingCard = memo(function RecordingCard(props: RecordingCardProps): ReactNode {
  const { id, recording, take, width, showsOwner } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showRecording = useShowRecording();
  const known = props.recording ?? { ...props.take, thumbnailKey: null };
  const { status } = take ?? known;
  const age = useAge(known.createdAt);

  function open(): void {
    if (recording) showRecording(recording);
    else navigation.navigate('RecordingDetail', { recordingId: id });
  }

  return (
    <Touchable
      onPress={open}
      style={[tw`gap-2 rounded-track border border-white bg-card p-2`, shadows.gridCard, { width }]}
    >
      <Thumbnail recording={known} style={{ aspectRatio: 4 / 3 }}>
        <View style={tw`absolute bottom-1.5 right-1.5`}>
          {recording && status === 'ready' ? (
            <LengthBadge recording={recording} />
          ) : (
            <StatusPill status={status} />
          )}
        </View>
      </Thumbnail>
      <View style={tw`grow gap-0.5 px-1 pb-1`}>
        <Text variant="row" numberOfLines={2} style={tw`mb-auto`}>
          {known.title}
        </Text>
        {recording && showsOwner && (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {recording.ownerName}
          </Text>
        )}
        <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
          <Text variant="caption" color="muted">
            {age}
          </Text>
          {recording && !take && <Counts recording={recording} />}
        </View>
        {take?.status === 'uploading' && (
          <ProgressBar
            fraction={take.progress}
            label={t('library.card.progress', { title: known.title })}
          />
        )}
      </View>
    </Touchable>
  );
});

function LengthBadge({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  const { kind, durationMs, visibility } = recording;
  return (
    <View style={tw`flex-row items-center gap-1 rounded-lg bg-stageScrim px-1.5 py-0.5`}>
      {visibility === 'private' && (
        <View aria-label={t('library.card.private')}>
          <Icon icon={Lock} color="white" size={12} />
        </View>
      )}
      <Text variant="small" color="white" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {kind === 'importPhoto' ? t('library.card.photo') : formatDuration(durationMs)}
      </Text>
    </View>
  );
}

function Counts({ recording }: { recording: Recording }): ReactNode {
  return (
    <View style={tw`flex-row gap-2`}>
      <Count field="viewCount" of={recording} />
      <Count field="commentCount" of={recording} />
    </View>
  );
}
