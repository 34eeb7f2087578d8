// Hooks that join rooms, subscribe to socket events and poll while disconnected.

import type { ServerEventName } from '@hereabouts/shared';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useId } from 'react';
import { useRealtime } from '../context/RealtimeContext';
import type { SocketEventPayloads } from '../services/deviceServices';

export const POLLING_INTERVAL_MS = 10_000;

/**
 * Joins `roomIds`; undefined keeps the current rooms. Calls `refetch` to fetch missed
 * changes: after a join, a reconnection, or a return to the screen while disconnected.
 */
export function useRooms(
  roomIds: string[] | undefined,
  refetch: () => void
): void {
  const { isConnected, setSubscription } = useRealtime();
  const isFocused = useIsFocused();
  const subscriberId = useId();
  const handleRefetch = useEffectEvent(refetch);
  const roomList = roomIds?.join(' ');

  useEffect(() => {
    setSubscription(subscriberId, {
      roomIds: [],
      refetch: () => handleRefetch(),
    });
    return () => setSubscription(subscriberId, null);
  }, [setSubscription, subscriberId]);

  useEffect(() => {
    if (roomList === undefined) return;
    setSubscription(subscriberId, {
      roomIds: roomList.split(' ').filter(Boolean),
      refetch: () => handleRefetch(),
    });
  }, [roomList, setSubscription, subscriberId]);

  // Polling pauses in an unfocused screen, and resumes only after a whole interval.
  const handleFocus = useEffectEvent(() => {
    if (roomList && !isConnected) refetch();
  });
  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);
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
