// What the feed screen shows: live posts in a stable order, or the saved ones.

import { isTrustState, resolvePostState, type Post } from '@hereabouts/shared';
import { useIsFocused } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { useFeedFilters } from '../../context/FeedFilterContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useSession } from '../../context/SessionContext';
import { useForegroundTimeMs } from '../../context/useAppStatus';
import { useClock } from '../useClock';
import { usePullToRefresh } from '../usePullToRefresh';
import { useAreaQuery } from './useAreaQuery';
import { useFeedPages } from './useFeedPages';
import { useOfflineFeed } from './useOfflineFeed';
import { useStableOrder } from './useStableOrder';

function filterLivePosts(posts: Post[], now: Date): Post[] {
  return posts.filter(post =>
    isTrustState(resolvePostState(post.state, new Date(post.ends_at), now))
  );
}

export function useFeed() {
  const { now } = useClock();
  const { user } = useSession();
  const { updateCenter } = useSearchArea();
  const { cell } = useFeedFilters().filters;
  const areaQuery = useAreaQuery();
  const query = areaQuery && { ...areaQuery, h3_cell: cell ?? undefined };
  const { feed, searchId } = useFeedPages(query);
  const pages = feed.data?.pages ?? [];

  const { isRefreshing, startRefresh } = usePullToRefresh(() => {
    updateCenter();
    return query ? feed.refetch() : Promise.resolve();
  });

  // The order is renewed by the first response after the user arrives, and
  // by their own refresh; never in the middle of reading.
  const isFocused = useIsFocused();
  const foregroundTimeMs = useForegroundTimeMs();
  const isCurrent =
    feed.dataUpdatedAt >= foregroundTimeMs && feed.isFetchedAfterMount;
  const order = useStableOrder(
    pages.map(page => page.posts),
    hashKey([query, isCurrent, isRefreshing, isFocused]),
    feed.hasNextPage
  );
  if (order.waitingPosts.some(post => post.author.id === user?.id))
    order.showWaitingPosts();

  // Saved posts open the app. Later they stand in only when fetching fails,
  // because they may be from another area.
  const savedPosts = useOfflineFeed(pages[0]);
  const [hasLoadedOnce, setHasLoadedOnce] = useState(false);
  if (feed.data && !hasLoadedOnce) setHasLoadedOnce(true);
  const isShowingSavedPosts =
    !feed.data &&
    (!hasLoadedOnce || feed.isPaused || feed.errorUpdateCount > 0);

  return {
    query: feed,
    searchId,
    posts: filterLivePosts(
      isShowingSavedPosts ? savedPosts : order.shownPosts,
      now
    ),
    nearestPosts: filterLivePosts(pages[0]?.nearest_posts ?? [], now),
    newPosts: order.waitingPosts,
    showNewPosts: order.showWaitingPosts,
    isRefreshing,
    startRefresh,
  };
}

export type Feed = ReturnType<typeof useFeed>;
