// Evicts post store entries above MAX_ENTRY_COUNT, to bound memory use.

import { MAX_MAP_PINS, type Position } from '@hereabouts/shared';
import type { QueryClient } from '@tanstack/react-query';
import { getNow } from './clock';
import { selectLivePosts, sortByDistance, sortLatestFirst } from './postLists';
import { getPostQueryOptions } from './postQueries';
import { isWholePost, postStore, selectPost } from './postStore';

const MAX_ENTRY_COUNT = 2.5 * MAX_MAP_PINS;
const RETAINED_ENTRY_COUNT = 2 * MAX_MAP_PINS;

/**
 * Retains, in this order: open and own posts, the live posts nearest to `center`,
 * the latest live pins, and the latest other entries, whose revisions reject stale
 * responses.
 */
export function evictPosts(
  queryClient: QueryClient,
  center: Position | null
): void {
  if (postStore.getState().entries.size <= MAX_ENTRY_COUNT) return;

  const state = sortLatestFirst(postStore.getState());
  const latestIds = [...state.entries.keys()];
  const livePins = selectLivePosts(state, getNow());
  const livePosts = sortByDistance(livePins.filter(isWholePost), center);
  const isOpenOrOwn = (postId: string) =>
    queryClient.getQueryState(getPostQueryOptions(postId).queryKey) !==
      undefined || selectPost(state, postId)?.author.id === state.userId;
  const rankedIds = new Set([
    ...latestIds.filter(isOpenOrOwn),
    ...[...livePosts, ...livePins].map(post => post.id),
    ...latestIds,
  ]);

  const retainedIds = new Set([...rankedIds].slice(0, RETAINED_ENTRY_COUNT));
  postStore.setState({
    entries: new Map([...state.entries].filter(([id]) => retainedIds.has(id))),
  });
}
