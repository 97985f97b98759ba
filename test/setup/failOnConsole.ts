import failOnConsole from 'jest-fail-on-console';

failOnConsole({
  shouldFailOnError: true,
  shouldFailOnWarn: true,
  // sonner-native and @gorhom/bottom-sheet pass dependency arrays to Reanimated's hooks.
  silenceMessage: (message) => message.includes('[Reanimated] Dependencies should only be used'),
});
