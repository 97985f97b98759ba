/**
 * npm run screenshots -- [--area a,b] [--scene a,b] [--state filled,empty] [--width 390]
 *                        [--height 1600] [--scale 2] [--workers 1]
 */
import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import type { ScreenshotSettings } from './settings';
import { writeContactSheets } from './writeContactSheets';

const { values } = parseArgs({
  options: {
    area: { type: 'string' },
    scene: { type: 'string' },
    state: { type: 'string' },
    width: { type: 'string' },
    height: { type: 'string' },
    scale: { type: 'string' },
    workers: { type: 'string' },
  },
});

const settings: ScreenshotSettings = {
  scenes: values.scene?.split(','),
  states: values.state?.split(','),
  widths: values.width?.split(','),
  height: values.height,
  scale: values.scale,
};
const fileFilters = values.area?.split(',').map((area) => `screenshots/${area}.scenes.ts`) ?? [];
const workerOptions = values.workers ? [`--workers=${values.workers}`] : [];

const startTime = new Date();
const { status } = spawnSync(
  'npx',
  ['playwright', 'test', '--project=screenshots', ...workerOptions, ...fileFilters],
  { stdio: 'inherit', env: { ...process.env, SCREENSHOT_SETTINGS: JSON.stringify(settings) } },
);

console.log(['Contact sheets:', ...(await writeContactSheets(startTime))].join('\n'));
process.exitCode = status ?? 1;
