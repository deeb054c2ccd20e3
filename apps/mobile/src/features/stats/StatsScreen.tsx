import { useIsFocused, useNavigation, useScrollToTop } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionTitle } from '../../components/Card';
import { ContextHeader } from '../../components/ContextHeader';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { Screen, useContentStyle } from '../../components/Screen';
import { useLivePages } from '../../hooks/use-live-pages';
import { useRuntime } from '../../hooks/use-runtime';
import { useLibraryContext, useUser } from '../../hooks/use-session';
import { getStats, liveMostViewed } from '../../services/stats-service';
import { tw } from '../../theme/tw';
import { Overview } from './Overview';
import { RecordingCounts } from './RecordingCounts';

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const { backend } = useRuntime();
  const { id: uid } = useUser();
  const context = useLibraryContext();
  const contentStyle = useContentStyle();
  const [isPulled, setIsPulled] = useState(false);
  const list = useRef<FlatList>(null);
  useScrollToTop(list);

  const stats = useQuery({
    queryKey: ['space', context.spaceId, 'stats'],
    queryFn: () => getStats(backend, context),
    // A tab stays mounted, so this is what fetches again on each visit.
    enabled: useIsFocused(),
  });
  const mostViewed = useLivePages({
    key: ['space', context.spaceId, 'mostViewed'],
    live: (_, count) => liveMostViewed(backend, uid, context, count),
  });

  function refresh(): void {
    setIsPulled(true);
    void stats.refetch().then(() => setIsPulled(false));
  }

  const overview = (
    <View style={tw`gap-5`}>
      <Overview stats={stats} />
      <SectionTitle title={t('stats.mostViewed')} />
    </View>
  );

  return (
    <Screen header={<ContextHeader title={t('stats.title')} />}>
      <FlatList
        ref={list}
        data={mostViewed.data}
        renderItem={({ item }) => <RecordingCounts recording={item} />}
        onEndReached={mostViewed.loadMore}
        refreshing={isPulled}
        onRefresh={refresh}
        ListHeaderComponent={mostViewed.data?.length ? overview : null}
        ListEmptyComponent={mostViewed.data ? <NoStats /> : <LoadState of={mostViewed} />}
        contentContainerStyle={[tw`gap-3`, contentStyle]}
      />
    </Screen>
  );
}

function NoStats(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon={ChartColumn} title={t('stats.emptyTitle')} text={t('stats.emptyText')}>
      <Button label={t('stats.emptyAction')} onPress={() => navigation.navigate('Recorder')} />
    </EmptyState>
  );
}
