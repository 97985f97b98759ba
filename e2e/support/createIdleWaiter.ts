import { expect, type Page, type Request } from '@playwright/test';

interface IdleOptions {
  /** How long no request may have been pending. */
  idleDurationMs?: number;
  isIgnored?(request: Request): boolean;
}

/** Returns a function that resolves once the app has rendered and its requests have finished. */
export function createIdleWaiter(
  page: Page,
  { idleDurationMs = 500, isIgnored }: IdleOptions,
): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  let lastActivityTime = 0;
  const finishRequest = (request: Request): void => {
    if (pendingRequests.delete(request)) lastActivityTime = Date.now();
  };
  page.on('request', (request) => {
    if (!isIgnored?.(request)) pendingRequests.add(request);
  });
  page.on('requestfinished', finishRequest);
  page.on('requestfailed', finishRequest);
  // The requests of a document that has been replaced report no end.
  page.on('domcontentloaded', () => pendingRequests.clear());

  return async () => {
    await page.locator('#root :is(svg, [role], [dir])').first().waitFor({ state: 'attached' });
    lastActivityTime = Date.now();
    await expect
      .poll(() => pendingRequests.size === 0 && Date.now() - lastActivityTime > idleDurationMs, {
        intervals: [50],
        message: 'the app has no pending requests',
      })
      .toBe(true);
  };
}
