import { useNavigation } from '@react-navigation/native';
import type { Recording } from '@showfinch/contracts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Count } from '../../components/Count';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { shadows } from '../../theme/shadows';
import { tw } from '../../theme/tw';
import { COUNTS } from './counts';

export function RecordingCounts({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const spoken = COUNTS.map(({ field }) => t(`common.${field}`, { count: recording[field] }));
  return (
    <Touchable
      aria-label={[recording.title, ...spoken].join(', ')}
      onPress={() => navigation.navigate('RecordingStats', { recordingId: recording.id })}
    >
      <Card style={[tw`flex-row items-center p-2.5`, shadows.gridCard]}>
        <Thumbnail recording={recording} style={tw`size-14`} />
        <View style={tw`flex-1 gap-1`}>
          <Text variant="row" numberOfLines={2}>
            {recording.title}
          </Text>
          <View style={tw`flex-row flex-wrap gap-x-3`}>
            {COUNTS.map(({ field }) => (
              <Count key={field} field={field} of={recording} />
            ))}
          </View>
        </View>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </Card>
    </Touchable>
  );
}
