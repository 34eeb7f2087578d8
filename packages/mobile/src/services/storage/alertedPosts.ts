// The posts that have raised a notification on this phone. One post can arrive
// as post:created, as notification:created, and again when it is restored.

import { createAccountValue } from './storedValue';

const MAX_STORED_ID_COUNT = 500;

interface AlertedPosts {
  /** Resolves with false if `postId` was already recorded. */
  recordPost: (postId: string) => Promise<boolean>;
}

export function createAlertedPosts(userId: string | null): AlertedPosts {
  const storedIds = createAccountValue<string[]>(userId, 'alerted-post-ids');
  // Loaded once, so that concurrent events see each other's ids.
  const idsPromise = storedIds.load().then(ids => new Set(ids));

  return {
    async recordPost(postId) {
      const ids = await idsPromise;
      if (ids.has(postId)) return false;
      ids.add(postId);
      await storedIds.save([...ids].slice(-MAX_STORED_ID_COUNT));
      return true;
    },
  };
}
