import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { Banner, Header, Screen, SearchBar } from '@/components';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import { useDebouncedValue } from '@/infrastructure/react/useDebouncedValue';

import { MAX_QUERY_LENGTH, SEARCH_QUERY_KEY, type SearchFilters } from '../../data/searchQueries';
import { useRecentSearches } from '../../data/useRecentSearches';
import { OfflineResultList } from '../components/OfflineResultList';
import { RecentActivityList } from '../components/RecentActivityList';
import { SearchFilterBar } from '../components/SearchFilterBar';
import { SearchResultList } from '../components/SearchResultList';
import { useSearchTranslation } from '../useSearchTranslation';

/** The tab stays mounted while files are renamed, tagged or trashed on other screens. */
function useRefetchOnFocus() {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) void queryClient.invalidateQueries({ queryKey: SEARCH_QUERY_KEY });
  }, [isFocused, queryClient]);
}

export function SearchScreen() {
  const t = useSearchTranslation();
  const isOnline = useIsOnline();
  const recentSearches = useRecentSearches();
  const [inputText, setInputText] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const text = useDebouncedValue(inputText.trim());
  const hasFilters = Object.values(filters).some(Boolean);
  useRefetchOnFocus();

  function saveSearch() {
    if (inputText.trim()) void recentSearches.addSearch(inputText.trim());
  }

  function renderContent() {
    if (isOnline && (text || hasFilters)) {
      return (
        <SearchResultList
          text={text}
          filters={filters}
          onOpenResult={saveSearch}
          onClearFilters={hasFilters ? () => setFilters({}) : undefined}
        />
      );
    }
    if (!isOnline) return <OfflineResultList text={text} />;
    return <RecentActivityList recentSearches={recentSearches} onSelectSearch={setInputText} />;
  }

  return (
    <Screen>
      <Header title={t('title')} isRoot>
        <SearchBar
          placeholder={t('placeholder')}
          maxLength={MAX_QUERY_LENGTH}
          value={inputText}
          onChangeText={setInputText}
          onSubmitEditing={saveSearch}
        />
        {isOnline && <SearchFilterBar filters={filters} onChange={setFilters} />}
      </Header>
      {!isOnline && <Banner icon="cloud-off" message={t('offline.banner')} />}
      {renderContent()}
    </Screen>
  );
}
