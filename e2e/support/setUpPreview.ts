import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

import { listenOnFreePort } from './listenOnFreePort';

const DEV_DIRECTORY = path.resolve(import.meta.dirname, '../../dev');

/** Exports and serves the browser preview, unless `E2E_APP_URL` names one that is running. */
export default async function setUpPreview(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.E2E_APP_URL) return undefined;

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'etal-preview-'));
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: DEV_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  const server = createServer(sirv(outputDirectory, { single: true }));
  process.env.E2E_APP_URL = await listenOnFreePort(server);

  return async () => {
    server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
