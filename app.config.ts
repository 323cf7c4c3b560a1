import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'de.ranzen.app';
const BRAND_COLOR = '#1C2A4E';

/** Libraries declare these in their manifests, but the app uses none of them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'ACCESS_WIFI_STATE',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

const config: ExpoConfig = {
  name: 'Ranzen',
  slug: 'ranzen',
  scheme: 'ranzen',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    // A device backup would copy students' downloads to a third party's cloud.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/logo.png',
      monochromeImage: './assets/logo.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    './plugins/withAsyncStorageSize',
    './plugins/withoutDocumentBackup',
  ],
  experiments: { reactCompiler: true },
};

export default config;
