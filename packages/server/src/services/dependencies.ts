// The dependencies that an entry point injects into the services.

import type pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config/config';
import type { Database } from '../db/database';
import type { Mailer } from './mail/mailer';
import type { EventPublisher } from './events/eventPublisher';
import type { PushGateway } from './notifications/pushGateway';
import type { PhotoChecker } from './photos/photoChecker';
import type { PhotoStorage } from './photos/photoStorage';
import type { Gazetteer } from './places/gazetteer';
import type { RateLimiter } from './limits/rateLimiter';

export interface Clock {
  getNow(): Date;
}

export interface Dependencies {
  config: Config;
  logger: Logger;
  clock: Clock;
  pool: pg.Pool;
  database: Database;
  events: EventPublisher;
  rateLimiter: RateLimiter;
  mailer: Mailer;
  pushGateway: PushGateway;
  photoStorage: PhotoStorage;
  photoChecker: PhotoChecker;
  gazetteer: Gazetteer;
}
