import type { Counts } from '@showfinch/contracts';
import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCount } from '../i18n/format';
import { tw } from '../theme/tw';
import { Icon } from './Icon';
import { Text } from './Text';

export const COUNT_ICONS = { viewCount: Eye, commentCount: MessageCircle, reactionCount: Heart };

/** A recording's views, comments or reactions, as an icon and a number. */
export function Count({ field, of }: { field: keyof Counts; of: Counts }): ReactNode {
  const { t } = useTranslation();
  const count = of[field];
  return (
    <View style={tw`flex-row items-center gap-1`}>
      <Icon icon={COUNT_ICONS[field]} color="muted" size={14} />
      <Text variant="caption" color="muted" aria-label={t(`common.${field}`, { count })}>
        {formatCount(count)}
      </Text>
    </View>
  );
}
