// Persists the ids of alerted posts for deduplication. One post can arrive in
// GET /alerts, as post:created and as notification:created.

import { createAccountValue, createStoredValue } from './storedValue';

const STORAGE_KEY = 'alerted-post-ids';
const MAX_STORED_ID_COUNT = 500;

interface AlertedPosts {
  /** Records `postIds`, and resolves with those that were not recorded before. */
  recordPostIds: (postIds: string[]) => Promise<string[]>;
}

// Not an account value, so that neither sign-in nor sign-out repeats an alert.
const storedIds = createStoredValue<string[]>(STORAGE_KEY);

/** Also migrates the ids that version 1.0 stored under the account of `userId`. */
async function loadIds(userId: string | null): Promise<Set<string>> {
  const ids = await storedIds.load();
  if (ids) return new Set(ids);

  const accountIds = await createAccountValue<string[]>(
    userId,
    STORAGE_KEY
  ).load();
  await storedIds.save(accountIds ?? []);
  return new Set(accountIds);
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
        await storedIds.save([...ids].slice(-MAX_STORED_ID_COUNT));
      return newIds;
    },
  };
}
