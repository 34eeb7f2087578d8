// Serves a build of the preview and the real API, on free ports and a throwaway
// database without demo data, until it receives a signal.

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createViteConfig } from '@hereabouts/dev/previewServer/viteConfig';
import { startDevServer } from '@hereabouts/dev/server/startDevServer';
import {
  createThrowawayDatabase,
  dropDatabase,
} from '@hereabouts/dev/standIns/databases';
import { runEntryPoint } from '@hereabouts/server/config/StartupError';
import { build, mergeConfig, preview } from 'vite';

// Not SIGTERM, on which Vite ends the process before the database is dropped.
const stopSignal = new Promise(resolve => process.on('SIGINT', resolve));

async function serveUntilStopped(databaseUrl, directory) {
  const { apiPort, controlPort, stop } = await startDevServer({
    databaseUrl,
    photoDirectory: path.join(directory, 'photos'),
    apiPort: 0,
    controlPort: 0,
  });

  const config = mergeConfig(
    createViteConfig('production', { apiPort, controlPort, previewPort: 0 }),
    { build: { outDir: path.join(directory, 'preview') } }
  );
  await build(config);
  const { resolvedUrls } = await preview(config);
  console.log(`Preview at ${resolvedUrls.local[0]}`);

  await stopSignal;
  await stop();
}

await runEntryPoint(async () => {
  const databaseUrl = await createThrowawayDatabase();
  const directory = await mkdtemp(path.join(tmpdir(), 'hereabouts-e2e-'));
  try {
    await serveUntilStopped(databaseUrl, directory);
  } finally {
    await dropDatabase(databaseUrl);
    await rm(directory, { recursive: true });
  }
  process.exit();
});
