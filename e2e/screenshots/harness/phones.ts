import type { Page } from '@playwright/test';

import { isSelected, readSettings } from './settings';

interface Phone {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
}

const DEFAULT_PHONE: Phone = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE: Phone = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

const settings = readSettings();

export const SELECTED_PHONES = [DEFAULT_PHONE, SMALL_PHONE].filter(({ width }) =>
  isSelected(settings.widths, String(width)),
);

/** Gives `page` the first selected phone's size and safe area, and returns a function that changes them. */
export async function createPhoneResizer(page: Page): Promise<(phone: Phone) => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  async function applyPhoneSize({ width, height, insets }: Phone): Promise<void> {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height: Number(settings.height ?? height) });
  }
  // A phone falls back to a sans-serif font for scripts that the app's fonts lack.
  await session.send('Page.setFontFamilies', { fontFamilies: { standard: 'Arial' } });
  await applyPhoneSize(SELECTED_PHONES[0] ?? DEFAULT_PHONE);
  return applyPhoneSize;
}
