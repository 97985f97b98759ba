import { expect, test } from 'vitest';
import { createApiRouter } from '../../src/routes.ts';
import { findDefects, setUpHarness } from './harness.ts';
import { encodeUrlValue, type RawRequest } from './request.ts';
import { OVERSIZED_BODY, type RequestCase } from './requestCases.ts';
import { listValues, UNKNOWN_ID } from './values.ts';

// The pages are not in the OpenAPI document, so they come from the router. A route appears there
// once for each of its handlers.
const WEB_ROUTES = [
  ...new Map(
    createApiRouter()
      .routes.filter(({ path }) => path.startsWith('/web/') && !path.startsWith('/web/assets/'))
      .map(({ method, path }) => [`${method} ${path}`, { method, path }]),
  ).values(),
];

/** No page accepts any of these as an id, a token, an email address or a code. */
const BAD_TEXTS = [
  ...listValues({ type: 'string' }).map(({ value }) => encodeUrlValue(value)),
  '%',
  `${UNKNOWN_ID}.weekly.${'%C3%A9'.repeat(43)}`,
  '%00.activity.a',
];

const harness = setUpHarness();

function buildRequest(method: string, path: string, changes: Partial<RawRequest>): RawRequest {
  return {
    method,
    pathTemplate: path.replace(/:id\{.*?\}\}|\*/, '{id}'),
    path: { id: UNKNOWN_ID },
    query: {},
    header: { 'content-type': 'application/x-www-form-urlencoded' },
    ...changes,
  };
}

test.each(WEB_ROUTES.filter(({ method }) => method === 'GET'))(
  'GET $path returns a page and stores nothing when its URL is invalid',
  async ({ method, path }) => {
    const cases = BAD_TEXTS.flatMap((text) => [
      buildRequest(method, path, { query: { token: text, segment: text } }),
      buildRequest(method, path, { path: { id: text } }),
    ]).map((request): RequestCase => ({
      name: JSON.stringify(request),
      request,
      expected: 'noChange',
    }));

    expect(await findDefects(harness, cases)).toEqual([]);
  },
);

test.each(WEB_ROUTES.filter(({ method }) => method === 'POST'))(
  'POST $path returns a clear 4xx and stores nothing when its form or token is invalid',
  async ({ method, path }) => {
    const email = encodeUrlValue(harness.dataset.users.owner.email);
    const cases = [
      ...BAD_TEXTS.flatMap((text) => [
        { query: { token: text } },
        { body: `email=${text}` },
        { body: `email=${text}&code=123456` },
        { body: `email=${email}&code=${text}` },
      ]),
      { body: Uint8Array.of(0, 0xff) },
      { body: '--', header: { 'content-type': 'multipart/form-data' } },
      { body: OVERSIZED_BODY },
    ].map((changes, index): RequestCase => ({
      name: `case ${index}`,
      request: buildRequest(method, path, changes),
      expected: 'refusal',
    }));

    expect(await findDefects(harness, cases)).toEqual([]);
  },
);
