import { io } from 'socket.io-client';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createUser } from '../../__tests__/support/factories';
import { dependencies } from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';
import { createDatabaseDependencies } from '../../createDependencies';
import { issueSessionToken } from '../../services/auth/sessions';
import { startServer } from '../../startServer';

/** Resolves with the URL of a new server whose readLimitPerMinute is 1. */
async function startLimitedServer(trustedProxyCount = 0) {
  const { config, logger, clock } = dependencies;
  const server = await startServer({
    ...dependencies,
    ...createDatabaseDependencies(
      { ...config, trustedProxyCount, readLimitPerMinute: 1 },
      logger,
      clock
    ),
  });
  onTestFinished(server.stop);
  return `http://127.0.0.1:${server.port}`;
}

async function getRequestErrorCode(url, headers) {
  const response = await supertest(url).get('/about').set(headers);
  return response.body.error?.code;
}

function getHandshakeErrorCode(url, extraHeaders) {
  const socket = io(url, {
    transports: ['websocket'],
    forceNew: true,
    extraHeaders,
  });
  onTestFinished(() => void socket.disconnect());
  return new Promise(resolve => {
    socket.once('connect', resolve);
    socket.once('connect_error', error => resolve(error.message));
  });
}

describe('the limit per IP address', () => {
  it('sets the Retry-After header', async () => {
    const url = await startLimitedServer();
    await supertest(url).get('/about').expect(200);

    const response = await supertest(url).get('/about').expect(429);

    expect(Number(response.get('Retry-After'))).toBeGreaterThan(0);
    expect(Number(response.get('Retry-After'))).toBeLessThanOrEqual(60);
  });

  it('counts requests with an invalid token', async () => {
    const url = await startLimitedServer();
    const headers = { Authorization: 'Bearer unknown' };

    expect(await getRequestErrorCode(url, headers)).toBe('unauthenticated');
    expect(await getRequestErrorCode(url, headers)).toBe('rate_limited');
  });

  it('counts socket events', async () => {
    const { socket } = await connectSocket(await startLimitedServer());

    const { error } = await socket.emitWithAck('room:join', {
      room_id: 'area:852664cbfffffff',
    });

    expect(error.code).toBe('rate_limited');
  });
});

describe.each([
  ['a request', getRequestErrorCode],
  ['a socket handshake', getHandshakeErrorCode],
])('X-Forwarded-For on %s', (_name, getErrorCode) => {
  const sendFrom = (url, addresses) =>
    getErrorCode(url, { 'X-Forwarded-For': addresses });

  it('is ignored without a trusted proxy', async () => {
    const url = await startLimitedServer(0);
    await sendFrom(url, '192.0.2.1');

    expect(await sendFrom(url, '192.0.2.2')).toBe('rate_limited');
  });

  it('counts each client of a trusted proxy separately', async () => {
    const url = await startLimitedServer(1);
    await sendFrom(url, '192.0.2.1');

    expect(await sendFrom(url, '192.0.2.2')).toBeUndefined();
  });

  it('counts only the address that the trusted proxy appended', async () => {
    const url = await startLimitedServer(1);
    await sendFrom(url, '192.0.2.1');

    expect(await sendFrom(url, '192.0.2.2, 192.0.2.1')).toBe('rate_limited');
  });
});

describe.each([
  ['a request', getRequestErrorCode],
  ['a socket handshake', getHandshakeErrorCode],
])('the client key of %s', (_name, getErrorCode) => {
  const sendAs = (url, { token }) =>
    getErrorCode(url, { Authorization: `Bearer ${token}` });

  it('is shared by the IPv6 addresses of one /64', async () => {
    const url = await startLimitedServer(1);
    await getErrorCode(url, { 'X-Forwarded-For': '2001:db8::1' });

    expect(await getErrorCode(url, { 'X-Forwarded-For': '2001:db8::2' })).toBe(
      'rate_limited'
    );
  });

  it('counts a user separately from other clients at the same IP address', async () => {
    const url = await startLimitedServer();
    await sendAs(url, await createUser());
    await sendAs(url, { token: 'unknown' });
    await getErrorCode(url, {});

    expect(await sendAs(url, await createUser())).toBeUndefined();
  });

  it('is shared by the sessions of one user', async () => {
    const url = await startLimitedServer();
    const user = await createUser();
    const token = await issueSessionToken(dependencies, user.id);
    await sendAs(url, user);

    expect(await sendAs(url, { token })).toBe('rate_limited');
  });
});
