import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import {
  createPost,
  POSITION,
  sendPost,
  sendVote,
  startProxiedServer,
} from '../support/deployment';
import { connectSocket } from '../support/testSocket';

// A quarter of the default timeout, to shorten the tests.
const SHORT_TIMEOUTS = { DATABASE_TIMEOUT_MS: 2_000 };

const fetchHealth = server => server.requestAs().get('/health');
const fetchFeed = server =>
  server
    .requestAs()
    .get('/feed')
    .query({ ...POSITION, radius_km: 3, tab: 'now', time_zone: 'UTC' });

describe('twelve votes on a locked post', () => {
  async function startBlockedVotes() {
    const { database, server } = await startProxiedServer(SHORT_TIMEOUTS);
    const [author, ...voters] = await Promise.all(
      Array.from({ length: 13 }, database.createUser)
    );
    const post = await createPost(server, author);
    await database.lockRows('posts');
    const statuses = Promise.all(
      voters.map(async voter => (await sendVote(server, voter, post)).status)
    );
    await Promise.race([database.waitForStalledWrite(), statuses]);
    return { server, statuses };
  }

  it('each receive a 503 response', async () => {
    const { statuses } = await startBlockedVotes();

    expect(await statuses).toEqual(Array(12).fill(503));
  });

  it.each([
    ['/feed', fetchFeed],
    ['/health', fetchHealth],
  ])('do not make GET %s fail', async (_path, sendRequest) => {
    const { server, statuses } = await startBlockedVotes();

    const [response] = await Promise.all([sendRequest(server), statuses]);

    expect(response.status).toBe(200);
  });

  it('log the lock timeout', async () => {
    const { server, statuses } = await startBlockedVotes();

    await statuses;

    await server.waitForLog('canceling statement due to lock timeout');
  });
});

describe('a statement that exceeds DATABASE_TIMEOUT_MS', () => {
  it('causes a 503 response', async () => {
    const { database, server } = await startProxiedServer(SHORT_TIMEOUTS);
    await database.runQuery(
      'alter table posts add check (pg_sleep(600) is not null)'
    );

    const response = await sendPost(server, await database.createUser());

    expect(response.status).toBe(503);
  });

  it('completes in a scheduled job', async () => {
    const { database, server } = await startProxiedServer(SHORT_TIMEOUTS);
    await createPost(server, await database.createUser());

    await database.runQuery(`
      update posts
      set starts_at = now() - interval '1 hour', ends_at = now() - interval '1 minute';
      alter table posts add check (pg_sleep(3) is not null) not valid;
      select graphile_worker.add_job('expire_posts');
    `);

    await expect
      .poll(() => database.countRows(`posts where state = 'expired'`))
      .toBe(1);
  });
});

describe('a stall of every open database connection', () => {
  async function fetchHealthStatuses(server) {
    const responses = await Promise.all(
      Array.from({ length: 12 }, () => fetchHealth(server))
    );
    return responses.map(response => response.status);
  }

  async function startStalledServer() {
    const deployment = await startProxiedServer(SHORT_TIMEOUTS);
    // Opens every connection of the pool.
    await fetchHealthStatuses(deployment.server);
    deployment.proxy.stallConnections();
    return deployment;
  }

  it('causes a 503 response to GET /feed', async () => {
    const { server } = await startStalledServer();

    await fetchFeed(server).expect(503);
  });

  it('recovers until 12 concurrent requests respond with 200', async () => {
    const { server } = await startStalledServer();

    await expect
      .poll(() => fetchHealthStatuses(server))
      .toEqual(Array(12).fill(200));
  });

  it('does not stop jobs', async () => {
    const { database, server } = await startStalledServer();

    await database.runQuery(`select graphile_worker.add_job('expire_posts')`);

    await server.waitForLog('Completed task');
  });

  it('is logged', async () => {
    const { server } = await startStalledServer();

    await server.waitForLog('terminated after 2500 ms without a reply');
  });

  it('does not prevent exit code 0 on SIGTERM', async () => {
    const { server } = await startStalledServer();

    expect(await server.sendSignal('SIGTERM')).toBe(0);
  });
});

describe('a connection that stalls inside a transaction', () => {
  it('releases its row locks', async () => {
    const { database, proxy, server } =
      await startProxiedServer(SHORT_TIMEOUTS);
    const post = await createPost(server, await database.createUser());
    const voter = await database.createUser();
    proxy.stallNextSender('insert into "votes"');

    await sendVote(server, voter, post).expect(503);

    await expect
      .poll(async () => (await sendVote(server, voter, post)).status)
      .toBe(200);
  });
});

describe('a stalled LISTEN connection', () => {
  async function startStalledListener() {
    const deployment = await startProxiedServer(SHORT_TIMEOUTS);
    await deployment.server.waitForLog('The event relay is listening');
    const { socket } = await connectSocket(deployment.server.url);
    deployment.proxy.stallConnections('listen socket_events');
    return { ...deployment, disconnection: once(socket, 'disconnect') };
  }

  it('does not make GET /health fail', async () => {
    const { server } = await startStalledListener();

    await server.waitForLog('The event relay is disconnected');

    await fetchHealth(server).expect(200);
  });

  it('closes the sockets that missed events, so that they reconnect', async () => {
    const { disconnection } = await startStalledListener();

    expect((await disconnection)[0]).toBe('transport close');
  });

  it('is replaced by one that relays the events of another server', async () => {
    const { database, disconnection, server, startServer } =
      await startStalledListener();
    const [otherServer] = await Promise.all([startServer(), disconnection]);
    const post = await createPost(otherServer, await database.createUser());
    const listener = await connectSocket(server.url, {
      roomIds: [post.room_id],
    });

    await sendVote(otherServer, await database.createUser(), post);

    expect((await listener.waitForEvent('post:state')).confirm_count).toBe(1);
  });
});
