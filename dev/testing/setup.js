/* global jest, beforeEach */
import { configure } from '@testing-library/react-native';
import { setMaxListeners } from 'node:events';

import { useAppearanceStore } from '@/infrastructure/theme/appearanceStore';

// Each of these libraries needs native code to render, and ships its own replacement for Jest.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// Node warns of a leak above ten listeners, and every background task listens to a session's signal.
setMaxListeners(50);

// On the fake clock. It covers the first retries and polls.
configure({ asyncUtilTimeout: 5000 });

beforeEach(() => useAppearanceStore.setState({ language: 'en', theme: 'light' }));
