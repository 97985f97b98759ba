import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

export default defineConfig({
  globalSetup: ['./e2e/support/setUpDatabase.ts', './e2e/support/setUpPreview.ts'],
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
  workers: Math.min(availableParallelism(), 4),
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.scenes.ts', timeout: 240_000 },
  ],
});
