// Creates the Socket.IO client. React Native's WebSocket can set headers.

import { io } from 'socket.io-client';
import type { RealtimeSocket } from '../services/deviceServices';
import { SOCKET_OPTIONS } from '../services/realtime/socketOptions';

export function createSocket(
  apiBaseUrl: string,
  token: string | null
): RealtimeSocket {
  // TypeScript cannot compare Socket's conditional listener types with ours.
  return io(apiBaseUrl, {
    ...SOCKET_OPTIONS,
    extraHeaders: token === null ? {} : { Authorization: `Bearer ${token}` },
  }) as RealtimeSocket;
}
