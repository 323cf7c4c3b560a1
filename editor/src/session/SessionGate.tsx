import { useEffect, type ReactNode } from 'react';

import { FailureView } from '@/components/FailureView';
import { LoadingView } from '@/components/LoadingView';

import { sendToApp } from './bridge';
import { useSessionState } from './sessionContext';

/** Shows `children` while the document is loaded and accessible. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const isLoaded = useSessionState((state) => state.isLoaded);
  const isReplaced = useSessionState((state) => state.access === 'replaced');
  const failure = useSessionState((state) =>
    state.access === 'none' ? 'access_lost' : state.failure,
  );
  const isReady = isLoaded || failure !== null;

  useEffect(() => {
    if (isReady) sendToApp({ type: 'ready' });
  }, [isReady]);

  useEffect(() => {
    if (isReplaced) sendToApp({ type: 'reload' });
  }, [isReplaced]);

  if (failure) return <FailureView failure={failure} />;
  return isLoaded ? children : <LoadingView />;
}
