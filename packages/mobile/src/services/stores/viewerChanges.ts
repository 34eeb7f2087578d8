// Updates the post store and the query cache after a block or a sign-in.

import type { QueryClient } from '@tanstack/react-query';
import { fetchBlockedUsers } from '../api/blocks';
import { QUERY_KEYS } from '../api/queryKeys';
import { updateStoredAlerts } from '../storage/storedAlerts';
import { markPostsMissing, postStore } from './postStore';

/** Removes the posts and the stored area alerts of `authorIds`. */
function removeAuthors(queryClient: QueryClient, authorIds: string[]): void {
  const { entries, userId } = postStore.getState();
  const posts = [...entries.values()]
    .map(entry => entry.fields)
    .filter(post =>
      authorIds.some(id => 'author_id' in post && post.author_id === id)
    );
  markPostsMissing(posts, 'not_found');
  void updateStoredAlerts(queryClient, userId, alerts =>
    alerts.filter(alert => !authorIds.includes(alert.author_id))
  );
}

async function refetchAllQueries(queryClient: QueryClient): Promise<void> {
  // invalidateQueries() alone would reuse a query's first request if it is in flight.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}

/**
 * Removes the content of `authorId` from every cache, so that it stays hidden offline.
 */
export function applyBlock(queryClient: QueryClient, authorId: string): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    if (JSON.stringify(query.state.data ?? null).includes(authorId))
      query.reset();
  }
  // A notification quotes a post or an answer without the id of its author.
  void queryClient.resetQueries({ queryKey: [QUERY_KEYS.notifications] });
  void refetchAllQueries(queryClient);
  removeAuthors(queryClient, [authorId]);
}

/** Refetches all queries: signed-out responses lack `viewer_vote` and ignore blocks. */
export async function applySignIn(queryClient: QueryClient): Promise<void> {
  void refetchAllQueries(queryClient);
  // If this fails, each list's next response still removes these posts.
  const blockedUsers = await fetchBlockedUsers().catch(() => []);
  removeAuthors(
    queryClient,
    blockedUsers.map(user => user.id)
  );
}
