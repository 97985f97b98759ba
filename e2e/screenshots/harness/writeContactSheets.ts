import { glob, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from '../../../scripts/chromium';
import { COLOR_SCHEMES, OUTPUT_DIRECTORY } from './settings';

const COLUMN_COUNT = 6;
const LIGHT_SUFFIX = '.light.png';
const SHEET_STYLE = `
  body { display: inline-flex; gap: 16px; margin: 0; padding: 16px; background: #8b8d98; font: 600 15px sans-serif }
  figure { display: flex; flex-direction: column; gap: 10px; margin: 0 }
  img { border-radius: 20px }`;

/** Combines the screenshots written since `startTime` into sheets, and returns the sheets' paths. */
export async function writeContactSheets(startTime: Date): Promise<string[]> {
  const fileStemsByArea = Map.groupBy(await findFileStems(startTime), path.dirname);
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  const sheetPaths: string[] = [];

  for (const [area, fileStems] of fileStemsByArea) {
    const sheetDirectory = path.join(OUTPUT_DIRECTORY, area, 'sheets');
    await rm(sheetDirectory, { recursive: true, force: true });
    for (let index = 0; index < fileStems.length; index += COLUMN_COUNT) {
      const columns = await Promise.all(
        fileStems.slice(index, index + COLUMN_COUNT).map(renderColumn),
      );
      const sheetPath = path.join(sheetDirectory, `${index / COLUMN_COUNT + 1}.png`);
      await page.setContent(`<!doctype html><style>${SHEET_STYLE}</style>${columns.join('')}`);
      await page.locator('body').screenshot({ path: sheetPath });
      sheetPaths.push(sheetPath);
    }
  }

  await browser.close();
  return sheetPaths;
}

/** A file stem is `<area>/<scene>.<state>.<width>`. */
async function findFileStems(startTime: Date): Promise<string[]> {
  const fileStems: string[] = [];
  for await (const filePath of glob(`*/*${LIGHT_SUFFIX}`, { cwd: OUTPUT_DIRECTORY })) {
    const { mtime } = await stat(path.join(OUTPUT_DIRECTORY, filePath));
    if (mtime >= startTime) fileStems.push(filePath.slice(0, -LIGHT_SUFFIX.length));
  }
  return fileStems.sort();
}

async function renderColumn(fileStem: string): Promise<string> {
  const width = fileStem.split('.').at(-1);
  const images = await Promise.all(
    COLOR_SCHEMES.map(async (colorScheme) => {
      const data = await readFile(
        path.join(OUTPUT_DIRECTORY, `${fileStem}.${colorScheme}.png`),
        'base64',
      );
      return `<img width="${width}" src="data:image/png;base64,${data}">`;
    }),
  );
  return `<figure><figcaption>${path.basename(fileStem)}</figcaption>${images.join('')}</figure>`;
}
