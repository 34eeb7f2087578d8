import { once } from 'node:events';
import { Agent } from 'node:http';
import { describe, expect, it } from 'vitest';
import {
  createDeployment,
  createPost,
  followPlace,
  sendPost,
  startProxiedServer,
} from '../support/deployment';
import { openRawWebSocket, openTcpConnection } from '../support/loopback';
import { connectSocket } from '../support/testSocket';

// A shutdown that waits on a connection reaches its timeout and exits with 1.
describe('SIGTERM', () => {
  it('lets a request in flight on a keep-alive connection finish', async () => {
    const { database, startServer } = await createDeployment();
    const server = await startServer();
    const unlockTable = await database.lockTable('posts');
    const status = sendPost(server, await database.createUser())
      .agent(new Agent({ keepAlive: true }))
      .then(response => response.status);
    await database.waitForStalledWrite();

    const exitCode = server.sendSignal('SIGTERM');
    await server.waitForLog('Server stopping');
    await unlockTable();

    expect(await status).toBe(201);
    expect(await exitCode).toBe(0);
  });

  it('lets a running job finish', async () => {
    const { database, startServer } = await createDeployment();
    const server = await startServer();
    await followPlace(server, await database.createUser());
    const unlockTable = await database.lockTable('notifications');
    await createPost(server, await database.createUser());
    await database.waitForStalledWrite();

    const exitCode = server.sendSignal('SIGTERM');
    await server.waitForLog('Server stopping');
    await unlockTable();

    expect(await exitCode).toBe(0);
    expect(await database.countRows('notifications')).toBe(1);
    expect(
      await database.countRows('graphile_worker.jobs where attempts > 0')
    ).toBe(0);
  });

  it('closes sockets so that their clients reconnect', async () => {
    const { startServer } = await createDeployment();
    const server = await startServer();
    const { socket } = await connectSocket(server.url);
    const disconnection = once(socket, 'disconnect');

    expect(await server.sendSignal('SIGTERM')).toBe(0);
    expect((await disconnection)[0]).toBe('transport close');
  });

  it('does not wait for idle or unresponsive clients', async () => {
    const { startServer } = await createDeployment();
    const server = await startServer();
    const agent = new Agent({ keepAlive: true });
    await server.requestAs().get('/health').agent(agent).expect(200);
    await openTcpConnection(server.port);
    await openRawWebSocket(server.port);

    expect(await server.sendSignal('SIGTERM')).toBe(0);
  });

  it('exits cleanly during a database outage', async () => {
    const { proxy, server } = await startProxiedServer();
    proxy.startOutage();
    await server.requestAs().get('/health').expect(503);

    expect(await server.sendSignal('SIGTERM')).toBe(0);
  });
});
