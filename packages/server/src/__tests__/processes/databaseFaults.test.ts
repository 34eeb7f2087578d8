import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import {
  createDeployment,
  createPost,
  followPlace,
  sendPost,
  sendVote,
  startProxiedServer,
} from '../support/deployment';
import { connectSocket } from '../support/testSocket';

const killServer = ({ server }) => server.sendSignal('SIGKILL');
const terminateConnections = ({ database }) => database.terminateConnections();

const listIds = items => items.map(item => item.id).sort();
const listPostIds = async database =>
  listIds(await database.runQuery('select id from posts'));

/** Six users send ten posts each. The tenth response triggers `injectFault`. */
async function sendPostsDuringFault(injectFault) {
  const { database, startServer } = await createDeployment();
  const server = await startServer();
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
        if (writes.length === 10) await injectFault({ database, server });
      }
    })
  );
  return { database, startServer, writes };
}

describe.each([
  ['SIGKILL', killServer],
  ['the termination of every database connection', terminateConnections],
])('posts sent during %s', (_name, injectFault) => {
  it('are stored if they were acknowledged', async () => {
    const { database, writes } = await sendPostsDuringFault(injectFault);
    const acknowledgedWrites = writes.filter(({ status }) => status === 201);

    expect(await listPostIds(database)).toEqual(
      expect.arrayContaining(listIds(acknowledgedWrites))
    );
  });

  it('are stored once each after the failed ones are repeated', async () => {
    const { database, startServer, writes } =
      await sendPostsDuringFault(injectFault);
    const server = await startServer();

    for (const { id, author, status } of writes) {
      if (status !== 201) await createPost(server, author, { id });
    }

    expect(await listPostIds(database)).toEqual(listIds(writes));
  });
});

describe('a killed server', () => {
  it('counts an interrupted vote once when it is repeated', async () => {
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
  it('cause a 503 response to an in-flight write', async () => {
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

  it('cause no status but 201 or 503 for concurrent writes', async () => {
    const { writes } = await sendPostsDuringFault(terminateConnections);

    for (const { status } of writes) expect(status).toBeOneOf([201, 503]);
  });

  it('do not stop jobs', async () => {
    const { database, startServer } = await createDeployment();
    const server = await startServer();
    await followPlace(server, await database.createUser());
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
  describe.each([
    ['GET /health', server => server.requestAs().get('/health'), 200],
    ['POST /posts', sendPost, 201],
  ])('with %s', (_route, sendRequest, status) => {
    it('responds with 503', async () => {
      const { database, proxy, server } = await startProxiedServer();

      proxy.startOutage();

      await sendRequest(server, await database.createUser()).expect(503);
    });

    it(`responds with ${status} after it ends`, async () => {
      const { database, proxy, server } = await startProxiedServer();
      const user = await database.createUser();
      proxy.startOutage();
      await sendRequest(server, user);

      proxy.endOutage();

      await sendRequest(server, user).expect(status);
    });
  });

  it('sets the Retry-After header to 5', async () => {
    const { database, proxy, server } = await startProxiedServer();
    proxy.startOutage();

    const response = await sendPost(server, await database.createUser());

    expect(response.get('Retry-After')).toBe('5');
  });

  it('rejects an authenticated handshake with service_unavailable', async () => {
    const { database, proxy, server } = await startProxiedServer();
    const user = await database.createUser();

    proxy.startOutage();

    await expect(connectSocket(server.url, { user })).rejects.toThrow(
      'service_unavailable'
    );
  });

  describe('on one of two servers', () => {
    /** Sends a vote during the outage, and waits for the listener's disconnection. */
    async function voteDuringOutage() {
      const { database, proxy, server, startServer } =
        await startProxiedServer();
      const otherServer = await startServer();
      const post = await createPost(otherServer, await database.createUser());
      const connectListener = () =>
        connectSocket(server.url, { roomIds: [post.room_id] });
      const createVote = async () =>
        sendVote(otherServer, await database.createUser(), post);
      const disconnection = once(
        (await connectListener()).socket,
        'disconnect'
      );

      proxy.startOutage();
      await createVote();
      proxy.endOutage();
      const [reason] = await disconnection;
      return { reason, connectListener, createVote };
    }

    it('disconnects its sockets with "transport close"', async () => {
      const { reason } = await voteDuringOutage();

      expect(reason).toBe('transport close');
    });

    it('relays post:state to a new socket after it ends', async () => {
      const { connectListener, createVote } = await voteDuringOutage();
      const listener = await connectListener();

      await createVote();

      expect((await listener.waitForEvent('post:state')).confirm_count).toBe(2);
    });
  });
});
