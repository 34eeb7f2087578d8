// Manages the socket's connection and rooms, and refetches the subscribed
// queries after a disconnection.

import type { RealtimeSocket } from '../deviceServices';
import { socketStatusStore } from '../network';
import { createRoomMembership, type RoomMembership } from './roomMembership';

interface ConnectionListeners {
  /** Refetches the data of the user's own room, which has no subscription. */
  onMissedEvents: () => void;
  onUnauthenticated: () => void;
}

export interface RealtimeClient {
  socket: RealtimeSocket;
  setSubscription: RoomMembership['setSubscription'];
  /** Returns the function that closes the connection. */
  openConnection: (listeners: ConnectionListeners) => () => void;
}

// Socket.IO reconnects after a network failure, but not after the server
// rejects the handshake.
const REFUSAL_RETRY_INTERVAL_MS = 5_000;
const MIN_REFETCH_DELAY_MS = 1_000;
const REFETCH_JITTER_MS = 9_000;

export function createRealtimeClient(socket: RealtimeSocket): RealtimeClient {
  // Disconnects after a failed join, because polling runs only while disconnected.
  const rooms = createRoomMembership(socket, () => socket.disconnect());
  let hasMissedEvents = false;

  function openConnection(listeners: ConnectionListeners): () => void {
    let hasConnectionFailed = false;
    let refetchTimer: ReturnType<typeof setTimeout> | undefined;

    // Adds jitter, because a server restart disconnects every client at once.
    function scheduleRefetch(): void {
      const delayMs = hasConnectionFailed
        ? MIN_REFETCH_DELAY_MS + Math.random() * REFETCH_JITTER_MS
        : 0;
      clearTimeout(refetchTimer);
      refetchTimer = setTimeout(() => {
        rooms.refetchSubscribers();
        listeners.onMissedEvents();
      }, delayMs);
    }

    function handleConnect(): void {
      socketStatusStore.setState('connected');
      void rooms.rejoinRooms().then(hasRooms => {
        if (socket.connected && (hasMissedEvents || hasRooms))
          scheduleRefetch();
      });
    }
    function handleDisconnect(reason: string): void {
      hasMissedEvents = true;
      hasConnectionFailed = reason !== 'io client disconnect';
      socketStatusStore.setState(
        reason === 'ping timeout' ? 'timed_out' : 'disconnected'
      );
      // A query polls relative to its last fetch, so this also jitters the polling.
      if (hasConnectionFailed) scheduleRefetch();
    }
    function handleConnectError(error: Error): void {
      hasMissedEvents = true;
      hasConnectionFailed = true;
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
      clearTimeout(refetchTimer);
      socket.disconnect();
      socket.off('connect', handleConnect);
      socket.off('disconnect', handleDisconnect);
      socket.off('connect_error', handleConnectError);
    };
  }

  return { socket, setSubscription: rooms.setSubscription, openConnection };
}
