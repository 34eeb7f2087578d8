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
import { createConcurrencyLimit } from '../services/limits/concurrencyLimit';
import { CLIENT_EVENT_HANDLERS } from './clientEventHandlers';
import { limitSendBuffer } from './limitSendBuffer';

type Acknowledge = (acknowledgement: Acknowledgement<unknown>) => void;

interface SocketData {
  /** The result of `getClientKey` at the handshake. */
  clientKey: string;
}

function createSocketLimits({ config }: Dependencies) {
  return {
    userSockets: createConcurrencyLimit(32, 'sockets per user'),
    addressSockets: createConcurrencyLimit(
      config.socketLimitPerAddress,
      'sockets per IP address'
    ),
    // Enough to leave and join the maximum number of rooms at once.
    events: createConcurrencyLimit(256, 'socket events per client'),
  };
}

type SocketLimits = ReturnType<typeof createSocketLimits>;

async function admitSocket(
  dependencies: Dependencies,
  limits: SocketLimits,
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
  // The client disconnected during authentication.
  if (socket.conn.readyState === 'closed') return;

  const clientKey = getClientKey({ session, ip });
  const limit = session ? limits.userSockets : limits.addressSockets;
  socket.conn.once('close', limit.acquireSlot(clientKey));
  socket.data = { clientKey } satisfies SocketData;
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
  limits: SocketLimits,
  socket: Socket,
  eventName: string,
  payload: unknown
): Promise<Acknowledgement<unknown>> {
  try {
    const { clientKey } = socket.data as SocketData;
    await dependencies.rateLimiter.consume('request', clientKey);
    if (!isClientEventName(eventName))
      throw new ApiError('not_found', 'No handler for this event name');

    const handler = CLIENT_EVENT_HANDLERS[eventName];
    const data = await limits.events.runInSlot<unknown>(clientKey, () =>
      handler(dependencies, socket, payload)
    );
    return { data };
  } catch (error) {
    return toErrorResponse(toApiError(error, dependencies.logger));
  }
}

export function acceptConnections(
  dependencies: Dependencies,
  socketServer: Server
): void {
  const limits = createSocketLimits(dependencies);

  socketServer.engine.on('connection', (connection: Socket['conn']) =>
    limitSendBuffer(connection, dependencies.logger)
  );

  socketServer.use((socket, next) => {
    admitSocket(dependencies, limits, socket).then(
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
      void handleEvent(dependencies, limits, socket, eventName, args[0]).then(
        acknowledge
      );
    });
  });
}
