import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/infrastructure/api/session';
import { useAsyncResource } from '@/infrastructure/react/useAsyncResource';
import { useRequiredContext } from '@/infrastructure/react/useRequiredContext';

import { type UnsentEdit, UnsentEditQueue } from './UnsentEditQueue';

const UnsentEditContext = createContext<UnsentEditQueue | null>(null);

export function UnsentEditProvider({ children }: PropsWithChildren): ReactElement | null {
  const queue = useAsyncResource(UnsentEditQueue.load, useSession());
  return queue && <UnsentEditContext value={queue}>{children}</UnsentEditContext>;
}

export function useUnsentEditQueue(): UnsentEditQueue {
  return useRequiredContext(UnsentEditContext, 'UnsentEditContext');
}

/** Returns the edits of closed editors that the server does not have yet, refused ones included. */
export function useQueuedEdits(): UnsentEdit[] {
  return [...useStore(useUnsentEditQueue().queuedEdits).values()];
}
