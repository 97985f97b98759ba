import { readFileSync } from 'node:fs';

import { createSession } from '../../server/src/modules/auth/sessions';
import { createUser, type TestUser } from '../../server/test/factories';
import { expect, test, type Fixtures } from '../support/fixtures';
import type { TestServer } from '../support/startTestServer';
import { EXEMPT_WRITES, SCENARIOS } from './scenarios';
import { ScreenObserver } from './ScreenObserver';
import type { Ids, ScreenPath, WriteCase } from './types';

/** Tall enough that a list renders all of its rows. */
const contextOptions = { viewport: { width: 390, height: 2000 } };

interface UserDevices {
  /** These run throughout a scenario, and learn of each write only from the server. */
  liveDevices: ScreenObserver[];
  /** This one starts with an empty cache after each write. It shares the first one's session. */
  freshDevice: ScreenObserver;
}

function insertIds(text: string, ids: Ids): string {
  return text.replace(/(?<=\/|[:[,]"):(\w+)/g, (_match, name: string) => {
    const id = ids[name];
    if (id === undefined) throw new Error(`no earlier case creates ":${name}", used in ${text}`);
    return id;
  });
}

async function sendWrite(
  server: TestServer,
  user: TestUser,
  { write, body, file }: WriteCase,
  ids: Ids,
): Promise<string> {
  const [method, path] = insertIds(write, ids).split(' ');
  const json = typeof body === 'function' ? await body(server) : body;
  const response = await fetch(server.url + path, {
    method,
    headers: {
      Authorization: `Bearer ${user.token}`,
      ...(json && { 'Content-Type': 'application/json' }),
      ...(file && { 'Content-Type': 'application/octet-stream' }),
    },
    body: file ? new Uint8Array(file) : json && insertIds(JSON.stringify(json), ids),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${write} returned ${response.status}: ${text}`);
  return text;
}

async function createUserDevices(
  { server, createDevice }: Pick<Fixtures, 'server' | 'createDevice'>,
  user: TestUser,
): Promise<UserDevices> {
  const createObserver = async (token: string) =>
    new ScreenObserver(await createDevice({ user: { token }, contextOptions }));
  const secondToken = await createSession(server.context, user.id);
  return {
    liveDevices: await Promise.all([user.token, secondToken].map(createObserver)),
    freshDevice: await createObserver(user.token),
  };
}

/** Opens the screens, and returns the check to run after the write. */
async function watchScreens(
  userName: string,
  { liveDevices, freshDevice }: UserDevices,
  screenPaths: ScreenPath[],
): Promise<() => Promise<void>> {
  const watchedScreens = await Promise.all(
    screenPaths.map(async (screenPath, index) => {
      const liveDevice = liveDevices[index]!;
      await liveDevice.openScreen(screenPath);
      return { screenPath, liveDevice, previousContent: await liveDevice.readScreen() };
    }),
  );

  return async () => {
    if (watchedScreens.length > 0) await freshDevice.quitAndEraseCache();
    for (const { screenPath, liveDevice, previousContent } of watchedScreens) {
      await freshDevice.openScreen(screenPath);
      await expect
        .soft(async () => {
          const freshContent = await freshDevice.readScreen();
          const label = `${screenPath} of ${userName}`;
          expect(await liveDevice.readScreen(), `${label} equals a fresh load`).toBe(freshContent);
          expect(freshContent, `the write changes ${label}`).not.toBe(previousContent);
        })
        .toPass({ intervals: [100, 250, 500], timeout: 15_000 });
    }
  };
}

for (const [name, { setUp, cases }] of Object.entries(SCENARIOS)) {
  test(`open screens equal a fresh load after each write of ${name}`, async ({
    server,
    createDevice,
  }) => {
    test.slow();
    const users = {
      ada: await createUser(server.context, { displayName: 'Ada Example', isModerator: true }),
      ben: await createUser(server.context, { displayName: 'Ben Sample' }),
      cleo: await createUser(server.context, { displayName: 'Cleo Third' }),
    };
    const ids: Ids = { ada: users.ada.id, ben: users.ben.id, cleo: users.cleo.id };
    Object.assign(ids, await setUp?.(server, users));
    const devices = {
      ada: await createUserDevices({ server, createDevice }, users.ada),
      ben: await createUserDevices({ server, createDevice }, users.ben),
    };

    for (const writeCase of cases) {
      await test.step(`${writeCase.by}: ${writeCase.write}`, async () => {
        const checks = await Promise.all(
          (['ada', 'ben'] as const).map((userName) => {
            const screenPaths = (writeCase[userName] ?? []).map((path) => insertIds(path, ids));
            return watchScreens(userName, devices[userName], screenPaths);
          }),
        );

        const responseText = await sendWrite(server, users[writeCase.by], writeCase, ids);
        if (writeCase.creates) ids[writeCase.creates] = JSON.parse(responseText).id;

        await Promise.all(checks.map((check) => check()));
      });
    }
  });
}

test('every write operation of the API has a case or a reason to have none', () => {
  const removeParameterNames = (write: string) => write.replace(/:\w+|\{\w+\}/g, '{}');
  const { paths } = JSON.parse(readFileSync('server/openapi.json', 'utf8'));
  const operations = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods)
      .filter((method) => method !== 'get')
      .map((method) => `${method.toUpperCase()} ${path}`),
  );
  const checkedWrites = Object.values(SCENARIOS)
    .flatMap(({ cases }) => cases)
    .filter(({ ada, ben }) => ada ?? ben)
    .map(({ write }) => write);

  expect(
    new Set([...checkedWrites, ...Object.keys(EXEMPT_WRITES)].map(removeParameterNames)),
  ).toEqual(new Set(operations.map(removeParameterNames)));
});
