// The pages of GET /feed, kept current by socket events or by polling.

import type { FeedResponse, MapQuery } from '@hereabouts/shared';
import { skipToken, useInfiniteQuery } from '@tanstack/react-query';
import { fetchFeed } from '../../services/api/feed';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import { usePollingInterval, useRooms } from '../useLiveUpdates';
import { useQueuedFetch } from '../useQueuedFetch';
import { useMatchingPostEvents } from './useMatchingPostEvents';
import { useSearchId } from './useSearchId';

export function useFeedPages(query: MapQuery | null) {
  const searchId = useSearchId(query);

  const feed = useInfiniteQuery({
    queryKey: [QUERY_KEYS.feed, searchId, query],
    queryFn: query
      ? ({ pageParam }) => fetchFeed({ ...query, cursor: pageParam })
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: FeedResponse) => page.next_cursor,
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === searchId ? previousData : undefined,
    refetchInterval: usePollingInterval(),
  });

  const firstPage = feed.data?.pages[0];
  const queueRefetch = useQueuedFetch(
    feed.fetchStatus,
    () => void feed.refetch()
  );
  useRooms(firstPage?.room_ids, queueRefetch);
  useMatchingPostEvents(query, queueRefetch);

  return { feed, searchId };
}
