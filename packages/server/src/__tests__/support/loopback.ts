// TCP endpoints on loopback that belong to one test and close with it.

import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

const WEBSOCKET_HANDSHAKE = [
  'GET /socket.io/?EIO=4&transport=websocket HTTP/1.1',
  'Host: localhost',
  'Connection: Upgrade',
  'Upgrade: websocket',
  'Sec-WebSocket-Version: 13',
  'Sec-WebSocket-Key: AAAAAAAAAAAAAAAAAAAAAA==',
  '\r\n',
].join('\r\n');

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

/** Resolves with the TCP socket of an upgraded connection. */
export async function openRawWebSocket(port) {
  const socket = await openTcpConnection(port);
  socket.write(WEBSOCKET_HANDSHAKE);
  await once(socket, 'data');
  return socket;
}

/** Resolves with the local port of an open connection, which has no listener. */
export async function reserveClosedPort() {
  const socket = await openTcpConnection(await startTcpServer());
  return socket.localPort;
}

/** Stops forwarding data and FIN packets between `client` and `upstream`. */
function stallConnection({ client, upstream }) {
  client.unpipe();
  upstream.unpipe();
}

/** Forwards to `host` and `port`, and can reset or stall its connections. */
export async function startTcpProxy(host, port) {
  const connections = [];
  let isAvailable = true;
  let stallingText = null;

  function closeConnections() {
    for (const { client, upstream } of connections) {
      client.destroy();
      upstream.destroy();
    }
  }
  onTestFinished(closeConnections);

  const proxyPort = await startTcpServer(client => {
    if (!isAvailable) return void client.resetAndDestroy();
    const upstream = connect({ host, port, noDelay: true });
    const connection = { client, upstream, sentText: '' };
    connections.push(connection);
    client.pipe(upstream).pipe(client);
    client.on('error', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
    client.on('data', bytes => {
      connection.sentText += bytes;
      if (stallingText === null || !bytes.includes(stallingText)) return;
      stallingText = null;
      stallConnection(connection);
    });
  });

  return {
    port: proxyPort,
    startOutage() {
      isAvailable = false;
      closeConnections();
    },
    endOutage() {
      isAvailable = true;
    },
    /** Stalls each open connection whose client has sent `text`. */
    stallConnections(text = '') {
      connections
        .filter(({ sentText }) => sentText.includes(text))
        .forEach(stallConnection);
    },
    /** Stalls the next connection whose client sends `text`. */
    stallNextSender(text) {
      stallingText = text;
    },
  };
}
