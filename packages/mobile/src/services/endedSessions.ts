// Session cleanup that needs a connection: revokes signed-out tokens, and
// deletes the stored data of deleted accounts.

import { hasErrorCode } from '../helpers/errors/RequestError';
import { deleteSession, fetchAccountStatus } from './api/auth';
import type { TokenStorage } from './deviceServices';
import { clearAccountData } from './storage/clearAccountData';
import { createAccountValue, listAccountIds } from './storage/storedValue';

async function loadTokens(storage: TokenStorage): Promise<string[]> {
  return (await storage.loadToken())?.split(' ') ?? [];
}

function saveTokens(storage: TokenStorage, tokens: string[]): Promise<void> {
  return tokens.length > 0
    ? storage.saveToken(tokens.join(' '))
    : storage.clearToken();
}

export async function queueSignOut(
  storage: TokenStorage,
  token: string
): Promise<void> {
  await saveTokens(storage, [...(await loadTokens(storage)), token]);
}

/** Removes each token from `storage` once its DELETE succeeds or returns 401. */
export async function sendQueuedSignOuts(storage: TokenStorage): Promise<void> {
  for (const token of await loadTokens(storage)) {
    try {
      await deleteSession(token);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
    }
    const queuedTokens = await loadTokens(storage);
    await saveTokens(
      storage,
      queuedTokens.filter(queuedToken => queuedToken !== token)
    );
  }
}

/** Makes `clearDeletedAccounts` check `userId`, even if it has no other stored value. */
export function markSessionExpired(userId: string): Promise<void> {
  return createAccountValue<boolean>(userId, 'has-expired-session').save(true);
}

/**
 * Requests the status of each stored account except `currentUserId`, because a
 * 401 does not distinguish deletion from expiry. Resolves with true if any was
 * deleted.
 */
export async function clearDeletedAccounts(
  currentUserId: string | undefined
): Promise<boolean> {
  let hasDeletedAccount = false;
  for (const userId of await listAccountIds()) {
    if (
      userId !== currentUserId &&
      (await fetchAccountStatus(userId)).is_deleted
    ) {
      await clearAccountData(userId);
      hasDeletedAccount = true;
    }
  }
  return hasDeletedAccount;
}
