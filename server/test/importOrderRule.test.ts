import { fileURLToPath } from 'node:url';
import { Linter } from 'eslint';
import { expect, test } from 'vitest';
import { importOrderRule } from '../scripts/importOrderRule.js';

function lintImport(importerPath: string, specifier: string) {
  const config = {
    files: ['**/*.ts'],
    plugins: { etal: { rules: { 'import-order': importOrderRule } } },
    rules: { 'etal/import-order': 'error' },
  };
  const filename = fileURLToPath(new URL(`../src/${importerPath}`, import.meta.url));
  const messages = new Linter().verify(`import '${specifier}';`, config, filename);
  return messages.map((message) => message.messageId);
}

test.each([
  ['a lower module', 'modules/proposals/a.ts', '../tasks/b.ts'],
  ['the same module', 'modules/collaborations/reviews/a.ts', '../routes.ts'],
  ['infrastructure from a module', 'modules/users/a.ts', '../../realtime/events.ts'],
  ['a module from the job table', 'jobs/scheduledJobs.ts', '../modules/account/b.ts'],
])('importOrderRule accepts an import of %s', (_, importerPath, specifier) => {
  expect(lintImport(importerPath, specifier)).toEqual([]);
});

test.each([
  ['a higher module', 'modules/tasks/a.ts', '../proposals/b.ts'],
  ['a module of the same layer', 'modules/tags/a.ts', '../users/b.ts'],
  ['a module from db/', 'db/a.ts', '../modules/tags/b.ts'],
  ['a module from http/', 'http/a.ts', '../modules/users/b.ts'],
  ['the socket hub from a module', 'modules/account/a.ts', '../../realtime/SocketHub.ts'],
])('importOrderRule reports an import of %s', (_, importerPath, specifier) => {
  expect(lintImport(importerPath, specifier)).toEqual(['notLower']);
});

test('importOrderRule reports a module that has no layer', () => {
  expect(lintImport('modules/unlisted/a.ts', './b.ts')).toEqual(['unknownModule']);
});
