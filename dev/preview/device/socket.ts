// The real Socket.IO client, connected through the preview server's proxy.

import type { RealtimeSocket } from '@hereabouts/mobile/src/services/deviceServices';
import { SOCKET_OPTIONS } from '@hereabouts/mobile/src/services/realtime/socketOptions';
import { io, WebSocket as WebSocketTransport } from 'socket.io-client';
import { watchConnection } from './connectivity';

/** Fails to connect while the simulated device is offline. */
class DeviceTransport extends WebSocketTransport {
  override createSocket(uri: string) {
    const webSocket = new WebSocket(uri);
    const unsubscribe = watchConnection(isConnected => {
      if (!isConnected) webSocket.close();
    });
    webSocket.addEventListener('close', unsubscribe);
    return webSocket;
  }
}

export function createSocket(token: string | null): RealtimeSocket {
  // TypeScript cannot compare Socket's conditional listener types with ours.
  return io({
    ...SOCKET_OPTIONS,
    transports: [DeviceTransport],
    query: token ? { token } : {},
  }) as RealtimeSocket;
}
