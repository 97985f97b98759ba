import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createTask, createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';
const FINGERPRINTS = ['AB', '0C'].map((byte) => Array(32).fill(byte).join(':'));

describe('without the settings of the stores', () => {
  const server = setUpTestServer();

  test('GET / is a page that search engines may list', async () => {
    const { status, body } = await server.anonymous.get('/');

    expect(status).toBe(200);
    expect(body).toContain('Post what your research needs');
    expect(body).not.toContain('noindex');
  });

  test('GET / has no store link', async () => {
    expect((await server.anonymous.get('/')).body).not.toMatch(/App Store|Google Play/);
  });

  test.each([APPLE_PATH, ANDROID_PATH])('GET %s returns 404', async (path) => {
    expect((await server.anonymous.get(path)).status).toBe(404);
  });
});

describe('with the settings of the stores', () => {
  const server = setUpTestServer({
    APP_STORE_URL: 'https://apps.example.org/etal',
    PLAY_STORE_URL: 'https://play.example.org/etal',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(', ').toLowerCase(),
  });

  test('the landing page, a task’s page and a blank page link to both stores', async () => {
    const owner = await createUser(server.context);
    const task = await createTask(server.context, owner, { visibility: 'link' });

    for (const path of ['/', `/web/tasks/${task.id}`, `/web/users/${randomUUID()}`]) {
      const { body } = await server.anonymous.get(path);
      expect(body).toContain('href="https://apps.example.org/etal"');
      expect(body).toContain('href="https://play.example.org/etal"');
    }
  });

  test(`GET ${APPLE_PATH} names the app and its paths as JSON`, async () => {
    const { body, headers } = await server.anonymous.get(APPLE_PATH);

    expect(headers.get('content-type')).toMatch(/^application\/json/);
    expect(body.applinks.details).toEqual([
      {
        appIDs: ['ABCDE12345.app.etal.mobile'],
        components: expect.arrayContaining([{ '/': '/web/tasks/*' }, { '/': '/web/feed' }]),
      },
    ]);
  });

  test.each(['/', '/web/unsubscribe', '/web/undo-email-change', '/web/delete-account'])(
    `GET ${APPLE_PATH} leaves %s to the browser`,
    async (path) => {
      const { components } = (await server.anonymous.get(APPLE_PATH)).body.applinks.details[0];

      const patterns = components.map((item) => new RegExp(`^${item['/'].replace('*', '.*')}$`));
      expect(patterns.filter((pattern) => pattern.test(path))).toEqual([]);
    },
  );

  test(`GET ${ANDROID_PATH} names the package and every certificate`, async () => {
    expect((await server.anonymous.get(ANDROID_PATH)).body).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'app.etal.mobile',
          sha256_cert_fingerprints: FINGERPRINTS,
        },
      },
    ]);
  });
});
