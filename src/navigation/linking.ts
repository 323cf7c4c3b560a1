import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import type { AppParamList } from './screens';

/** The navigator remounts for each user, who must not get the link that the previous one opened. */
function consumeLaunchUrl(): string | null {
  const url = Linking.getLinkingURL();
  Linking.clearInitialURL();
  return url;
}

/** Opens `ranzen://public/<token>` above the start screen, with or without a session. */
export function createLinkingOptions(isSignedIn: boolean): LinkingOptions<AppParamList> {
  return {
    prefixes: ['ranzen://'],
    config: {
      initialRouteName: isSignedIn ? 'Tabs' : 'SignIn',
      screens: { PublicLink: 'public/:token' },
    },
    getInitialURL: consumeLaunchUrl,
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        Linking.clearInitialURL();
        listener(url);
      });
      return () => subscription.remove();
    },
  };
}
