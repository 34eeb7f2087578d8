// The Socket.IO server, and the EventPublisher that wraps it.

import { MAX_MESSAGE_BYTES } from '@hereabouts/shared';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import type { EventPublisher } from '../services/events/eventPublisher';
import { getUserRoomId } from '../services/events/rooms';
import { RelayAdapter } from './RelayAdapter';

export function createSocketServer(pool: pg.Pool, logger: Logger): Server {
  const socketServer = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    // Socket.IO calls this with `new`, so it cannot be an arrow function.
    adapter: function (namespace) {
      return new RelayAdapter(namespace, pool, logger, reconnectClients);
    },
  });

  // The events and sign-outs that other processes sent while this one was not
  // listening are lost. A client that reconnects authenticates and refetches.
  function reconnectClients(): void {
    for (const socket of socketServer.sockets.sockets.values())
      socket.conn.close();
  }

  return socketServer;
}

export function createEventPublisher(socketServer: Server): EventPublisher {
  return {
    publish({ roomId, excludedUserIds = [] }, name, payload) {
      // Socket.IO sends an event with an empty room list to every socket.
      if (roomId.length === 0) return;
      socketServer
        .to(roomId)
        .except(excludedUserIds.map(getUserRoomId))
        .emit(name, payload);
    },
    disconnectRoom(roomId) {
      socketServer.in(roomId).disconnectSockets(true);
    },
  };
}
