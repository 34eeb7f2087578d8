// Starts the API with a printing mailer and a logging push gateway, and the control
// server. `npm run dev` and the e2e tests both use it.

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { parseConfig } from '@hereabouts/server/config/config';
import { createDependencies } from '@hereabouts/server/createDependencies';
import { withDatabase } from '@hereabouts/server/db/database';
import { migrateDatabase } from '@hereabouts/server/db/migrate';
import { loadGazetteer } from '@hereabouts/server/services/places/loadGazetteer';
import { startServer } from '@hereabouts/server/startServer';
import { LOOPBACK_HOST } from '../settings';
import { createDatabaseIfMissing } from '../standIns/databases';
import { createLoggingPushGateway } from '../standIns/loggingPushGateway';
import { createControlApp } from './controlApp';
import { createPrintingMailer } from './printingMailer';

interface DevServerOptions {
  databaseUrl: string;
  photoDirectory: string;
  apiPort: number;
  controlPort: number;
}

function createDevDependencies(options: DevServerOptions) {
  const realDependencies = createDependencies(
    parseConfig({
      LOG_LEVEL: 'warn',
      // The configuration requires it, but the printing mailer never connects.
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'hello@hereabouts.example',
      AUTH_SECRET: 'hereabouts-development-secret',
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      PHOTO_DIRECTORY: options.photoDirectory,
      PORT: String(options.apiPort),
    })
  );
  return {
    ...realDependencies,
    mailer: createPrintingMailer(),
    pushGateway: createLoggingPushGateway(realDependencies.pushGateway),
  };
}

export async function startDevServer(options: DevServerOptions) {
  await createDatabaseIfMissing(options.databaseUrl);
  await migrateDatabase(options.databaseUrl);
  await withDatabase(options.databaseUrl, loadGazetteer);

  const dependencies = createDevDependencies(options);
  const apiServer = await startServer(dependencies);
  const controlServer = createControlApp(dependencies).listen(
    options.controlPort,
    LOOPBACK_HOST
  );
  await once(controlServer, 'listening');

  return {
    dependencies,
    apiPort: apiServer.port,
    controlPort: (controlServer.address() as AddressInfo).port,
    async stop() {
      controlServer.close();
      await apiServer.stop();
    },
  };
}
