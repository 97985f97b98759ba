import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ParserPool, type ParserPoolOptions } from './ParserPool.ts';

const REQUEST = { bytes: new Uint8Array(), existingWorks: [] };
const { signal } = new AbortController();
const RESOURCE_REFUSAL = { refusal: expect.stringContaining('Split it') };
const ANSWERING_MODULE = 'process.once("message", () => process.send({ items: [], skipped: [] }));';

function createTemporaryPath(fileName: string): string {
  const directory = mkdtempSync(join(tmpdir(), 'etal-parser-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return join(directory, fileName);
}

function createPool(moduleSource: string, overrides: Partial<ParserPoolOptions> = {}): ParserPool {
  const modulePath = createTemporaryPath('parser.mjs');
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

  await expect(pool.parseFile('ada', REQUEST, signal)).rejects.toThrow('load failure');
});

test('parseFile returns a refusal when the parser exceeds timeoutMs', async () => {
  const pool = createPool('for (;;);', { timeoutMs: 50 });

  expect(await pool.parseFile('ada', REQUEST, signal)).toEqual(RESOURCE_REFUSAL);
});

test('parseFile returns a refusal when the parser exceeds maxHeapSizeMb', async () => {
  const pool = createPool('for (const rows = []; ; ) rows.push(Array(1000).fill(0));');

  expect(await pool.parseFile('ada', REQUEST, signal)).toEqual(RESOURCE_REFUSAL);
});

test('parseFile rejects with rate_limited when the queue holds maxQueueSize files', async () => {
  const pool = createPool(ANSWERING_MODULE);

  const results = await Promise.allSettled(
    ['ada', 'ben', 'cyd'].map((userId) => pool.parseFile(userId, REQUEST, signal)),
  );

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { status: 'fulfilled' },
    { status: 'rejected', reason: { code: 'rate_limited' } },
  ]);
});

test('parseFile rejects with rate_limited while the same user has a file in the pool', async () => {
  const pool = createPool(ANSWERING_MODULE);

  const results = await Promise.allSettled(
    [1, 2].map(() => pool.parseFile('ada', REQUEST, signal)),
  );

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { status: 'rejected', reason: { code: 'rate_limited' } },
  ]);
});

test('parseFile takes a user’s next file after the previous one failed', async () => {
  const pool = createPool('throw new Error("load failure")');
  await pool.parseFile('ada', REQUEST, signal).catch(() => undefined);

  await expect(pool.parseFile('ada', REQUEST, signal)).rejects.toThrow('load failure');
});

test('parseFile kills the process when signal aborts', async () => {
  const pidPath = createTemporaryPath('pid');
  const pool = createPool(
    `(await import('node:fs')).writeFileSync(${JSON.stringify(pidPath)}, String(process.pid)); for (;;);`,
  );
  const controller = new AbortController();
  const result = pool.parseFile('ada', REQUEST, controller.signal);
  await vi.waitFor(() => expect(readFileSync(pidPath, 'utf8')).not.toBe(''), { timeout: 10_000 });

  controller.abort();

  expect(await result).toEqual({ refusal: expect.stringContaining('interrupted') });
  const pid = Number(readFileSync(pidPath, 'utf8'));
  await vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow('ESRCH'), { timeout: 10_000 });
});

test('parseFile frees the queue of a file whose signal aborts', async () => {
  const pool = createPool(ANSWERING_MODULE);
  const controller = new AbortController();
  const running = pool.parseFile('ada', REQUEST, signal);
  const queued = pool.parseFile('ben', REQUEST, controller.signal);

  controller.abort();

  const results = await Promise.all([running, queued, pool.parseFile('cyd', REQUEST, signal)]);
  expect(results.map((result) => 'items' in result)).toEqual([true, false, true]);
});
