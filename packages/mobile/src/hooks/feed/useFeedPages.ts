// The pages of GET /feed, kept current by socket events or by polling.

import type { FeedResponse, MapQuery, Post } from '@hereabouts/shared';
import { hashKey, skipToken, useInfiniteQuery } from '@tanstack/react-query';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useSession } from '../../context/SessionContext';
import { fetchFeed } from '../../services/feed';
import { QUERY_KEYS } from '../../services/queryKeys';
import {
  usePollingInterval,
  useRooms,
  useSocketEvent,
} from '../useLiveUpdates';
import { useQueuedFetch } from '../useQueuedFetch';
import { mayMatchQuery } from './useAreaQuery';

export function useFeedPages(query: MapQuery | null) {
  const userId = useSession().user?.id;
  const { isManual } = useSearchArea();
  // Identifies the list as the user sees it: walking on does not make a new one.
  const listId = hashKey([
    userId,
    isManual ? query : { ...query, lat: null, lng: null },
  ]);

  const feed = useInfiniteQuery({
    queryKey: [QUERY_KEYS.feed, listId, query],
    queryFn: query
      ? ({ pageParam }) => fetchFeed({ ...query, cursor: pageParam })
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: FeedResponse) => page.next_cursor,
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === listId ? previousData : undefined,
    refetchInterval: usePollingInterval(),
  });

  const firstPage = feed.data?.pages[0];
  const queueRefetch = useQueuedFetch(
    feed.fetchStatus,
    () => void feed.refetch()
  );
  function refetchIfMatching(post: Post) {
    if (query && mayMatchQuery(post, query)) queueRefetch();
  }
  useRooms(firstPage?.room_ids, queueRefetch);
  useSocketEvent('post:created', refetchIfMatching);
  // An edit of the times can move a post to another tab.
  useSocketEvent('post:updated', refetchIfMatching);

  return { feed, listId };
}
