// What a screen needs to stay current: rooms, events, and polling in their place
// while the socket is down.

import type { ServerEventName } from '@hereabouts/shared';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useRealtime } from '../context/RealtimeContext';
import type { SocketEventPayloads } from '../services/deviceServices';

const POLLING_INTERVAL_MS = 10_000;

/**
 * Listens to the rooms that a response names. `refetch` runs after a join, to
 * find what changed between that response and the join.
 */
export function useRooms(
  roomIds: string[] | undefined,
  refetch: () => void
): void {
  const { joinRooms } = useRealtime();
  const handleJoined = useEffectEvent(refetch);
  // Neither an equal array nor a loading response leaves the rooms.
  const [roomList, setRoomList] = useState('');
  if (roomIds && roomIds.join(' ') !== roomList) setRoomList(roomIds.join(' '));

  useEffect(
    () => joinRooms(roomList.split(' ').filter(Boolean), () => handleJoined()),
    [joinRooms, roomList]
  );
}

/** `handler` receives the events of every room that any screen has joined. */
export function useSocketEvent<Name extends ServerEventName>(
  name: Name,
  handler: (payload: SocketEventPayloads[Name]) => void
): void {
  const { socket } = useRealtime();
  const handleEvent = useEffectEvent(handler);

  useEffect(() => {
    const listener = (payload: SocketEventPayloads[Name]) =>
      handleEvent(payload);
    socket.on(name, listener);
    return () => {
      socket.off(name, listener);
    };
  }, [name, socket]);
}

/** The `refetchInterval` for a query that socket events otherwise update. */
export function usePollingInterval(): number | false {
  const { isConnected } = useRealtime();
  const isFocused = useIsFocused();
  return isFocused && !isConnected ? POLLING_INTERVAL_MS : false;
}
