// The first page of each feed tab, kept for a start without a connection.

import type { FeedTab, Post } from '@hereabouts/shared';
import { createAccountValue } from './storedValue';

function getStoredPosts(userId: string | null, tab: FeedTab) {
  return createAccountValue<Post[]>(userId, `feed/${tab}`);
}

export async function loadOfflineFeed(
  userId: string | null,
  tab: FeedTab
): Promise<Post[]> {
  return (await getStoredPosts(userId, tab).load()) ?? [];
}

/** Drops the distances, from which the viewer's position could be computed. */
export function saveOfflineFeed(
  userId: string | null,
  tab: FeedTab,
  posts: Post[]
): Promise<void> {
  return getStoredPosts(userId, tab).save(
    posts.map(post => ({
      ...post,
      distance_m: null,
      lat: undefined,
      lng: undefined,
    }))
  );
}
