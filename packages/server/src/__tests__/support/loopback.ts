// TCP endpoints on loopback that belong to one test and close with it.

import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** Resolves with the port. */
export async function startTcpServer(onConnection = () => undefined) {
  const server = createServer({ noDelay: true }, onConnection);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return server.address().port;
}

export async function openTcpConnection(port) {
  const socket = connect({ port, host: '127.0.0.1', allowHalfOpen: true });
  onTestFinished(() => void socket.destroy());
  await once(socket, 'connect');
  return socket.on('error', () => socket.destroy());
}

/** The local port of an open connection is taken, but nothing listens on it. */
export async function reserveClosedPort() {
  const socket = await openTcpConnection(await startTcpServer());
  return socket.localPort;
}

/** Forwards to `host` and `port`, and resets every connection in an outage. */
export async function startTcpProxy(host, port) {
  const clients = new Set();
  let isAvailable = true;

  const proxyPort = await startTcpServer(client => {
    if (!isAvailable) return void client.resetAndDestroy();
    clients.add(client);
    const upstream = connect({ host, port, noDelay: true });
    pipeline(client, upstream, client, () => clients.delete(client));
  });

  return {
    port: proxyPort,
    startOutage() {
      isAvailable = false;
      for (const client of clients) client.destroy();
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
