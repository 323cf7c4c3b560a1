import { useEffect, useState } from 'react';

import { useSession } from '@/infrastructure/api/session';

import { addRecentSearch } from '../domain/recentSearches';

const STORAGE_KEY = 'recentSearches';

export interface RecentSearches {
  searches: readonly string[];
  addSearch: (query: string) => Promise<void>;
  clearSearches: () => Promise<void>;
}

/** The searches stay on this device, and are removed when the session ends. */
export function useRecentSearches(): RecentSearches {
  const { cacheStorage } = useSession();
  const [searches, setSearches] = useState<readonly string[]>([]);

  useEffect(() => {
    void cacheStorage.getItem(STORAGE_KEY).then((json) => setSearches(JSON.parse(json ?? '[]')));
  }, [cacheStorage]);

  function saveSearches(nextSearches: readonly string[]) {
    setSearches(nextSearches);
    return cacheStorage.setItem(STORAGE_KEY, JSON.stringify(nextSearches));
  }

  return {
    searches,
    addSearch: (query) => saveSearches(addRecentSearch(searches, query)),
    clearSearches: () => saveSearches([]),
  };
}
