import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { ParserPool, type ParserPoolOptions } from './ParserPool.ts';

const REQUEST = { bytes: new Uint8Array(), existingWorks: [] };
const RESOURCE_REFUSAL = { refusal: expect.stringContaining('Split it') };

function createPool(moduleSource: string, overrides: Partial<ParserPoolOptions> = {}): ParserPool {
  const directory = mkdtempSync(join(tmpdir(), 'etal-parser-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const modulePath = join(directory, 'parser.mjs');
  writeFileSync(modulePath, moduleSource);
  return new ParserPool({
    moduleUrl: pathToFileURL(modulePath),
    maxProcessCount: 1,
    maxQueueSize: 1,
    maxHeapSizeMb: 32,
    timeoutMs: 60_000,
    ...overrides,
  });
}

test('parseFile rejects with the cause when the parser module fails to load', async () => {
  const pool = createPool('throw new Error("load failure")');

  await expect(pool.parseFile(REQUEST)).rejects.toThrow('load failure');
});

test('parseFile returns a refusal when the parser exceeds timeoutMs', async () => {
  const pool = createPool('for (;;);', { timeoutMs: 50 });

  expect(await pool.parseFile(REQUEST)).toEqual(RESOURCE_REFUSAL);
});

test('parseFile returns a refusal when the parser exceeds maxHeapSizeMb', async () => {
  const pool = createPool('for (const rows = []; ; ) rows.push(Array(1000).fill(0));');

  expect(await pool.parseFile(REQUEST)).toEqual(RESOURCE_REFUSAL);
});

test('parseFile rejects with rate_limited when the queue holds maxQueueSize files', async () => {
  const pool = createPool(
    'process.once("message", () => process.send({ items: [], skipped: [] }));',
  );

  const results = await Promise.allSettled([1, 2, 3].map(() => pool.parseFile(REQUEST)));

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { status: 'fulfilled' },
    { status: 'rejected', reason: { code: 'rate_limited' } },
  ]);
});
