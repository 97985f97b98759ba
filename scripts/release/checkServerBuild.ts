import { globSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { assertNoDevelopmentCode } from './developmentCode';
import { REPOSITORY_ROOT, runCommand } from './runCommand';

const BUILD_DIRECTORY = path.join(REPOSITORY_ROOT, 'server/dist');

/** The compiler emits every imported file, so the output lists all the code that production runs. */
export function checkServerBuild(): void {
  rmSync(BUILD_DIRECTORY, { recursive: true, force: true });
  runCommand('npm', ['run', 'build', '--prefix', 'server']);

  const sourceFiles = globSync('**/*.js', { cwd: BUILD_DIRECTORY }).map((filePath) => ({
    path: filePath,
    content: readFileSync(path.join(BUILD_DIRECTORY, filePath), 'utf8'),
  }));
  assertNoDevelopmentCode('The server build', sourceFiles);
  console.log(`server: no development code in ${sourceFiles.length} files`);
}
