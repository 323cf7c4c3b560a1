import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/infrastructure/api/session';

const STORAGE_KEY = 'sortOrder';

export const SORT_ORDERS = [
  'nameAscending',
  'nameDescending',
  'newest',
  'oldest',
  'largest',
] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

interface SortOrderState {
  sortOrder: SortOrder;
  /** False until the stored choice has been read. */
  isLoaded: boolean;
  setSortOrder: (sortOrder: SortOrder) => void;
}

/** The order of all folder lists, which is remembered per user. */
export function useSortOrder(): SortOrderState {
  const { cacheStorage, queryClient } = useSession();
  const { data: storedOrder, isPending } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: () => cacheStorage.getItem(STORAGE_KEY),
    networkMode: 'always',
    staleTime: 'static',
  });

  return {
    sortOrder: SORT_ORDERS.find((order) => order === storedOrder) ?? 'nameAscending',
    isLoaded: !isPending,
    setSortOrder(sortOrder) {
      queryClient.setQueryData([STORAGE_KEY], sortOrder);
      void cacheStorage.setItem(STORAGE_KEY, sortOrder);
    },
  };
}
