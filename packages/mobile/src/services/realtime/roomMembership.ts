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
  /** By subscriber, the rooms that the socket was in after its last change. */
  const coveredRoomIds = new Map<string, string[]>();
  let pendingJoins: Promise<unknown> = Promise.resolve();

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
      // Another subscriber may have joined a room only after this one's response.
      const hasMissedEvents = subscription?.roomIds.some(
        id =>
          !previousRoomIds.includes(id) ||
          !coveredRoomIds.get(subscriberId)?.includes(id)
      );
      if (subscription) {
        subscriptions.set(subscriberId, subscription);
        coveredRoomIds.set(subscriberId, listRoomIds());
      } else {
        subscriptions.delete(subscriberId);
        coveredRoomIds.delete(subscriberId);
      }
      if (!socket.connected) return;

      // Leaves first, to stay within MAX_ROOMS_PER_SOCKET.
      const roomIds = listRoomIds();
      previousRoomIds.filter(id => !roomIds.includes(id)).forEach(leaveRoom);
      const addedRoomIds = roomIds.filter(id => !previousRoomIds.includes(id));
      pendingJoins = Promise.all([
        pendingJoins,
        ...addedRoomIds.map(joinRoom),
      ]).then(() => {
        if (hasMissedEvents) subscriptions.get(subscriberId)?.refetch();
      });
    },
    async rejoinRooms() {
      const roomIds = listRoomIds();
      await Promise.all(roomIds.map(joinRoom));
      return roomIds.length > 0;
    },
    refetchSubscribers() {
      for (const { roomIds, refetch } of subscriptions.values())
        if (roomIds.length > 0) refetch();
    },
  };
}
