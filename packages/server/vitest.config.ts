// Vitest against real PostgreSQL and the built server.

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: [
      'src/__tests__/support/buildServer.ts',
      'src/__tests__/support/globalSetup.ts',
    ],
    // A worker runs up to two servers of 12 connections; PostgreSQL allows 100.
    maxWorkers: 3,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
