import { expect } from '@playwright/test';

import { createIdleWaiter } from '../support/createIdleWaiter';
import type { Device } from '../support/Device';
import type { ScreenPath } from './types';

const IDLE_DURATION_MS = 150;
const CACHE_STORAGE_KEY = 'apiCache';

/** Two devices that rendered a minute apart word the same instant differently. */
const RECENT_TIME_PATTERN = /just now|\b(a|\d+) (minutes?|min) ago/gi;

/** FlashList positions each row with an inline style. */
const LIST_ROW_SELECTOR = '[style*="flex-direction"][style*="position: absolute"]:not([role])';

const BOX_PATTERN = / \[box=-?\d+,(-?\d+),[^\]]*\]/;

/** A list recycles its rows, so their order in the document is not the order on the screen. */
function sortByPosition(snapshot: string): string {
  let top = 0;
  const lines = snapshot.split('\n').map((line) => {
    // Plain text has no box, and stays with the element before it.
    top = Number(BOX_PATTERN.exec(line)?.[1] ?? top);
    return { top, text: line.replace(BOX_PATTERN, '') };
  });
  return lines
    .sort((left, right) => left.top - right.top)
    .map(({ text }) => text)
    .join('\n');
}

/** Opens screens on a device and reads what they show. */
export class ScreenObserver {
  private readonly waitUntilIdle: () => Promise<void>;
  private screenPath: ScreenPath | undefined;

  constructor(private readonly device: Device) {
    this.waitUntilIdle = createIdleWaiter(device.page, { idleDurationMs: IDLE_DURATION_MS });
  }

  /** Stays on the screen if it is already open. */
  async openScreen(screenPath: ScreenPath): Promise<void> {
    if (screenPath === this.screenPath) return this.waitUntilIdle();
    const [link = '', ...buttonNames] = screenPath.split(' > ');
    if (this.screenPath === undefined) {
      await this.device.launch(link);
    } else {
      await this.device.openLink('feed');
      await expect(this.device.getByRole('heading', { name: 'For You' })).toBeVisible();
      await this.device.openLink(link);
    }
    for (const name of buttonNames) {
      await this.device.getByRole('button', { name }).first().click();
    }
    this.screenPath = screenPath;
    await this.waitUntilIdle();
  }

  /** Ends the app and deletes its saved cache, so that the next screen is a fresh load. */
  async quitAndEraseCache(): Promise<void> {
    await this.device.page.goto('/metadata.json');
    await this.device.page.evaluate((key) => localStorage.removeItem(key), CACHE_STORAGE_KEY);
    this.screenPath = undefined;
  }

  /** Returns the accessibility tree of the current screen, without toasts. */
  async readScreen(): Promise<string> {
    const root = this.device.page.locator('#root');
    // Without a role a row has no box, and its text merges with that of the row before it.
    await root
      .locator(LIST_ROW_SELECTOR)
      .evaluateAll((rows) => rows.forEach((row) => row.setAttribute('role', 'listitem')));
    const snapshot = await root.ariaSnapshot({ boxes: true });
    const withoutToasts = snapshot.replace(/\n- status\b.*(\n .*)*/g, '');
    return sortByPosition(withoutToasts).replace(RECENT_TIME_PATTERN, 'recently');
  }
}
