import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import type { AppParamList } from './screens';

/** Opens `ranzen://public/<token>` above the start screen, with or without a session. */
export function createLinkingOptions(isSignedIn: boolean): LinkingOptions<AppParamList> {
  return {
    prefixes: ['ranzen://'],
    config: {
      initialRouteName: isSignedIn ? 'Tabs' : 'SignIn',
      screens: { PublicLink: 'public/:token' },
    },
    getInitialURL: Linking.getInitialURL,
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
