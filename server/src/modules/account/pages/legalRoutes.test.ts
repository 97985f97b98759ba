import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/testServer.ts';

const server = setUpTestServer();

test.each([
  ['/web/terms', '<h1>Terms of use</h1>'],
  ['/web/privacy', 'href="/web/delete-account"'],
  ['/web/contact', 'href="mailto:hello@example.org"'],
])('GET %s needs no session and contains %s', async (path, expectedHtml) => {
  const { status, body } = await server.anonymous.get(path);

  expect(status).toBe(200);
  expect(body).toContain(expectedHtml);
});
