import { createContext, type PropsWithChildren, type ReactElement } from 'react';

import { useSession } from '@/infrastructure/api/session';
import { useAsyncResource } from '@/infrastructure/react/useAsyncResource';
import { useRequiredContext } from '@/infrastructure/react/useRequiredContext';

import { UnsentEditQueue } from './UnsentEditQueue';

const UnsentEditContext = createContext<UnsentEditQueue | null>(null);

export function UnsentEditProvider({ children }: PropsWithChildren): ReactElement | null {
  const queue = useAsyncResource(UnsentEditQueue.load, useSession());
  return queue && <UnsentEditContext value={queue}>{children}</UnsentEditContext>;
}

export function useUnsentEditQueue(): UnsentEditQueue {
  return useRequiredContext(UnsentEditContext, 'UnsentEditContext');
}
