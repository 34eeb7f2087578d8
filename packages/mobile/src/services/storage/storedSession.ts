// Keeps the session across restarts: the token in the keychain, and the user
// beside it so that an offline start knows who is signed in.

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
    // The iOS keychain outlives a reinstall; the stored user does not.
    return token === null
      ? null
      : { token, user: (await storedUser.load()) ?? (await fetchUser()) };
  } catch {
    setApiToken(null);
    return null;
  }
}

/** Requests use the new session at once, before it is stored. */
export async function activateSession(
  tokenStorage: TokenStorage,
  session: SessionResponse | null
): Promise<void> {
  setApiToken(session?.token ?? null);
  // Signing in keeps the signed-out posts, and with them the scroll position.
  if (session) postStore.setState({ userId: session.user.id });
  else resetPostStore(null);
  await Promise.all([
    session ? tokenStorage.saveToken(session.token) : tokenStorage.clearToken(),
    storedUser.save(session?.user ?? null),
  ]);
}
