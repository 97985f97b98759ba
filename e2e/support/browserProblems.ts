import type { Page } from '@playwright/test';

const EXPECTED_MESSAGE_PATTERNS = [
  // Chromium itself logs every refused or failed request, which tests cause on purpose.
  /^(Failed to load resource|WebSocket connection to .* failed)/,
  // The code field's caret uses the native animation driver, which a phone has and a browser lacks.
  /^Animated: `useNativeDriver` is not supported/,
];

/** Calls `onProblem` for each console error, console warning and uncaught exception of `page`. */
export function watchBrowserProblems(page: Page, onProblem: (description: string) => void): void {
  page.on('pageerror', (error) => onProblem(`uncaught exception: ${error.stack ?? error.message}`));
  page.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !EXPECTED_MESSAGE_PATTERNS.some((pattern) => pattern.test(message.text()))) {
      onProblem(`console ${message.type()}: ${message.text()}`);
    }
  });
}
