// Authenticates sockets and runs their events with the checks of HTTP requests.

import type { Acknowledgement, ClientEventName } from '@hereabouts/shared';
import proxyAddress from 'proxy-addr';
import type { Server, Socket } from 'socket.io';
import { ApiError } from '../services/errors/ApiError';
import { authenticateClient } from '../services/auth/authenticateClient';
import type { Dependencies } from '../services/dependencies';
import { getSessionRoomId, getUserRoomId } from '../services/events/rooms';
import { toApiError, toErrorResponse } from '../services/errors/toApiError';
import { getClientKey } from '../services/limits/clientKey';
import { CLIENT_EVENT_HANDLERS } from './clientEventHandlers';

type Acknowledge = (acknowledgement: Acknowledgement<unknown>) => void;

interface SocketData {
  /** The result of `getClientKey` at the handshake. */
  clientKey: string;
}

async function authenticateHandshake(
  dependencies: Dependencies,
  socket: Socket
): Promise<void> {
  const ip = proxyAddress(
    socket.request,
    (_address, hopIndex) => hopIndex < dependencies.config.trustedProxyCount
  );
  const session = await authenticateClient(
    dependencies,
    socket.handshake.headers.authorization,
    ip
  );
  socket.data = {
    clientKey: getClientKey({ session, ip }),
  } satisfies SocketData;
  if (session)
    await socket.join([
      getUserRoomId(session.user.id),
      getSessionRoomId(session.tokenHash),
    ]);
}

function isClientEventName(name: string): name is ClientEventName {
  return Object.hasOwn(CLIENT_EVENT_HANDLERS, name);
}

async function handleEvent(
  dependencies: Dependencies,
  socket: Socket,
  eventName: string,
  payload: unknown
): Promise<Acknowledgement<unknown>> {
  try {
    const { clientKey } = socket.data as SocketData;
    await dependencies.rateLimiter.consume('request', clientKey);
    if (!isClientEventName(eventName))
      throw new ApiError('not_found', `No handler for the event ${eventName}`);

    const handler = CLIENT_EVENT_HANDLERS[eventName];
    return { data: await handler(dependencies, socket, payload) };
  } catch (error) {
    return toErrorResponse(toApiError(error, dependencies.logger));
  }
}

export function acceptConnections(
  dependencies: Dependencies,
  socketServer: Server
): void {
  socketServer.use((socket, next) => {
    authenticateHandshake(dependencies, socket).then(
      () => next(),
      (error: unknown) => {
        const apiError = toApiError(error, dependencies.logger);
        next(
          Object.assign(new Error(apiError.code), {
            data: toErrorResponse(apiError),
          })
        );
      }
    );
  });

  socketServer.on('connection', socket => {
    socket.onAny((eventName: string, ...args: unknown[]) => {
      const acknowledge = args.find(
        (arg): arg is Acknowledge => typeof arg === 'function'
      );
      void handleEvent(dependencies, socket, eventName, args[0]).then(
        acknowledge
      );
    });
  });
}
