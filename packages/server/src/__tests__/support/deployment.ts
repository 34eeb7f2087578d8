// The resources that one test's server processes share: a database, a photo directory
// and an SMTP server. All are deleted after the test.

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import sharp from 'sharp';
import { SMTPServer } from 'smtp-server';
import { inject, onTestFinished } from 'vitest';
import { startTcpProxy } from './loopback';
import { startServerProcess } from './serverProcess';
import { createTestDatabase } from './testDatabase';

export const POSITION = { lat: 41.908, lng: -87.677 };
const JPEG = await sharp({
  create: { width: 64, height: 64, channels: 3, background: 'teal' },
})
  .jpeg()
  .toBuffer();

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'hereabouts-test-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

async function startSmtpServer() {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, accept) {
      mails.push(await text(stream));
      accept();
    },
  });
  // A killed server process resets its connection.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise(resolve => server.close(resolve)));

  const proxy = await startTcpProxy('127.0.0.1', server.server.address().port);
  return { ...proxy, mails };
}

export async function createDeployment() {
  const database = await createTestDatabase(inject('templateUrl'));
  const smtp = await startSmtpServer();
  const photoDirectory = await createTemporaryDirectory();

  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
    MAIL_FROM: 'hello@example.org',
    AUTH_SECRET: 'secret-of-the-deployment',
    PHOTO_DIRECTORY: photoDirectory,
    LISTEN_HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'debug',
    // A lock that a test holds must not time out on a slow machine.
    DATABASE_TIMEOUT_MS: '600000',
  };
  const startServer = (overrides = {}) =>
    startServerProcess({ ...environment, ...overrides });

  return { database, smtp, photoDirectory, environment, startServer };
}

export async function startServerWithUser(variables = {}) {
  const { database, startServer } = await createDeployment();
  const server = await startServer(variables);
  return { database, server, user: await database.createUser() };
}

/** Starts a deployment with one server that reaches the database via `proxy`. */
export async function startProxiedServer(overrides = {}) {
  const deployment = await createDeployment();
  const proxy = await deployment.database.startProxy();
  const server = await deployment.startServer({
    DATABASE_URL: proxy.url,
    ...overrides,
  });
  return { ...deployment, proxy, server };
}

export function sendPost(server, author, fields = {}) {
  const post = { id: randomUUID(), category: 'deal', title: 'Free coffee' };
  return server
    .requestAs(author)
    .post('/posts')
    .send({ ...post, ...POSITION, ...fields });
}

export async function createPost(server, author, fields = {}) {
  return (await sendPost(server, author, fields).expect(201)).body;
}

export function sendPhoto(server, owner, fields = {}) {
  return server
    .requestAs(owner)
    .post('/photos')
    .field({ category: 'deal', ...fields })
    .attach('photo', JPEG, 'photo.jpg');
}

export function sendVote(server, voter, post, kind = 'confirm') {
  return server
    .requestAs(voter)
    .put(`/posts/${post.id}/vote`)
    .send({ kind, ...POSITION });
}

/** Makes `user` follow a place that contains POSITION. */
export function followPlace(server, user) {
  return server
    .requestAs(user)
    .post('/follows')
    .send({
      target_type: 'place',
      place_name: 'Home',
      place_lat: POSITION.lat,
      place_lng: POSITION.lng,
      place_radius_m: 1_000,
    })
    .expect(201);
}
