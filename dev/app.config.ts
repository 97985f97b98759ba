import type { ExpoConfig } from 'expo/config';

import { expo } from '../app.json';

/** Serves JavaScript only. Native projects are generated from the configuration at the root. */
const config: ExpoConfig = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  experiments: expo.experiments,
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};

export default config;
