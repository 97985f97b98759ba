/** Builds the production artifacts in a temporary directory and checks what they contain. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAppBundles } from './checkAppBundles';
import { checkNativeProjects } from './checkNativeProjects';
import { checkServerBuild } from './checkServerBuild';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'etal-release-'));
try {
  checkNativeProjects(path.join(temporaryDirectory, 'prebuild'));
  checkServerBuild();
  checkAppBundles(path.join(temporaryDirectory, 'export'));
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
