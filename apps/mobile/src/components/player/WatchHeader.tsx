import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAge } from '../../hooks/use-age';
import { tw } from '../../theme/tw';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import type { Facts } from './facts';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

interface WatchHeaderProps {
  facts: Facts;
  /** Buttons at the header's end. */
  children: ReactNode;
}

export function WatchHeader({ facts, children }: WatchHeaderProps): ReactNode {
  const { title, ownerName, createdAt, viewCount } = facts;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const age = useAge(createdAt);
  const views = t('common.viewCount', { count: viewCount });
  return (
    <View style={tw`min-h-14 flex-row items-center px-1.5`}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        color="white"
        onPress={navigation.goBack}
      />
      <View style={tw`flex-1 pr-1`}>
        <Text {...ONE_LINE} role="heading" variant="cardTitle" color="white">
          {title}
        </Text>
        <View style={tw`flex-row`}>
          <Text {...ONE_LINE} variant="caption" color="stageText" style={tw`max-w-1/2`}>
            {ownerName}
          </Text>
          <Text {...ONE_LINE} variant="caption" color="stageText" style={tw`flex-1 pl-1`}>
            {`· ${age} · ${views}`}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
