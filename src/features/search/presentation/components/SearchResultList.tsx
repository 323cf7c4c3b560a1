import { EmptyState, QueryList } from '@/components';

import { useSearchQuery, type SearchFilters } from '../../data/searchQueries';
import { useSearchTranslation } from '../useSearchTranslation';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultListProps {
  text: string;
  filters: SearchFilters;
  onOpenResult: () => void;
  /** Undefined while no filter is set. */
  onClearFilters?: () => void;
}

export function SearchResultList({
  text,
  filters,
  onOpenResult,
  onClearFilters,
}: SearchResultListProps) {
  const t = useSearchTranslation();
  const query = useSearchQuery(text, filters);
  const results = query.data?.pages.flatMap((page) => page.items) ?? [];
  const countLabel = t(query.hasNextPage ? 'partialResultCount' : 'resultCount', {
    count: results.length,
  });

  return (
    <QueryList
      query={query}
      items={results}
      getKey={(result) => result.node.id}
      getSectionTitle={() => countLabel}
      renderItem={(result) => <SearchResultRow result={result} onOpen={onOpenResult} />}
      emptyState={
        <EmptyState
          icon="search-off"
          title={t('noResults.title')}
          message={t(onClearFilters ? 'noResults.filteredMessage' : 'noResults.message')}
          action={onClearFilters && { label: t('noResults.clearFilters'), onPress: onClearFilters }}
        />
      }
    />
  );
}
