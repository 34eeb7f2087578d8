// Persists the session: the token in the keychain, and the User in AsyncStorage
// for an offline start.

import type { SessionResponse, User } from '@hereabouts/shared';
import { setApiToken } from '../api/apiClient';
import { fetchUser } from '../api/auth';
import type { TokenStorage } from '../deviceServices';
import { postStore, resetPostStore } from '../stores/postStore';
import { createStoredValue } from './storedValue';

export const storedUser = createStoredValue<User>('user');

export async function restoreSession(
  tokenStorage: TokenStorage
): Promise<SessionResponse | null> {
  try {
    const token = await tokenStorage.loadToken();
    setApiToken(token);
    // After a reinstall, the iOS keychain has the token but `storedUser` is empty.
    return token === null
      ? null
      : { token, user: (await storedUser.load()) ?? (await fetchUser()) };
  } catch {
    setApiToken(null);
    return null;
  }
}

/** Sets the API token synchronously, then persists `session`. */
export async function activateSession(
  tokenStorage: TokenStorage,
  session: SessionResponse | null
): Promise<void> {
  setApiToken(session?.token ?? null);
  // Sign-in keeps the stored posts, which preserves the feed's scroll position.
  if (session) postStore.setState({ userId: session.user.id });
  else resetPostStore(null);
  await Promise.all([
    session ? tokenStorage.saveToken(session.token) : tokenStorage.clearToken(),
    storedUser.save(session?.user ?? null),
  ]);
}
