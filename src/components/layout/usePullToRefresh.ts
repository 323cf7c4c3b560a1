import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Shows the spinner for a pull only, and not for background refetches. */
export function usePullToRefresh(refresh: (() => unknown) | undefined): RefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    // An offline refetch is paused, and its promise would keep the spinner on screen.
    setIsRefreshing(onlineManager.isOnline());
    void Promise.resolve(refresh?.()).finally(() => setIsRefreshing(false));
  }

  return { refreshing: isRefreshing, onRefresh: handleRefresh };
}
