// The updates of a post, kept current by socket events or by polling.

import type { Post } from '@hereabouts/shared';
import { useQueryClient } from '@tanstack/react-query';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import { fetchUpdates } from '../../services/api/updates';
import {
  usePollingInterval,
  useRooms,
  useSocketEvent,
} from '../useLiveUpdates';
import { usePagedQuery } from '../usePagedQuery';

export function useRefetchUpdates(): (postId: string) => Promise<void> {
  const queryClient = useQueryClient();

  return async postId => {
    const queryKey = [QUERY_KEYS.updates, postId];
    // Invalidation alone would reuse a pending first fetch, which may be outdated.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  };
}

export function useUpdates(post: Post) {
  const refetchUpdates = useRefetchUpdates();
  const query = usePagedQuery({
    queryKey: [QUERY_KEYS.updates, post.id],
    fetchPage: page => fetchUpdates(post.id, page),
    refetchInterval: usePollingInterval(),
  });

  // An event holds the redacted update, so only a refetch gives the viewer's form.
  function handleEvent({ post_id }: { post_id: string }) {
    if (post_id === post.id) void refetchUpdates(post.id);
  }

  useRooms([post.room_id], () => void refetchUpdates(post.id));
  useSocketEvent('update:created', handleEvent);
  useSocketEvent('update:removed', handleEvent);

  return { query, updates: query.data?.pages.flatMap(page => page.updates) };
}
