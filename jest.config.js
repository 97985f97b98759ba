const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  'expo',
  'react-native',
  'sonner-native',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    modulePathIgnorePatterns: ['<rootDir>/(server|e2e|dist)/'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|react-native-worklets/plugin|@react-native/babel-preset)/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/nativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsole.ts'],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The default leaves one core free, which halves the speed on two cores.
  maxWorkers: '100%',
  // The first render in a file transpiles React Native's lazily required modules.
  testTimeout: 60_000,
};
