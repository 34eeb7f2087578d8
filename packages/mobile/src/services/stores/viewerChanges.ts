// Updates the post store and the query cache when what the viewer may see changes.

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
  // An invalidation alone would wait for a query's first request, and use its response.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}

/** Leaves nothing of `authorId` in a cache, so that it cannot return while offline. */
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

/** Posts that loaded while signed out lack the account's votes and ignore its blocks. */
export async function applySignIn(queryClient: QueryClient): Promise<void> {
  void refetchAllQueries(queryClient);
  // After a failure, each list still drops these posts with its next response.
  const blockedUsers = await fetchBlockedUsers().catch(() => []);
  removePostsByAuthors(blockedUsers.map(user => user.id));
}
