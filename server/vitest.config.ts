import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test,bench}/**/*.test.ts'],
    globalSetup: 'test/globalSetup.ts',
    // Importing the server takes longer than most files' tests, so a worker does it once. Each file
    // still has its own database and server. `vi.mock` cannot replace a module that is loaded.
    isolate: false,
    // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
