// Keeps the socket in the union of the rooms that its subscribers need.

import type { RealtimeSocket } from '../deviceServices';

interface RoomSubscription {
  roomIds: string[];
  /** Fetches what the subscriber missed while the socket was not in `roomIds`. */
  refetch: () => void;
}

export interface RoomMembership {
  /** Replaces the subscription of `subscriberId`. Null ends it. */
  setSubscription: (
    subscriberId: string,
    subscription: RoomSubscription | null
  ) => void;
  /** Joins on a new connection. Resolves with whether there was any room. */
  rejoinRooms: () => Promise<boolean>;
  refetchSubscribers: () => void;
}

export function createRoomMembership(
  socket: RealtimeSocket,
  onJoinFailure: () => void
): RoomMembership {
  const subscriptions = new Map<string, RoomSubscription>();

  function listRoomIds(): string[] {
    return [
      ...new Set([...subscriptions.values()].flatMap(({ roomIds }) => roomIds)),
    ];
  }

  async function joinRoom(roomId: string): Promise<void> {
    const acknowledgement = await socket
      .emitWithAck('room:join', { room_id: roomId })
      .catch(() => null);
    const isJoined = acknowledgement !== null && 'data' in acknowledgement;
    if (!isJoined && socket.connected) onJoinFailure();
  }

  function leaveRoom(roomId: string): void {
    // A failed leave only costs events that nothing listens to.
    socket.emitWithAck('room:leave', { room_id: roomId }).catch(() => null);
  }

  return {
    setSubscription(subscriberId, subscription) {
      const previousRoomIds = listRoomIds();
      if (subscription) subscriptions.set(subscriberId, subscription);
      else subscriptions.delete(subscriberId);
      if (!socket.connected) return;

      // Leaves first, to stay within MAX_ROOMS_PER_SOCKET.
      const roomIds = listRoomIds();
      previousRoomIds.filter(id => !roomIds.includes(id)).forEach(leaveRoom);
      const addedRoomIds = roomIds.filter(id => !previousRoomIds.includes(id));
      if (addedRoomIds.length > 0)
        void Promise.all(addedRoomIds.map(joinRoom)).then(() =>
          subscriptions.get(subscriberId)?.refetch()
        );
    },
    async rejoinRooms() {
      const roomIds = listRoomIds();
      await Promise.all(roomIds.map(joinRoom));
      return roomIds.length > 0;
    },
    refetchSubscribers() {
      subscriptions.forEach(subscription => subscription.refetch());
    },
  };
}
