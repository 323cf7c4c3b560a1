import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useSyncRuntime } from '@/features/sync/data/syncContext';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import type { Node } from '@/infrastructure/api/generated/schema';

import { isDownloadMissing } from '../domain/offlineTree';

export type LocalFile =
  | { status: 'downloading'; progress: number; cancel: () => void }
  | { status: 'ready'; uri: string }
  | { status: 'offline' }
  | { status: 'failed'; error: Error; retry: () => void }
  | { status: 'cancelled'; retry: () => void };

/** Provides a node's content as a file on the device. Unmounting cancels the download. */
export function useLocalFile(node: Node): LocalFile {
  const { downloads } = useSyncRuntime();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const progress = useStore(downloads.progress, (fractions) => fractions[node.id] ?? 0);
  const isOutdated = useStore(downloads.records.store, (records) =>
    isDownloadMissing(node, records.get(node.id)),
  );

  // Offline an older version stands in. Its own key makes a reconnect load the current one.
  const queryKey = ['localFile', node.id, isOutdated && !isOnline ? null : node.currentVersionId];
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => downloads.openFile(node, { signal }),
    networkMode: 'offlineFirst',
    staleTime: 'static',
    gcTime: 0,
  });
  const retry = () => void query.refetch();

  if (query.data) return { status: 'ready', uri: query.data };
  if (query.isPaused) return { status: 'offline' };
  if (query.isFetching) {
    return {
      status: 'downloading',
      progress,
      cancel: () => void queryClient.cancelQueries({ queryKey }),
    };
  }
  return query.error
    ? { status: 'failed', error: query.error, retry }
    : { status: 'cancelled', retry };
}
