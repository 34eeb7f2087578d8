// The Socket.IO server. Its adapter relays events between server processes
// through PostgreSQL.

import { MAX_MESSAGE_BYTES } from '@hereabouts/shared';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import type { EventPublisher } from '../services/eventPublisher';
import { getUserRoomId } from '../services/rooms';

export function createSocketServer(pool: pg.Pool, logger: Logger): Server {
  return new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: error =>
        logger.error({ err: error }, 'Relaying a socket event failed'),
    }),
  });
}

export function createEventPublisher(socketServer: Server): EventPublisher {
  return {
    publish({ roomId, excludedUserIds = [] }, name, payload) {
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
