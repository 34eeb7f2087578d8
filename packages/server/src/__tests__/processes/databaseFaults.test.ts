import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import {
  createDeployment,
  createPost,
  followDeals,
  sendPost,
  sendVote,
} from '../support/deployment';
import { connectSocket } from '../support/testSocket';

/** Six users send ten posts each. The tenth response triggers `injectFault`. */
async function sendPostsDuringFault(database, server, injectFault) {
  const authors = await Promise.all(
    Array.from({ length: 6 }, database.createUser)
  );
  const writes = [];

  await Promise.all(
    authors.map(async author => {
      for (let index = 0; index < 10; index++) {
        const id = randomUUID();
        const status = await sendPost(server, author, { id }).then(
          response => response.status,
          () => null
        );
        writes.push({ id, author, status });
        if (status === null) return;
        if (writes.length === 10) await injectFault();
      }
    })
  );
  return writes;
}

async function expectOneRowPerWrite(database, server, writes) {
  for (const { id, author, status } of writes) {
    if (status !== 201) await createPost(server, author, { id });
  }

  const rows = await database.runQuery('select id from posts');
  const listIds = items => items.map(item => item.id).sort();
  expect(listIds(rows)).toEqual(listIds(writes));
}

describe('a killed server', () => {
  it('loses no acknowledged post, and retries add no duplicate', async () => {
    const { database, startServer } = await createDeployment();
    const server = await startServer();

    const writes = await sendPostsDuringFault(database, server, () =>
      server.sendSignal('SIGKILL')
    );

    expect(writes.at(-1).status).toBeNull();
    await expectOneRowPerWrite(database, await startServer(), writes);
  });

  it('leaves no uncounted vote', async () => {
    const { database, startServer } = await createDeployment();
    const server = await startServer();
    const post = await createPost(server, await database.createUser());
    const voter = await database.createUser();
    const unlockTable = await database.lockTable('posts');
    const failedVote = sendVote(server, voter, post).catch(() => null);
    await database.waitForStalledWrite();

    await server.sendSignal('SIGKILL');
    await failedVote;
    await unlockTable();
    const response = await sendVote(await startServer(), voter, post);

    expect(response.body.confirm_count).toBe(1);
  });
});

describe('terminated database connections', () => {
  it('give a write in flight a 503', async () => {
    const { database, startServer } = await createDeployment();
    const server = await startServer();
    await database.lockTable('posts');

    const [response] = await Promise.all([
      sendPost(server, await database.createUser()),
      database.waitForStalledWrite().then(database.terminateConnections),
    ]);

    expect(response.status).toBe(503);
    expect(response.body.error.code).toBe('service_unavailable');
  });

  it('lose no acknowledged post, and retries add no duplicate', async () => {
    const { database, startServer } = await createDeployment();
    const server = await startServer();

    const writes = await sendPostsDuringFault(
      database,
      server,
      database.terminateConnections
    );

    for (const { status } of writes) expect(status).toBeOneOf([201, 503]);
    await expectOneRowPerWrite(database, server, writes);
  });

  it('do not stop jobs', async () => {
    const { database, startServer } = await createDeployment();
    const server = await startServer();
    await followDeals(server, await database.createUser());
    const author = await database.createUser();
    const id = randomUUID();

    await database.terminateConnections();
    await expect
      .poll(async () => (await sendPost(server, author, { id })).status)
      .toBe(201);

    await expect.poll(() => database.countRows('notifications')).toBe(1);
  });

  it('leave no connection checked out of the pool', async () => {
    const { database, startServer } = await createDeployment();
    const server = await startServer();

    await database.terminateConnections();
    await server.waitForLog('A database connection failed');

    // Shutdown waits until every connection has been released.
    expect(await server.sendSignal('SIGTERM')).toBe(0);
  });
});

describe('a database outage', () => {
  it('gives requests a 503 until it ends', async () => {
    const { database, startServer } = await createDeployment();
    const proxy = await database.startProxy();
    const server = await startServer({ DATABASE_URL: proxy.url });
    const author = await database.createUser();

    proxy.startOutage();
    await server.requestAs().get('/health').expect(503);
    await sendPost(server, author).expect(503).expect('Retry-After', '5');
    proxy.endOutage();

    await server.requestAs().get('/health').expect(200);
    await sendPost(server, author).expect(201);
  });

  it('is not reported to a connecting socket as an invalid token', async () => {
    const { database, startServer } = await createDeployment();
    const proxy = await database.startProxy();
    const server = await startServer({ DATABASE_URL: proxy.url });
    const user = await database.createUser();

    proxy.startOutage();

    await expect(connectSocket(server.url, { user })).rejects.toThrow(
      'service_unavailable'
    );
  });

  it('makes listeners that missed events reconnect, then relays again', async () => {
    const { database, startServer } = await createDeployment();
    const proxy = await database.startProxy();
    const [server, isolatedServer] = await Promise.all([
      startServer(),
      startServer({ DATABASE_URL: proxy.url }),
    ]);
    const post = await createPost(server, await database.createUser());
    const connectListener = () =>
      connectSocket(isolatedServer.url, { roomIds: [post.room_id] });
    const disconnection = once((await connectListener()).socket, 'disconnect');

    proxy.startOutage();
    await sendVote(server, await database.createUser(), post);
    proxy.endOutage();
    const [reason] = await disconnection;
    const listener = await connectListener();
    await sendVote(server, await database.createUser(), post);

    expect(reason).toBe('transport close');
    expect((await listener.waitForEvent('post:state')).confirm_count).toBe(2);
  });
});
