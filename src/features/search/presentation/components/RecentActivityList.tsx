import { StyleSheet, View } from 'react-native';

import { Button, Chip, ChipGroup, EmptyState, QueryList, SectionLabel } from '@/components';

import { useRecentFilesQuery } from '../../data/searchQueries';
import type { RecentSearches } from '../../data/useRecentSearches';
import { useSearchTranslation } from '../useSearchTranslation';
import { SearchResultRow } from './SearchResultRow';

interface RecentActivityProps {
  recentSearches: RecentSearches;
  onSelectSearch: (query: string) => void;
}

/** Recent searches and recently changed files, shown before the first key. */
export function RecentActivityList(props: RecentActivityProps) {
  const t = useSearchTranslation();
  const query = useRecentFilesQuery();

  return (
    <QueryList
      query={query}
      items={query.data?.items ?? []}
      getKey={(result) => result.node.id}
      getSectionTitle={() => t('recentFiles')}
      renderItem={(result) => <SearchResultRow result={result} />}
      header={props.recentSearches.searches.length > 0 && <RecentSearchChips {...props} />}
      emptyState={
        <EmptyState icon="search" title={t('intro.title')} message={t('intro.message')} />
      }
    />
  );
}

function RecentSearchChips({ recentSearches, onSelectSearch }: RecentActivityProps) {
  const t = useSearchTranslation();
  return (
    <View>
      <View style={styles.heading}>
        <SectionLabel>{t('recentSearches')}</SectionLabel>
        <Button
          variant="text"
          label={t('clearRecentSearches')}
          onPress={recentSearches.clearSearches}
        />
      </View>
      <ChipGroup>
        {recentSearches.searches.map((search) => (
          <Chip key={search} label={search} icon="history" onPress={() => onSelectSearch(search)} />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
