import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Device } from '../../support/Device';
import { COLOR_SCHEMES, OUTPUT_DIRECTORY } from './settings';

const MAX_FRAME_COUNT = 4;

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
