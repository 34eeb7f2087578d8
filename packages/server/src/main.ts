// The production entry point.

import { once } from 'node:events';
import { parseConfig } from './config/config';
import { runEntryPoint } from './config/StartupError';
import { createDependencies } from './createDependencies';
import { assertTablesExist } from './db/assertTablesExist';
import { assertDatabaseMigrated } from './db/migrate';
import { isTransientFault } from './services/errors/isTransientFault';
import { startServer } from './startServer';

// Below the 30 s after which container runtimes commonly kill a process.
const SHUTDOWN_TIMEOUT_MS = 25_000;

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  await assertDatabaseMigrated(config.databaseUrl);
  await assertTablesExist(config.databaseUrl);
  const dependencies = createDependencies(config);

  // graphile-worker does not await the query that stores a job's result, so an
  // outage would terminate the process. unlockAbandonedJobs requeues such a job.
  process.on('unhandledRejection', error => {
    if (!isTransientFault(error)) throw error;
    dependencies.logger.error({ err: error }, 'A background query failed');
  });

  const server = await startServer(dependencies);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  setTimeout(() => {
    console.error(`Shutdown did not complete in ${SHUTDOWN_TIMEOUT_MS} ms.`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await server.stop();
  // After a database outage, the libraries' retry timers are still pending after
  // stop().
  process.exit(0);
});
