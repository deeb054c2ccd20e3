import { useScrollToTop } from '@react-navigation/native';
import type { LibraryContext } from '@showfinch/contracts';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { LoadState } from '../../components/LoadState';
import { useContentStyle } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { useIsOnline } from '../../hooks/use-is-online';
import { useLivePages } from '../../hooks/use-live-pages';
import { useQueuedTakes } from '../../hooks/use-queued-takes';
import { useUser } from '../../hooks/use-session';
import { liveLibrary } from '../../services/recordings-service';
import { tw } from '../../theme/tw';
import { EmptyLibrary } from './EmptyLibrary';
import { libraryItems, type LibraryItem } from './library-items';
import { RecordingCard } from './RecordingCard';

const GUTTER = 20;
const GAP = 12;
const IDEAL_CARD_WIDTH = 180;

interface RecordingGridProps {
  context: LibraryContext;
  folderId: string | null;
  onLeaveFolder(): void;
}

export function RecordingGrid({ context, folderId, onLeaveFolder }: RecordingGridProps): ReactNode {
  const { t } = useTranslation();
  const { spaceId } = context;
  const { id: uid } = useUser();
  const library = useLivePages({
    key: ['space', spaceId, 'recordings', folderId],
    live: (backend, count) => liveLibrary(backend, { uid, context, folderId, count }),
  });
  const takes = useQueuedTakes();
  const isOnline = useIsOnline();
  const contentStyle = useContentStyle();
  const { columns, cardWidth } = useColumns();
  const list = useRef<FlatList<LibraryItem>>(null);
  useScrollToTop(list);

  const items = useMemo(
    () => libraryItems(library.data ?? [], takes, { spaceId, folderId }),
    [library.data, takes, spaceId, folderId],
  );
  const empty = library.data ? (
    <EmptyLibrary spaceId={spaceId} folderId={folderId} onLeaveFolder={onLeaveFolder} />
  ) : (
    <LoadState of={library} />
  );
  const isStale = isOnline && library.data && library.error;

  return (
    <FlatList
      // A list cannot change its number of columns.
      key={columns}
      ref={list}
      data={items}
      numColumns={columns}
      initialNumToRender={5}
      windowSize={7}
      renderItem={({ item }) => (
        <RecordingCard {...item} width={cardWidth} showsOwner={spaceId !== null} />
      )}
      columnWrapperStyle={columns > 1 ? { gap: GAP } : undefined}
      contentContainerStyle={[contentStyle, { gap: GAP }]}
      refreshing={isOnline && library.isRefetching}
      onRefresh={library.refetch}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={library.loadMore}
      ListEmptyComponent={empty}
      ListHeaderComponent={
        isStale ? <Banner icon={RefreshCw} tone="amber" text={t('library.stale')} /> : null
      }
      // The footer's height also keeps the last row clear of the + button.
      ListFooterComponent={
        <View style={tw`h-12 justify-center`}>
          {isOnline && library.isLoadingMore && <Spinner />}
        </View>
      }
    />
  );
}

/** Large text makes for wider cards, down to one column. */
function useColumns(): { columns: number; cardWidth: number } {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const room = width - left - right - 2 * GUTTER;
  const columns = Math.max(1, Math.round(room / (IDEAL_CARD_WIDTH * Math.max(1, fontScale))));
  return { columns, cardWidth: (room - GAP * (columns - 1)) / columns };
}
