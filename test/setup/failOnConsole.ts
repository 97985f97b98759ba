import failOnConsole from 'jest-fail-on-console';

const SILENCED_PATTERNS = [
  // sonner-native and @gorhom/bottom-sheet pass dependency arrays to Reanimated's hooks.
  /\[Reanimated\] Dependencies should only be used/,
  // FlashList updates its own state in an animation frame that a test cannot await.
  /An update to (ForwardRef\(FlashList\)|ViewHolderCollection|ScrollAnchor) inside a test/,
];

failOnConsole({
  shouldFailOnError: true,
  shouldFailOnWarn: true,
  silenceMessage: (message) => SILENCED_PATTERNS.some((pattern) => pattern.test(message)),
});
