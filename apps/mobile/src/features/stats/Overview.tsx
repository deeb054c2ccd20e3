import type { Stats } from '@showfinch/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LoadState } from '../../components/LoadState';
import { tw } from '../../theme/tw';
import { Totals } from './Totals';
import { ViewsChart } from './ViewsChart';

export function Overview({ stats }: { stats: UseQueryResult<Stats> }): ReactNode {
  if (!stats.data) return <LoadState of={stats} />;
  return (
    <View style={tw`gap-3`}>
      <Totals totals={stats.data.totals} />
      <ViewsChart days={stats.data.viewsByDay} />
    </View>
  );
}
