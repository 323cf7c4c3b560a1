import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { ApiConnection } from '@/infrastructure/api/ApiConnection';
import { ApiConnectionContext } from '@/infrastructure/api/client';
import { createQueryClient } from '@/infrastructure/api/queryClient';
import { type Session, SessionContext } from '@/infrastructure/api/session';
import { type AppServices, useServices } from '@/infrastructure/device/services';
import { useAsyncResource } from '@/infrastructure/react/useAsyncResource';
import { useRequiredContext } from '@/infrastructure/react/useRequiredContext';

import { SessionManager } from './SessionManager';

const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const manager = useAsyncResource(createSessionManager, useServices());
  if (!manager) return null;
  return (
    <SessionManagerContext value={manager}>
      <CurrentSessionScope>{children}</CurrentSessionScope>
    </SessionManagerContext>
  );
}

async function createSessionManager(
  services: AppServices,
  signal: AbortSignal,
): Promise<SessionManager> {
  const manager = new SessionManager(services, signal);
  await manager.restoreSession();
  return manager;
}

function CurrentSessionScope({ children }: { children: ReactNode }): ReactElement {
  const session = useStore(useSessionManager().store, (state) => state.session);
  // The key remounts every screen, so no component state passes from one user to the next.
  return (
    <SessionScope key={session?.user.id} session={session}>
      {children}
    </SessionScope>
  );
}

interface SessionScopeProps {
  session: Session | null;
  children: ReactNode;
}

function SessionScope({ session, children }: SessionScopeProps): ReactElement {
  const services = useServices();
  const [anonymousScope] = useState(() => ({
    connection: new ApiConnection(services),
    queryClient: createQueryClient(),
  }));
  const { connection, queryClient } = session ?? anonymousScope;
  return (
    <SessionContext value={session}>
      <ApiConnectionContext value={connection}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ApiConnectionContext>
    </SessionContext>
  );
}
