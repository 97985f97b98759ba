import { Hono } from 'hono';
import { expect, test } from 'vitest';
import { createPreviewLinkMiddleware } from './previewLinks.ts';

const app = new Hono()
  .use(createPreviewLinkMiddleware(8081))
  .get('/', (c) => c.html('<a href="etal://feed">'));

test.each([
  ['a computer', 'Mozilla/5.0 (X11; Linux x86_64)', '<a href="http://localhost:8081/feed">'],
  ['a phone', 'Mozilla/5.0 (iPhone)', '<a href="etal://feed">'],
])('createPreviewLinkMiddleware serves a link that %s can open', async (_, userAgent, expected) => {
  const response = await app.request('/', { headers: { 'user-agent': userAgent } });

  expect(await response.text()).toBe(expected);
});
