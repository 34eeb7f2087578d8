// Closes an HTTP server's connections at shutdown. server.close() alone waits
// for keep-alive clients and for unreachable WebSocket peers.

import { once } from 'node:events';
import type { Server, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';

interface ConnectionTracker {
  /** Destroys each connection as soon as it has no response in flight. */
  drainConnections(): Promise<void>;
}

export function trackConnections(httpServer: Server): ConnectionTracker {
  const connections = new Set<Socket>();
  const pendingResponses = new WeakMap<Socket, ServerResponse>();

  httpServer.on('connection', (connection: Socket) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });
  httpServer.on('request', ({ socket }, response) => {
    pendingResponses.set(socket, response);
    response.once('close', () => pendingResponses.delete(socket));
  });

  async function drainConnection(connection: Socket): Promise<void> {
    const response = pendingResponses.get(connection);
    if (response) {
      if (!response.headersSent) response.setHeader('Connection', 'close');
      await once(response, 'close');
    }
    connection.destroy();
  }

  return {
    async drainConnections() {
      await Promise.all([...connections].map(drainConnection));
    },
  };
}
