// Context for the session: its token and user, sign-in, sign-out and expiry.

import type { SessionResponse, User } from '@hereabouts/shared';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { createRequiredContext } from './createRequiredContext';
import { RequestError } from '../helpers/errors/RequestError';
import { subscribeToUnauthenticated } from '../services/api/apiClient';
import { fetchUser } from '../services/api/auth';
import { markSessionExpired, queueSignOut } from '../services/endedSessions';
import { clearAccountData } from '../services/storage/clearAccountData';
import { QUERY_KEYS } from '../services/api/queryKeys';
import { activateSession, storedUser } from '../services/storage/storedSession';
import { refetchAllQueries } from '../services/stores/viewerChanges';
import { useDeviceServices } from './DeviceServicesContext';
import { useFeedback } from './FeedbackContext';

interface SessionValue {
  token: string | null;
  user: User | null;
  signIn: (session: SessionResponse) => Promise<void>;
  /** Also deletes the account's stored values and draft photos. */
  signOut: () => Promise<void>;
  /** Signs out after a 401. Drafts stay, unless the account was deleted. */
  expireSession: () => void;
  /** Caches `user`, such as the response to PATCH /me. */
  setUser: (user: User) => void;
}

interface SessionProviderProps {
  initialSession: SessionResponse | null;
  children: ReactNode;
}

const [SessionContext, useSession] =
  createRequiredContext<SessionValue>('SessionContext');
export { useSession };

export function SessionProvider({
  initialSession,
  children,
}: SessionProviderProps) {
  const deviceServices = useDeviceServices();
  const queryClient = useQueryClient();
  const { showError } = useFeedback();
  const [session, setSession] = useState(initialSession);

  // Refetches GET /me, so that a role change or a suspension takes effect.
  const userQuery = useQuery({
    queryKey: [QUERY_KEYS.user, session?.user.id],
    queryFn: fetchUser,
    enabled: session !== null,
    refetchOnReconnect: true,
  });
  const user = session && (userQuery.data ?? session.user);

  useEffect(() => {
    if (user) void storedUser.save(user);
  }, [user]);

  const setUser = useCallback(
    (changedUser: User) =>
      void queryClient.setQueryData(
        [QUERY_KEYS.user, changedUser.id],
        changedUser
      ),
    [queryClient]
  );

  const signIn = useCallback(
    async (newSession: SessionResponse) => {
      await activateSession(deviceServices.tokenStorage, newSession);
      setSession(newSession);
      // Signed-out responses lack `viewer_vote` and ignore blocks.
      void refetchAllQueries(queryClient);
    },
    [deviceServices, queryClient]
  );

  const clearSession = useCallback(async () => {
    // resetQueries() alone would restore each query's initial data, from this account.
    queryClient.removeQueries({ type: 'inactive' });
    // A queued mutation would be sent with the next account's token.
    queryClient.getMutationCache().clear();
    setSession(null);
    await activateSession(deviceServices.tokenStorage, null);
    void queryClient.resetQueries();
  }, [deviceServices, queryClient]);

  const signOut = useCallback(async () => {
    if (!session) return;
    // A keychain failure must not keep the user signed in.
    await queueSignOut(deviceServices.signOutQueueStorage, session.token).catch(
      () => null
    );
    await clearSession();
    await clearAccountData(session.user.id);
    await deviceServices.notifications.clearNotifications();
  }, [clearSession, deviceServices, session]);

  const expireSession = useCallback(() => {
    if (!session) return;
    void markSessionExpired(session.user.id);
    void clearSession();
    showError(
      new RequestError({
        code: 'unauthenticated',
        message: 'The server refused the session token',
      })
    );
  }, [clearSession, session, showError]);

  useEffect(() => subscribeToUnauthenticated(expireSession), [expireSession]);

  const value = useMemo(
    () => ({
      token: session?.token ?? null,
      user,
      signIn,
      signOut,
      expireSession,
      setUser,
    }),
    [session, user, signIn, signOut, expireSession, setUser]
  );

  return <SessionContext value={value}>{children}</SessionContext>;
}
