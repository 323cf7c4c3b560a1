import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { OverlayProvider } from '@/components';
import { NodeSheetProvider } from '@/features/files/presentation/components/NodeSheetProvider';
import { useTheme } from '@/infrastructure/theme';

import { createLinkingOptions } from './linking';
import { signedInScreens, signedOutScreens } from './screens';
import { ScreenStack } from './ScreenStack';
import { TabNavigator } from './TabNavigator';

interface RootNavigatorProps extends PropsWithChildren {
  isSignedIn: boolean;
  initialState?: InitialState;
}

export function RootNavigator({ isSignedIn, initialState, children }: RootNavigatorProps) {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      linking={createLinkingOptions(isSignedIn)}
      documentTitle={{ enabled: false }}
      initialState={initialState}
    >
      <OverlayProvider>
        {isSignedIn ? (
          <NodeSheetProvider>
            <ScreenStack screens={{ Tabs: TabNavigator, ...signedInScreens }} />
          </NodeSheetProvider>
        ) : (
          <ScreenStack screens={signedOutScreens} />
        )}
        {children}
      </OverlayProvider>
    </NavigationContainer>
  );
}
