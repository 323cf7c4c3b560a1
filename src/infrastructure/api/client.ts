import { createContext } from 'react';

import { useRequiredContext } from '../react/useRequiredContext';
import type { ApiClient, ApiConnection } from './ApiConnection';

export const ApiConnectionContext = createContext<ApiConnection | null>(null);

/** The signed-in user's connection, or an anonymous one while nobody is signed in. */
export function useApiConnection(): ApiConnection {
  return useRequiredContext(ApiConnectionContext, 'ApiConnectionContext');
}

export function useApi(): ApiClient {
  return useApiConnection().client;
}

/** Resolves to the response body. The client throws an `ApiError` instead of returning `error`. */
export async function unwrapResponse<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request;
  return data as Data;
}

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

export function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

/** The options of `useInfiniteQuery` that every `{items, nextCursor}` list shares. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Pick<Page<unknown>, 'nextCursor'>) => page.nextCursor,
};
