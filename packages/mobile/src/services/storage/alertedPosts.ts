// Persists the ids of alerted posts for deduplication. One post can arrive in
// GET /alerts, as post:created and as notification:created.

import { createAccountValue } from './storedValue';

const MAX_STORED_ID_COUNT = 500;

interface AlertedPosts {
  /** Records `postIds`, and resolves with those that were not recorded before. */
  recordPostIds: (postIds: string[]) => Promise<string[]>;
}

function createStoredIds(userId: string | null) {
  return createAccountValue<string[]>(userId, 'alerted-post-ids');
}

/** Includes the ids recorded while signed out, so signing in repeats no alert. */
async function loadIds(userId: string | null): Promise<Set<string>> {
  const signedOutIds = await createStoredIds(null).load();
  const accountIds = await createStoredIds(userId).load();
  return new Set([...(signedOutIds ?? []), ...(accountIds ?? [])]);
}

export function createAlertedPosts(userId: string | null): AlertedPosts {
  // Loaded once, so that concurrent calls share one Set.
  const idsPromise = loadIds(userId);

  return {
    async recordPostIds(postIds) {
      const ids = await idsPromise;
      const newIds = postIds.filter(id => !ids.has(id));
      // Reinserts each id, so that slice() evicts the least recently seen.
      for (const id of postIds) {
        ids.delete(id);
        ids.add(id);
      }
      if (newIds.length > 0)
        await createStoredIds(userId).save(
          [...ids].slice(-MAX_STORED_ID_COUNT)
        );
      return newIds;
    },
  };
}
