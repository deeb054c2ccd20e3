import type { Counts } from '@showfinch/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { COUNT_ICONS } from '../../components/Count';
import { IconTile } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatCount } from '../../i18n/format';
import { tw } from '../../theme/tw';
import { COUNTS } from './counts';

export function Totals({ totals }: { totals: Counts }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={tw`flex-row flex-wrap`}>
      {COUNTS.map(({ field, tone }) => (
        <View
          key={field}
          accessible
          aria-label={t(`common.${field}`, { count: totals[field] })}
          style={tw`min-w-18 grow items-center`}
        >
          <IconTile icon={COUNT_ICONS[field]} tone={tone} />
          <Text variant="header" style={tw`mt-2`}>
            {formatCount(totals[field])}
          </Text>
          <Text variant="caption" color="secondary">
            {t(`stats.names.${field}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
