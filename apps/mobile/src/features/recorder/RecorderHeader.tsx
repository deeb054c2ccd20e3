import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useQueuedTake } from '../../hooks/use-queued-takes';
import { useLibraryContext } from '../../hooks/use-session';
import { useSpaceName } from '../../hooks/use-teams';
import { tw } from '../../theme/tw';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

/** The way out, and where the take will go. */
export function RecorderHeader({ liveId = '' }: { liveId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useLibraryContext();
  const { spaceId } = useQueuedTake(liveId) ?? context;
  const name = useSpaceName(spaceId);
  return (
    <View style={tw`min-h-14 flex-row items-center pl-2 pr-13`}>
      <IconButton icon={X} label={t('recorder.leave')} color="white" onPress={navigation.goBack} />
      <View style={tw`flex-1 flex-row items-center justify-center gap-2`}>
        <Icon icon={spaceId ? Users : User} color="stageText" size={16} />
        <Text
          variant="row"
          color="white"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={tw`shrink`}
        >
          {t('recorder.destination', { name })}
        </Text>
      </View>
    </View>
  );
}
