// Counts the screens that listen to each room, so that one screen's leaving
// does not silence another.

import type { RealtimeSocket } from '../deviceServices';

export interface RoomMembership {
  /**
   * Calls `onJoined` if any of the rooms was new to the socket. Returns the
   * function that leaves them.
   */
  joinRooms: (roomIds: string[], onJoined: () => void) => () => void;
  /** Joins on a new connection. Resolves with whether there was any room. */
  rejoinRooms: () => Promise<boolean>;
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
    joinRooms(roomIds, onJoined) {
      const newRoomIds = roomIds.filter(roomId => !listenerCounts.has(roomId));
      for (const roomId of roomIds)
        listenerCounts.set(roomId, (listenerCounts.get(roomId) ?? 0) + 1);
      if (newRoomIds.length > 0 && socket.connected)
        void Promise.all(newRoomIds.map(sendJoin)).then(onJoined);
      return () => roomIds.forEach(leaveRoom);
    },
    async rejoinRooms() {
      const roomIds = [...listenerCounts.keys()];
      await Promise.all(roomIds.map(sendJoin));
      return roomIds.length > 0;
    },
  };
}
