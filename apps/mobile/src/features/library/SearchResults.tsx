import { MAX_SEARCH_HITS, type LibraryContext } from '@showfinch/contracts';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { SectionTitle } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { useContentStyle } from '../../components/Screen';
import { tw } from '../../theme/tw';
import { SearchHitCard } from './SearchHitCard';
import { useSearch } from './use-search';

interface SearchResultsProps {
  query: string;
  context: LibraryContext;
}

export function SearchResults({ query, context }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const search = useSearch(query.trim(), context);
  const count = search.data?.length ?? 0;
  const heading = t(count < MAX_SEARCH_HITS ? 'search.results' : 'search.firstResults', { count });
  const noResults = (
    <EmptyState
      icon={SearchX}
      title={t('search.noResults')}
      text={t('search.noResultsText', { query: query.trim() })}
    />
  );

  return (
    <FlatList
      data={search.data}
      keyExtractor={({ recording }) => recording.id}
      renderItem={({ item }) => <SearchHitCard {...item} />}
      ListHeaderComponent={count > 0 ? <SectionTitle title={heading} /> : null}
      ListEmptyComponent={search.data ? noResults : <LoadState of={search} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      aria-busy={search.isPlaceholderData}
      style={search.isPlaceholderData && tw`opacity-60`}
      contentContainerStyle={[tw`gap-3`, useContentStyle()]}
    />
  );
}
