// Importing this file starts a server for the test file, on its own database.
// Every test begins with empty tables and the clock at START_TIME.

import { rm } from 'node:fs/promises';
import {
  createThrowawayDatabase,
  dropDatabase,
} from '@hereabouts/dev/standIns/databases';
import { createFileNamePhotoChecker } from '@hereabouts/dev/standIns/fileNamePhotoChecker';
import { createFixedGazetteer } from '@hereabouts/dev/standIns/fixedGazetteer';
import { createTemporaryPhotoStorage } from '@hereabouts/dev/standIns/temporaryPhotoStorage';
import supertest from 'supertest';
import { afterAll, beforeEach, expect, inject } from 'vitest';
import { parseConfig } from '../../config/config';
import { createLogger } from '../../config/logger';
import { createDatabaseDependencies } from '../../createDependencies';
import { startServer } from '../../startServer';

/** Noon in Chicago, on a Monday. */
export const START_TIME = new Date('2026-06-15T17:00:00.000Z');

let currentTime = START_TIME;

export const sentMails = [];
export const logLines = [];

const databaseUrl = await createThrowawayDatabase(inject('templateUrl'));
const photoStorage = await createTemporaryPhotoStorage();
const config = parseConfig({
  DATABASE_URL: databaseUrl,
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Hereabouts <hello@example.org>',
  AUTH_SECRET: 'secret-of-the-test-server',
  PHOTO_DIRECTORY: photoStorage.directory,
  PORT: '0',
  TRUSTED_PROXY_COUNT: '1',
  READ_LIMIT_PER_MINUTE: '1000000',
  // Tests also use this pool for bulk inserts, such as the gazetteer's.
  DATABASE_TIMEOUT_MS: '600000',
});
const logger = createLogger('debug', { write: line => logLines.push(line) });

export const dependencies = {
  ...createDatabaseDependencies(config, logger, { getNow: () => currentTime }),
  mailer: { sendMail: async mail => void sentMails.push(mail) },
  photoStorage,
  photoChecker: createFileNamePhotoChecker(),
  gazetteer: createFixedGazetteer(),
};

const server = await startServer(dependencies);

export const baseUrl = `http://127.0.0.1:${server.port}`;

/** Returns an agent authenticated as `user`, or a signed-out one if `user` is null. */
export function requestAs(user = null) {
  const agent = supertest.agent(baseUrl);
  return user ? agent.auth(user.token, { type: 'bearer' }) : agent;
}

export function setClock(time) {
  currentTime = new Date(time);
}

export function advanceClock(durationMs) {
  setClock(currentTime.getTime() + durationMs);
}

/** The timestamp `offsetMs` after the server's current time. */
export function getTimestamp(offsetMs = 0) {
  return new Date(currentTime.getTime() + offsetMs).toISOString();
}

export function selectRows(table) {
  return dependencies.database.selectFrom(table).selectAll().execute();
}

/** Waits until every job that is due has finished or failed. */
export async function waitForJobs() {
  const countPendingJobs = async () => {
    const result = await dependencies.pool.query(
      'select from graphile_worker.jobs where last_error is null and run_at <= now()'
    );
    return result.rowCount;
  };
  await expect.poll(countPendingJobs, { interval: 10 }).toBe(0);
}

beforeEach(async () => {
  await waitForJobs();
  await dependencies.pool.query(`
    delete from photos;
    delete from users;
    delete from sign_in_codes;
    delete from retained_suspensions;
    delete from rate_limits;
  `);
  await rm(photoStorage.directory, { recursive: true, force: true });
  currentTime = START_TIME;
  sentMails.length = 0;
  logLines.length = 0;
});

afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
  await rm(photoStorage.directory, { recursive: true, force: true });
});
