// Counts the screens that listen to each room, so that one screen's leaving
// does not silence another.

import type { RealtimeSocket } from './deviceServices';

export interface RoomMembership {
  /** Returns the function that leaves the room. */
  joinRoom: (roomId: string, onJoined: () => void) => () => void;
  /** The server forgets a socket's rooms when it disconnects. */
  rejoinRooms: () => Promise<void>;
}

export function createRoomMembership(
  socket: RealtimeSocket,
  onJoinFailure: () => void
): RoomMembership {
  const listenerCounts = new Map<string, number>();

  async function sendJoin(roomId: string): Promise<void> {
    const acknowledgement = await socket
      .emitWithAck('room:join', { room_id: roomId })
      .catch(() => null);
    const isJoined = acknowledgement !== null && 'data' in acknowledgement;
    if (!isJoined && socket.connected) onJoinFailure();
  }

  function leaveRoom(roomId: string): void {
    const listenerCount = (listenerCounts.get(roomId) ?? 1) - 1;
    if (listenerCount > 0) {
      listenerCounts.set(roomId, listenerCount);
      return;
    }
    listenerCounts.delete(roomId);
    // A failed leave only costs events that nothing listens to.
    if (socket.connected)
      socket.emitWithAck('room:leave', { room_id: roomId }).catch(() => null);
  }

  return {
    joinRoom(roomId, onJoined) {
      const listenerCount = listenerCounts.get(roomId) ?? 0;
      listenerCounts.set(roomId, listenerCount + 1);
      if (listenerCount === 0 && socket.connected)
        void sendJoin(roomId).then(onJoined);
      return () => leaveRoom(roomId);
    },
    async rejoinRooms() {
      await Promise.all([...listenerCounts.keys()].map(sendJoin));
    },
  };
}
