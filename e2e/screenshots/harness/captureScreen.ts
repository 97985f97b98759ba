import path from 'node:path';

import { expect, type Page, type Request } from '@playwright/test';

import type { Device } from '../../support/Device';
import { COLOR_SCHEMES, OUTPUT_DIRECTORY } from './settings';

const IDLE_DURATION_MS = 500;
const MAX_FRAME_COUNT = 4;

/** Returns a function that resolves once the app has rendered and its requests have finished. */
export function createIdleWaiter(
  page: Page,
  isIgnored: (request: Request) => boolean,
): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  let lastActivityTime = 0;
  const finishRequest = (request: Request): void => {
    if (pendingRequests.delete(request)) lastActivityTime = Date.now();
  };
  page.on('request', (request) => {
    if (!isIgnored(request)) pendingRequests.add(request);
  });
  page.on('requestfinished', finishRequest);
  page.on('requestfailed', finishRequest);

  return async () => {
    await page.locator('#root :is(svg, [role], [dir])').first().waitFor({ state: 'attached' });
    lastActivityTime = Date.now();
    await expect
      .poll(() => pendingRequests.size === 0 && Date.now() - lastActivityTime > IDLE_DURATION_MS, {
        intervals: [100],
        message: 'the app has no pending requests',
      })
      .toBe(true);
  };
}

/** Writes `<fileStem>.light.png` and `<fileStem>.dark.png` under the output directory. */
export async function captureScreen({ page }: Device, fileStem: string): Promise<void> {
  await page.mouse.move(0, 0);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await captureStableFrame(page, path.join(OUTPUT_DIRECTORY, `${fileStem}.${colorScheme}.png`));
  }
  await page.emulateMedia({ colorScheme: 'light' });
}

/** Stops at two identical frames, or at `MAX_FRAME_COUNT` when an animation never ends. */
async function captureStableFrame(page: Page, filePath: string): Promise<void> {
  let previousFrame: Buffer | undefined;
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    const frame = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previousFrame?.equals(frame)) return;
    previousFrame = frame;
  }
}
