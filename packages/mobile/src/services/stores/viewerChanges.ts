// Updates the post store and the query cache after a block or a sign-in.

import type { QueryClient } from '@tanstack/react-query';
import { QUERY_KEYS } from '../api/queryKeys';
import { updateStoredAlerts } from '../storage/storedAlerts';
import { markPostsMissing, postStore } from './postStore';

/** Removes the content of `authorIds` from every cache, so that it stays hidden offline. */
export function removeAuthors(
  queryClient: QueryClient,
  authorIds: string[]
): void {
  const { entries, userId } = postStore.getState();
  const posts = [...entries.values()]
    .map(entry => entry.fields)
    .filter(post =>
      authorIds.some(id => 'author_id' in post && post.author_id === id)
    );
  markPostsMissing(posts, 'not_found');

  void queryClient.resetQueries({
    predicate({ queryKey, state }) {
      const json = JSON.stringify(state.data ?? null);
      return (
        queryKey[0] !== QUERY_KEYS.blocks &&
        authorIds.some(id => json.includes(id))
      );
    },
  });
  void updateStoredAlerts(queryClient, userId, alerts =>
    alerts.filter(alert => !authorIds.includes(alert.author_id))
  );
}

export async function refetchAllQueries(
  queryClient: QueryClient
): Promise<void> {
  // invalidateQueries() alone would reuse a query's first request if it is in flight.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}

export function applyBlock(queryClient: QueryClient, authorId: string): void {
  // A notification quotes a post or an answer without the id of its author.
  void queryClient.resetQueries({ queryKey: [QUERY_KEYS.notifications] });
  void refetchAllQueries(queryClient);
  removeAuthors(queryClient, [authorId]);
}
