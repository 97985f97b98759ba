/** Renders assets/glyph.svg to the app's icons. */
import { copyFileSync, readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';
import { mint } from '@radix-ui/colors';

import { getChromiumLaunchOptions } from './chromium';

interface AppIcon {
  fileName: string;
  sizePx: number;
  /** The side of the glyph's box as a percentage of `sizePx`. */
  glyphPercent: number;
  color?: string;
  background?: string;
  cornerPercent?: number;
}

const GRADIENT = `linear-gradient(150deg, ${mint.mint3}, ${mint.mint6} 50%, ${mint.mint8})`;
/** Android masks an adaptive icon to the central two thirds of its layers. */
const ADAPTIVE_GLYPH_PERCENT = 58;

const APP_ICONS: AppIcon[] = [
  { fileName: 'icon.png', sizePx: 1024, glyphPercent: 90, background: GRADIENT },
  { fileName: 'adaptive-icon.png', sizePx: 1024, glyphPercent: ADAPTIVE_GLYPH_PERCENT },
  { fileName: 'adaptive-background.png', sizePx: 512, glyphPercent: 0, background: GRADIENT },
  {
    fileName: 'monochrome-icon.png',
    sizePx: 1024,
    glyphPercent: ADAPTIVE_GLYPH_PERCENT,
    color: 'black',
  },
  { fileName: 'notification-icon.png', sizePx: 96, glyphPercent: 130, color: 'white' },
  {
    fileName: 'splash-icon.png',
    sizePx: 512,
    glyphPercent: 90,
    background: GRADIENT,
    cornerPercent: 28,
  },
];

function createIconHtml(icon: AppIcon, glyphSvg: string): string {
  const { glyphPercent, color = mint.mint12, background = 'none', cornerPercent = 0 } = icon;
  return `<style>
    div { position: fixed; inset: 0; background: ${background}; border-radius: ${cornerPercent}% }
    svg { position: fixed; inset: ${(100 - glyphPercent) / 2}%; width: ${glyphPercent}%; color: ${color} }
  </style><div></div>${glyphSvg}`;
}

async function generateAppIcons(): Promise<void> {
  const glyphSvg = readFileSync('assets/glyph.svg', 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const icon of APP_ICONS) {
      await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
      await page.setContent(createIconHtml(icon, glyphSvg));
      await page.screenshot({ path: `assets/${icon.fileName}`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
  copyFileSync('assets/splash-icon.png', 'server/data/web/preview.png');
}

void generateAppIcons();
