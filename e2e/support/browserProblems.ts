import type { Page } from '@playwright/test';

/** Chromium itself logs these for every refused or failed request, which tests cause on purpose. */
const FAILED_REQUEST_PATTERN = /^(Failed to load resource|WebSocket connection to .* failed)/;

/** Calls `onProblem` for each console error, console warning and uncaught exception of `page`. */
export function watchBrowserProblems(page: Page, onProblem: (description: string) => void): void {
  page.on('pageerror', (error) => onProblem(`uncaught exception: ${error.stack ?? error.message}`));
  page.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !FAILED_REQUEST_PATTERN.test(message.text())) {
      onProblem(`console ${message.type()}: ${message.text()}`);
    }
  });
}
