// Updates the post store and the query cache after a block or a sign-in.

import type { QueryClient } from '@tanstack/react-query';
import { fetchBlockedUsers } from '../api/blocks';
import { updateStoredAlerts } from '../storage/storedAlerts';
import { storedUser } from '../storage/storedSession';
import { markPostsMissing, postStore } from './postStore';

function removePostsByAuthors(authorIds: string[]): void {
  const posts = [...postStore.getState().entries.values()]
    .map(entry => entry.fields)
    .filter(post =>
      authorIds.some(id => 'author_id' in post && post.author_id === id)
    );
  markPostsMissing(posts, 'not_found');
}

async function removeAlertsByAuthor(
  queryClient: QueryClient,
  authorId: string
): Promise<void> {
  const user = await storedUser.load();
  await updateStoredAlerts(queryClient, user?.id ?? null, alerts =>
    alerts.filter(alert => alert.author_id !== authorId)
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
export async function applyBlock(
  queryClient: QueryClient,
  authorId: string
): Promise<void> {
  removePostsByAuthors([authorId]);
  for (const query of queryClient.getQueryCache().getAll()) {
    if (JSON.stringify(query.state.data ?? null).includes(authorId))
      query.reset();
  }
  await refetchAllQueries(queryClient);
  await removeAlertsByAuthor(queryClient, authorId);
}

/** Refetches all queries: signed-out responses lack `viewer_vote` and ignore blocks. */
export async function applySignIn(queryClient: QueryClient): Promise<void> {
  void refetchAllQueries(queryClient);
  // If this fails, each list's next response still removes these posts.
  const blockedUsers = await fetchBlockedUsers().catch(() => []);
  removePostsByAuthors(blockedUsers.map(user => user.id));
}
