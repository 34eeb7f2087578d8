import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'src/__tests__/support/globalSetup.ts',
    // Each worker's server holds a connection pool; PostgreSQL allows 100.
    maxWorkers: 3,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
