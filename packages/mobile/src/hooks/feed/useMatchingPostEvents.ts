// Calls `onMatch` for each new or edited post that may belong to a query's results.

import type { MapQuery, Post } from '@hereabouts/shared';
import { useSocketEvent } from '../useLiveUpdates';
import { mayMatchQuery } from './useAreaQuery';

export function useMatchingPostEvents(
  query: MapQuery | null,
  onMatch: () => void
): void {
  function handlePost(post: Post) {
    if (query && mayMatchQuery(post, query)) onMatch();
  }

  useSocketEvent('post:created', handlePost);
  // An edit of the times can move a post to another tab.
  useSocketEvent('post:updated', handlePost);
}
