// Runs the e2e tests in Chromium against the real server and a built preview.

import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  testMatch: '*.spec.ts',
  // "Nearest to you" lists posts at any distance, so tests must not overlap.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    // Set for the workers by the named group in `webServer.wait`.
    baseURL: process.env.E2E_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 40_000,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || which.sync('chromium'),
      // The map stand-in needs WebGL, also on a machine without a GPU.
      args: ['--enable-unsafe-swiftshader'],
    },
  },
  webServer: {
    command: 'node --import tsx support/startServers.ts',
    wait: { stdout: /Preview at (?<e2e_preview_url>\S+)/ },
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 60_000 },
  },
});
