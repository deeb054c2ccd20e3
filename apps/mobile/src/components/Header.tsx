import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tw } from '../theme/tw';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** Buttons at the header's end. */
  children?: ReactNode;
}

const TITLE = {
  role: 'heading',
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
} as const;

/** The title of a tab. */
export function PageHeader({ title, children }: HeaderProps): ReactNode {
  return (
    <View style={tw`min-h-16 flex-row items-center gap-2 px-5`}>
      <Text {...TITLE} variant="pageTitle" style={tw`shrink-0 grow`}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The title of a pushed screen, after a Back button. */
export function BackHeader(props: HeaderProps & { onStage?: boolean }): ReactNode {
  const { title, children, onStage = false } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const color = onStage ? 'white' : 'ink';
  return (
    <View style={tw`min-h-14 flex-row items-center gap-1 pl-2 pr-3`}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        color={color}
        onPress={navigation.goBack}
      />
      <Text {...TITLE} variant="header" color={color} style={tw`flex-1`}>
        {title}
      </Text>
      {children}
    </View>
  );
}
