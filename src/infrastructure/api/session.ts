import { type QueryClient, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { useServices } from '../device/services';
import { useRequiredContext } from '../react/useRequiredContext';
import type { UserStorage } from '../storage/UserStorage';
import type { ApiConnection } from './ApiConnection';
import { unwrapResponse } from './client';
import type { User } from './generated/schema';
import { queryKeys } from './queryKeys';

/** Everything that belongs to one signed-in user. No part of it is reused for another user. */
export interface Session {
  token: string;
  /** The user at sign-in; `useCurrentUser` has the current values. */
  user: User;
  isTrustedDevice: boolean;
  connection: ApiConnection;
  queryClient: QueryClient;
  cacheStorage: UserStorage;
  unsentStorage: UserStorage;
  /** Aborts when the session ends. */
  signal: AbortSignal;
  /** Restarts the idle timeout. */
  recordUserActivity: () => void;
}

/** Each key under this prefix in `unsentStorage` counts as one unsent change at sign-out. */
export const UNSENT_EDITS_KEY_PREFIX = 'edits/';

export const SessionContext = createContext<Session | null>(null);

export function useOptionalSession(): Session | null {
  return use(SessionContext);
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useCurrentUser(): User {
  const { connection, user } = useSession();
  return useQuery({
    queryKey: queryKeys.me,
    queryFn: () => unwrapResponse(connection.client.GET('/me')),
    initialData: user,
    // Live updates invalidate it, so the many components that mount it cause no requests.
    staleTime: Infinity,
  }).data;
}

/** Returns the source for an image or a WebView that loads an API path as the signed-in user. */
export function useAuthorizedSource(path: string): {
  uri: string;
  headers: Record<string, string>;
} {
  const { apiUrl } = useServices();
  const { token } = useSession();
  return { uri: apiUrl + path, headers: { Authorization: `Bearer ${token}` } };
}
