// Expo transpiles only this file; the hook lets it import the production config.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import productionConfig from '../app.config';

// The production config names its icons and plugins relative to the parent directory.
const config: ExpoConfig = JSON.parse(JSON.stringify(productionConfig).replaceAll('"./', '"../'));

export default { ...config, platforms: ['ios', 'android', 'web'] } satisfies ExpoConfig;
