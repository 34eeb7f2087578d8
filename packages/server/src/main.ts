// The production entry point.

import { once } from 'node:events';
import { parseConfig } from './config/config';
import { runEntryPoint } from './config/StartupError';
import { createDependencies } from './createDependencies';
import { assertDatabaseMigrated } from './db/migrate';
import { startServer } from './startServer';

// Below the 30 s after which container runtimes commonly kill a process.
const SHUTDOWN_TIMEOUT_MS = 25_000;

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  await assertDatabaseMigrated(config.databaseUrl);
  const server = await startServer(createDependencies(config));

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  setTimeout(() => {
    console.error(`Shutdown did not complete in ${SHUTDOWN_TIMEOUT_MS} ms.`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await server.stop();
  // After a database outage, the libraries' retry timers outlive stop().
  process.exit(0);
});
