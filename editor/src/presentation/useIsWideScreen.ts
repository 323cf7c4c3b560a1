import { useSyncExternalStore } from 'react';

const wideScreenQuery = matchMedia('(min-width: 700px)');

function subscribeToQuery(listener: () => void): () => void {
  wideScreenQuery.addEventListener('change', listener);
  return () => wideScreenQuery.removeEventListener('change', listener);
}

/** True on a tablet, and on a phone in landscape. */
export function useIsWideScreen(): boolean {
  return useSyncExternalStore(subscribeToQuery, () => wideScreenQuery.matches);
}
