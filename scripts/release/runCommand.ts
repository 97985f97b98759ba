import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Returns the command's standard output, and throws if it exits with a non-zero status. */
export function runCommand(
  command: string,
  commandArguments: string[],
  cwd = REPOSITORY_ROOT,
): string {
  return execFileSync(command, commandArguments, {
    cwd,
    encoding: 'utf8',
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
