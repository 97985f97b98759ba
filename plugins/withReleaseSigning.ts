import type { ExpoConfig } from 'expo/config';
import { withAppBuildGradle } from 'expo/config-plugins';

const SIGNING_CONFIGS_PATTERN = /signingConfigs \{/;
const RELEASE_BUILD_TYPE_PATTERN = /(release \{[^}]*signingConfig[ =]+)signingConfigs\.debug/;

// Gradle reads the properties at build time, so the generated project holds no secret.
const RELEASE_SIGNING_CONFIG = `
        release {
            def storePath = findProperty('ETAL_UPLOAD_STORE_FILE')
            storeFile = storePath ? file(storePath) : null
            storePassword = findProperty('ETAL_UPLOAD_STORE_PASSWORD')
            keyAlias = findProperty('ETAL_UPLOAD_KEY_ALIAS')
            keyPassword = findProperty('ETAL_UPLOAD_KEY_PASSWORD')
        }`;

/** Returns `buildGradle` with the release build type signed by the upload key, not the debug key. */
export function addReleaseSigning(buildGradle: string): string {
  // Prebuild without `--clean` passes the file that it has already modified.
  if (buildGradle.includes(RELEASE_SIGNING_CONFIG)) return buildGradle;

  for (const pattern of [SIGNING_CONFIGS_PATTERN, RELEASE_BUILD_TYPE_PATTERN]) {
    if (!pattern.test(buildGradle)) throw new Error(`app/build.gradle has no match for ${pattern}`);
  }
  return buildGradle
    .replace(RELEASE_BUILD_TYPE_PATTERN, '$1signingConfigs.release')
    .replace(SIGNING_CONFIGS_PATTERN, `$&${RELEASE_SIGNING_CONFIG}`);
}

export default function withReleaseSigning(config: ExpoConfig): ExpoConfig {
  return withAppBuildGradle(config, (gradleConfig) => {
    gradleConfig.modResults.contents = addReleaseSigning(gradleConfig.modResults.contents);
    return gradleConfig;
  });
}
