// The production entry point.

import { once } from 'node:events';
import { parseConfig } from './config/config';
import { runEntryPoint } from './config/StartupError';
import { createDependencies } from './createDependencies';
import { assertDatabaseMigrated } from './db/migrate';
import { startServer } from './startServer';

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  await assertDatabaseMigrated(config.databaseUrl);
  const server = await startServer(createDependencies(config));

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.stop();
});
