// Without it, jest-expo replaces `fetch` with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'Europe/Berlin';

function defineProject(platform, testPattern) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: [testPattern],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
    // Waiting advances the fake clock, so a slow machine cannot time a test out.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  };
}

module.exports = {
  // Screen tests (.tsx) run on both platforms, and the others once.
  projects: [defineProject('ios', '**/*.test.ts?(x)'), defineProject('android', '**/*.test.tsx')],
  // With a cold cache, a file's first test also transforms the modules that load on demand.
  testTimeout: 180_000,
};
