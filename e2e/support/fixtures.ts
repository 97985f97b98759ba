import { test as baseTest, expect } from '@playwright/test';

import { watchBrowserProblems } from './browserProblems';
import { createApiClient, type ApiClient } from './createApiClient';
import { Device, type DeviceOptions } from './Device';
import { startTestServer, type TestServer } from './startTestServer';

export interface Fixtures {
  /** The real server, in this process, on a database that belongs to this test. */
  server: TestServer;
  /** Returns an API client that acts as `user`. */
  apiAs: (user: { token: string }) => ApiClient;
  /** Creates a device without launching the app. */
  createDevice: (options?: DeviceOptions) => Promise<Device>;
  /** Creates a device and launches the app on it, at the deep link `link` if one is given. */
  openApp: (options?: DeviceOptions & { link?: string }) => Promise<Device>;
}

interface WorkerFixtures {
  /** The database that each test's server starts from. By default it has only the vocabulary. */
  templateDatabaseUrl: string;
}

export const test = baseTest.extend<Fixtures, WorkerFixtures>({
  templateDatabaseUrl: [
    ({}, use) => use(process.env.E2E_TEMPLATE_DATABASE_URL ?? ''),
    { scope: 'worker', timeout: 180_000 },
  ],

  server: async ({ templateDatabaseUrl }, use) => {
    const server = await startTestServer(templateDatabaseUrl);
    await use(server);
    await server.stop();
  },

  apiAs: async ({ server }, use) => {
    await use((user) => createApiClient(server.url, user.token));
  },

  createDevice: async ({ browser, server }, use) => {
    const devices: Device[] = [];
    const browserProblems: string[] = [];
    await use(async (options = {}) => {
      const device = await Device.create(browser, server.url, options);
      watchBrowserProblems(device.page, (problem) => browserProblems.push(problem));
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(browserProblems, 'console errors, console warnings and uncaught exceptions').toEqual([]);
  },

  openApp: async ({ createDevice }, use) => {
    await use(async ({ link, ...options } = {}) => {
      const device = await createDevice(options);
      await device.launch(link);
      return device;
    });
  },
});

export { expect, type Device };
