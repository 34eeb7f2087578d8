// What a screen needs to stay current: rooms, events, and polling in their place
// while the socket is down.

import type { ServerEventName } from '@hereabouts/shared';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useRealtime } from '../context/RealtimeContext';
import type { SocketEventPayloads } from '../services/deviceServices';

const POLLING_INTERVAL_MS = 10_000;

export function useRooms(roomIds: string[] = [], onJoined?: () => void): void {
  const { joinRoom } = useRealtime();
  const handleJoined = useEffectEvent(() => onJoined?.());
  // A string, so that an equal array does not leave and join again.
  const joinedRoomIds = roomIds.join(' ');

  useEffect(() => {
    const leaveFunctions = joinedRoomIds
      .split(' ')
      .filter(Boolean)
      .map(roomId => joinRoom(roomId, () => handleJoined()));
    return () => leaveFunctions.forEach(leaveRoom => leaveRoom());
  }, [joinRoom, joinedRoomIds]);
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
