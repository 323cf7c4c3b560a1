import type { InitialState } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components';
import { UiProvider } from '@/components/UiProvider';
import { AccountLanguageSync } from '@/features/account/presentation/components/AccountLanguageSync';
import { SessionProvider } from '@/features/auth/data/SessionProvider';
import { UserActivityDetector } from '@/features/auth/presentation/components/UserActivityDetector';
import { UnsentEditProvider } from '@/features/editor/data/UnsentEditProvider';
import { DownloadSheet } from '@/features/offline/presentation/components/DownloadSheet';
import { SyncProvider } from '@/features/sync/data/SyncProvider';
import { useOptionalSession } from '@/infrastructure/api/session';
import { type AppServices, ServicesContext } from '@/infrastructure/device/services';
import { useAsyncResource } from '@/infrastructure/react/useAsyncResource';
import { persistAppearance } from '@/infrastructure/storage/persistAppearance';
import { RootNavigator } from '@/navigation/RootNavigator';

interface AppProps {
  services: AppServices;
  initialState?: InitialState;
}

export function App({ services, initialState }: AppProps): ReactElement | null {
  const isAppearanceRestored = useAsyncResource(persistAppearance, services.keyValueStore);
  if (!isAppearanceRestored) return null;
  return (
    <ServicesContext value={services}>
      <UiProvider>
        {/* Draws the theme's background while a session loads. */}
        <Screen>
          <SessionProvider>
            <SessionContent initialState={initialState} />
          </SessionProvider>
        </Screen>
      </UiProvider>
    </ServicesContext>
  );
}

function SessionContent({ initialState }: Pick<AppProps, 'initialState'>): ReactElement {
  const isSignedIn = useOptionalSession() !== null;
  const navigator = (
    <RootNavigator isSignedIn={isSignedIn} initialState={initialState}>
      <DownloadSheet />
    </RootNavigator>
  );
  if (!isSignedIn) return navigator;
  return (
    <SyncProvider>
      <AccountLanguageSync />
      <UnsentEditProvider>
        <UserActivityDetector>{navigator}</UserActivityDetector>
      </UnsentEditProvider>
    </SyncProvider>
  );
}
