// Builds the production dependencies from the configuration.

import type { Logger } from 'pino';
import type { Config } from './config/config';
import { createLogger } from './config/logger';
import { createTimeoutPool } from './db/createTimeoutPool';
import { createDatabase } from './db/database';
import {
  createEventPublisher,
  createSocketServer,
} from './realtime/socketServer';
import { createSmtpMailer } from './services/mail/mailer';
import type { Clock } from './services/dependencies';
import { createSocketPushGateway } from './services/notifications/pushGateway';
import { createModelPhotoChecker } from './services/photos/checker/modelPhotoChecker';
import { createDirectoryPhotoStorage } from './services/photos/photoStorage';
import { createDatabaseGazetteer } from './services/places/gazetteer';
import { createRateLimiter } from './services/limits/rateLimiter';
import type { ServerDependencies } from './startServer';

/** The dependencies that require only PostgreSQL. */
export function createDatabaseDependencies(
  config: Config,
  logger: Logger,
  clock: Clock
) {
  const pool = createTimeoutPool(
    config.databaseUrl,
    config.databaseTimeoutMs,
    logger
  );
  const database = createDatabase(pool);
  const socketServer = createSocketServer(pool, logger);
  const events = createEventPublisher(socketServer);

  return {
    config,
    logger,
    clock,
    pool,
    database,
    socketServer,
    events,
    rateLimiter: createRateLimiter(pool, config.readLimitPerMinute),
    pushGateway: createSocketPushGateway(events),
    gazetteer: createDatabaseGazetteer(database),
  };
}

export function createDependencies(config: Config): ServerDependencies {
  return {
    ...createDatabaseDependencies(config, createLogger(config.logLevel), {
      getNow: () => new Date(),
    }),
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    photoStorage: createDirectoryPhotoStorage(config.photoDirectory),
    photoChecker: createModelPhotoChecker(),
  };
}
