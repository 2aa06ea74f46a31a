// Expo compiles only this file; tsx lets it import the app's TypeScript configuration.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../apps/mobile/app.config';

const appConfig = createAppConfig('../apps/mobile');

export default {
  ...appConfig,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
} satisfies ExpoConfig;
