// Context for the socket, which is connected while online and in the foreground.

import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createRequiredContext } from './createRequiredContext';
import { useIsForeground, useIsOnline } from './useAppStatus';
import { QUERY_KEYS } from '../services/api/queryKeys';
import { socketStatusStore } from '../services/network';
import {
  createRealtimeClient,
  type RealtimeClient,
} from '../services/realtime/realtimeClient';
import { useDeviceServices } from './DeviceServicesContext';
import { useSession } from './SessionContext';

interface RealtimeValue extends Pick<
  RealtimeClient,
  'socket' | 'setSubscription'
> {
  isConnected: boolean;
}

const [RealtimeContext, useRealtime] =
  createRequiredContext<RealtimeValue>('RealtimeContext');
export { useRealtime };

export function RealtimeProvider({ children }: { children: ReactNode }) {
  const { createSocket } = useDeviceServices();
  const { token, expireSession } = useSession();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const isConnected = useStore(socketStatusStore) === 'connected';
  const client = useMemo(
    () => createRealtimeClient(createSocket(token)),
    [createSocket, token]
  );

  useEffect(() => {
    if (!isForeground || !isOnline) return undefined;
    return client.openConnection({
      onMissedEvents: () =>
        void queryClient.invalidateQueries({
          queryKey: [QUERY_KEYS.notifications],
        }),
      onUnauthenticated: expireSession,
    });
  }, [client, expireSession, isForeground, isOnline, queryClient]);

  const value = useMemo(
    () => ({
      socket: client.socket,
      setSubscription: client.setSubscription,
      isConnected,
    }),
    [client, isConnected]
  );

  return <RealtimeContext value={value}>{children}</RealtimeContext>;
}
