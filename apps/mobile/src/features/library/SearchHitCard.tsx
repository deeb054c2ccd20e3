import { formatClock, type SearchHit } from '@showfinch/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useAge } from '../../hooks/use-age';
import { useShowRecording } from '../../hooks/use-show-recording';
import { tw } from '../../theme/tw';

/** A recording that was found. If it was found by speech, it shows the line and opens there. */
export function SearchHitCard({ recording, line }: SearchHit): ReactNode {
  const { t } = useTranslation();
  const showRecording = useShowRecording();
  const age = useAge(recording.createdAt);
  return (
    <Touchable onPress={() => showRecording(recording, line?.startMs)}>
      <Card style={tw`gap-2 p-2`}>
        <View style={tw`flex-row items-center gap-3`}>
          <Thumbnail recording={recording} style={tw`h-16 w-22`} />
          <View style={tw`flex-1 items-start gap-0.5`}>
            <Text variant="row" numberOfLines={2}>
              {recording.title}
            </Text>
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {age} · {recording.ownerName}
            </Text>
          </View>
        </View>
        {line && (
          <View style={tw`gap-0.5 rounded-chip bg-fill px-3 py-2`}>
            <Text variant="small" color="blue">
              {t('search.saidAt', { time: formatClock(line.startMs) })}
            </Text>
            <Text>{line.text}</Text>
          </View>
        )}
      </Card>
    </Touchable>
  );
}
