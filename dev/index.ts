/** The entry point for development. It hands the app fakes for whatever is missing. */
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { readApiUrl } from '@/infrastructure/config/apiUrl';
import { createNativeServices } from '@/infrastructure/device/native/nativeServices';
import type { AppServices } from '@/infrastructure/device/services';

import { createBrowserServices } from './browser/browserServices';
import { createDemoServices } from './fakeApi/demoServices';
import { FAKE_API_URL } from './fakeApi/FakeServer';

declare global {
  /** Set by the browser tests, which run one cached bundle against servers on several ports. */
  var RANZEN_API_URL: string | undefined;
}

function createServices(): AppServices {
  const usesFakeApi = process.env.EXPO_PUBLIC_FAKE_API === '1';
  const apiUrl = usesFakeApi ? FAKE_API_URL : (globalThis.RANZEN_API_URL ?? readApiUrl());
  const nativeServices = createNativeServices(apiUrl);
  const deviceServices =
    Platform.OS === 'web' ? createBrowserServices(nativeServices) : nativeServices;
  return usesFakeApi ? createDemoServices(deviceServices) : deviceServices;
}

// In a browser, sign-in returns to this page in a popup, which only passes the result on.
if (maybeCompleteAuthSession().type !== 'success') {
  const services = createServices();
  registerRootComponent(() => createElement(App, { services }));
}
