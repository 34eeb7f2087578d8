// Joins and leaves rooms so that the socket is in the union of all subscriptions.

import type { RealtimeSocket } from '../deviceServices';

interface RoomSubscription {
  roomIds: string[];
  /** Fetches what the subscriber missed while the socket was not in `roomIds`. */
  refetch: () => void;
}

export interface RoomMembership {
  /** Replaces the subscription of `subscriberId`. Null removes it. */
  setSubscription: (
    subscriberId: string,
    subscription: RoomSubscription | null
  ) => void;
  /** Joins every room after a connect. Resolves with true if there is at least one. */
  rejoinRooms: () => Promise<boolean>;
  refetchSubscribers: () => void;
}

export function createRoomMembership(
  socket: RealtimeSocket,
  onJoinFailure: () => void
): RoomMembership {
  const subscriptions = new Map<string, RoomSubscription>();
  /** The socket's room ids at each subscriber's last change, keyed by subscriber id. */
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
    // A failed leave is harmless: the room's events have no subscriber.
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
      // A response that is in flight can predate these joins.
      coveredRoomIds.clear();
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
