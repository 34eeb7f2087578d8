// Keeps one socket connected and in its rooms for as long as it is open.

import type { RealtimeSocket } from '../deviceServices';
import { createRoomMembership, type RoomMembership } from './roomMembership';

interface ConnectionListeners {
  onConnectionChange: (isConnected: boolean) => void;
  /** Called with the rooms rejoined, after a gap in which events were lost. */
  onReconnect: () => void;
  onUnauthenticated: () => void;
}

export interface RealtimeClient {
  socket: RealtimeSocket;
  joinRooms: RoomMembership['joinRooms'];
  /** Returns the function that closes the connection. */
  open: (listeners: ConnectionListeners) => () => void;
}

// Socket.IO backs off by itself after a network failure, but gives up after a
// refusal by the server.
const REFUSAL_RETRY_INTERVAL_MS = 5_000;

export function createRealtimeClient(socket: RealtimeSocket): RealtimeClient {
  // A socket that is connected but not in its rooms would stop the polling.
  const rooms = createRoomMembership(socket, () => socket.disconnect());
  let hasMissedEvents = false;

  function open(listeners: ConnectionListeners): () => void {
    function handleConnect(): void {
      listeners.onConnectionChange(true);
      void rooms.rejoinRooms().then(hasRooms => {
        if (hasMissedEvents || hasRooms) listeners.onReconnect();
      });
    }
    function handleDisconnect(): void {
      hasMissedEvents = true;
      listeners.onConnectionChange(false);
    }
    function handleConnectError(error: Error): void {
      hasMissedEvents = true;
      if (error.message === 'unauthenticated') listeners.onUnauthenticated();
    }

    socket.on('connect', handleConnect);
    socket.on('disconnect', handleDisconnect);
    socket.on('connect_error', handleConnectError);
    socket.connect();
    const retryTimer = setInterval(() => {
      if (!socket.active) socket.connect();
    }, REFUSAL_RETRY_INTERVAL_MS);

    return () => {
      clearInterval(retryTimer);
      socket.disconnect();
      socket.off('connect', handleConnect);
      socket.off('disconnect', handleDisconnect);
      socket.off('connect_error', handleConnectError);
    };
  }

  return { socket, joinRooms: rooms.joinRooms, open };
}
