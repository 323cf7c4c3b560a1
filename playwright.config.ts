import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, APP_PORT, APP_URL, REUSES_DEV_STACK } from './e2e/support/addresses';

const START_TIMEOUT_MS = 600_000;
const APP_DIRECTORY = 'dev/dist';
// The headless shell opens a page several times faster than the full browser.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const SCREENSHOT_VARIANTS = {
  phone: { locale: 'de-DE' },
  dark: { locale: 'de-DE', colorScheme: 'dark', viewport: { width: 320, height: 640 } },
  tablet: { viewport: { width: 820, height: 1180 } },
} as const;

function findChromium(): string {
  const paths = CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true }));
  const chromiumPath = process.env.CHROMIUM_PATH || paths.find(Boolean);
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return chromiumPath;
}

const webServers = [
  {
    command: 'poetry -C server run python -m dev --temporary --no-sample-content',
    env: { PORT: String(API_PORT), DEV_HOST: '127.0.0.1', PUBLIC_URL: API_URL },
    url: `${API_URL}/health`,
    timeout: START_TIMEOUT_MS,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 } as const,
  },
  {
    command: `expo export dev --platform web && sirv ${APP_DIRECTORY} --single --quiet --port ${APP_PORT}`,
    env: { PORT: String(APP_PORT), EXPO_PUBLIC_API_URL: API_URL },
    url: APP_URL,
    timeout: START_TIMEOUT_MS,
  },
];

export default defineConfig({
  outputDir: 'output/test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  projects: [
    ...['acceptance', 'corpus', 'benchmarks'].map((name) => ({ name, testDir: `e2e/${name}` })),
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, use]) => ({
      name: `screenshots-${variant}`,
      testDir: 'e2e/screenshots',
      use,
    })),
  ],
  webServer: REUSES_DEV_STACK ? [] : webServers,
});
