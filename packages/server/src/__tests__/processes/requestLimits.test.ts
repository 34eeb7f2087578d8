import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { sendPost, startServerWithUser } from '../support/deployment';
import { openTcpConnection } from '../support/loopback';

const SHORT_TIMEOUT = { CLIENT_TIMEOUT_MS: 1_000 };

// Each `body` is shorter than the Content-Length that openStalledRequests sends.
const PARTIAL_UPLOAD = {
  route: 'POST /photos',
  contentType: 'multipart/form-data; boundary=b',
  body: '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nbytes',
};
const PARTIAL_JSON = {
  route: 'POST /posts',
  contentType: 'application/json',
  body: '{',
};

function formatRequest(route, user, headers = [], body = '') {
  return [
    `${route} HTTP/1.1`,
    'Host: localhost',
    ...(user ? [`Authorization: Bearer ${user.token}`] : []),
    ...headers,
    '',
    body,
  ].join('\r\n');
}

/** `statuses` receives the status of each response as it arrives. */
async function openStalledRequests(server, user, request, requestCount = 1) {
  const { route, contentType, body } = request;
  const headers = [`Content-Type: ${contentType}`, 'Content-Length: 30000'];
  const sockets = [];
  const statuses = [];
  for (let index = 0; index < requestCount; index++) {
    const socket = await openTcpConnection(server.port);
    socket.once('data', head => statuses.push(Number(`${head}`.split(' ')[1])));
    socket.write(formatRequest(route, user, headers, body));
    sockets.push(socket);
  }
  return { sockets, statuses };
}

async function fetchAboutStatus(server, user) {
  return (await server.requestAs(user).get('/about')).status;
}

describe('stalled uploads', () => {
  it('receive 429 after the 16th of one user', async () => {
    const { server, user } = await startServerWithUser();

    const { statuses } = await openStalledRequests(
      server,
      user,
      PARTIAL_UPLOAD,
      100
    );

    await expect.poll(() => statuses).toEqual(Array(84).fill(429));
  });

  it('receive 429 before the body ends if the user is at the hourly limit', async () => {
    const { database, server, user } = await startServerWithUser();
    await database.runQuery('insert into rate_limits values ($1, 120, $2)', [
      `photo:${user.id}`,
      Date.now() + 3_600_000,
    ]);

    const { statuses } = await openStalledRequests(
      server,
      user,
      PARTIAL_UPLOAD
    );

    await expect.poll(() => statuses).toEqual([429]);
  });

  it('release their slots when the client disconnects', async () => {
    const { server, user } = await startServerWithUser();
    const uploads = await openStalledRequests(server, user, PARTIAL_UPLOAD, 17);
    await expect.poll(() => uploads.statuses).toEqual([429]);

    for (const socket of uploads.sockets) socket.destroy();

    await expect
      .poll(async () => (await server.requestAs(user).post('/photos')).body)
      .toMatchObject({ error: { code: 'validation_failed' } });
  });
});

describe('stalled requests', () => {
  it('receive 429 after the 32nd of one user', async () => {
    const { server, user } = await startServerWithUser();

    const { statuses } = await openStalledRequests(
      server,
      user,
      PARTIAL_JSON,
      40
    );

    await expect.poll(() => statuses).toEqual(Array(8).fill(429));
  });

  it('receive 429 after the 256th of one signed-out IP address', async () => {
    const { server } = await startServerWithUser();

    const { statuses } = await openStalledRequests(
      server,
      null,
      PARTIAL_JSON,
      260
    );

    await expect.poll(() => statuses).toEqual(Array(4).fill(429));
  });

  it('do not affect a signed-in user at the same address', async () => {
    const { server, user } = await startServerWithUser();
    const { statuses } = await openStalledRequests(
      server,
      null,
      PARTIAL_JSON,
      257
    );
    await expect.poll(() => statuses).toEqual([429]);

    expect(await fetchAboutStatus(server, user)).toBe(200);
  });

  it('release their slots when the client disconnects', async () => {
    const { server, user } = await startServerWithUser();
    const requests = await openStalledRequests(server, user, PARTIAL_JSON, 33);
    await expect.poll(() => requests.statuses).toEqual([429]);

    for (const socket of requests.sockets) socket.destroy();

    await expect.poll(() => fetchAboutStatus(server, user)).toBe(200);
  });
});

describe('40 pipelined requests on a connection that closes', () => {
  it('release their slots', async () => {
    const { server, user } = await startServerWithUser();
    const socket = await openTcpConnection(server.port);

    socket.end(formatRequest('GET /health', user).repeat(40)).resume();
    await once(socket, 'close');

    await expect.poll(() => fetchAboutStatus(server, user)).toBe(200);
  });
});

describe('CLIENT_TIMEOUT_MS', () => {
  it('closes a connection that sends no request', async () => {
    const { server } = await startServerWithUser(SHORT_TIMEOUT);

    const socket = (await openTcpConnection(server.port)).resume();

    await expect.poll(() => socket.readable).toBe(false);
  });

  it.each([PARTIAL_UPLOAD, PARTIAL_JSON])(
    'closes a $route whose body stalls',
    async request => {
      const { server, user } = await startServerWithUser(SHORT_TIMEOUT);

      const { sockets } = await openStalledRequests(server, user, request);

      await expect.poll(() => sockets[0].readable).toBe(false);
    }
  );

  it('does not close a request whose handler takes longer', async () => {
    const { database, server, user } = await startServerWithUser(SHORT_TIMEOUT);
    const unlockTable = await database.lockTable('posts');
    const status = sendPost(server, user).then(response => response.status);
    await database.waitForStalledWrite();

    const idleSocket = await openTcpConnection(server.port);
    await once(idleSocket.resume(), 'end');
    await unlockTable();

    expect(await status).toBe(201);
  });
});
