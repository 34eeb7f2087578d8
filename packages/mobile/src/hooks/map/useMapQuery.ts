// GET /map for the search area, kept current by socket events or by polling.

import {
  isTrustState,
  type MapQuery,
  type MapResponse,
  type Post,
  type PostState,
} from '@hereabouts/shared';
import { useIsFocused } from '@react-navigation/native';
import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useSession } from '../../context/SessionContext';
import { fetchMap } from '../../services/feed';
import { QUERY_KEYS } from '../../services/queryKeys';
import { mayMatchQuery, useAreaQuery } from '../feed/useAreaQuery';
import {
  usePollingInterval,
  useRooms,
  useSocketEvent,
} from '../useLiveUpdates';
import { useQueuedFetch } from '../useQueuedFetch';

/** Pins have no revision, so events that overtake a response are applied to it. */
function useFetchCurrentMap() {
  const newerStatesRef = useRef(new Map<string, PostState>());
  useSocketEvent('post:state', ({ post_id, state }) =>
    newerStatesRef.current.set(post_id, state)
  );
  useSocketEvent('post:removed', ({ post_id }) =>
    newerStatesRef.current.set(post_id, 'hidden')
  );

  return async (query: MapQuery): Promise<MapResponse> => {
    newerStatesRef.current.clear();
    const response = await fetchMap(query);
    const pins = response.pins.flatMap(pin => {
      const state = newerStatesRef.current.get(pin.id) ?? pin.state;
      return isTrustState(state) ? { ...pin, state } : [];
    });
    return { ...response, pins };
  };
}

export function useMapQuery() {
  const userId = useSession().user?.id;
  const { isManual } = useSearchArea();
  const isFocused = useIsFocused();
  const query = useAreaQuery();
  const fetchCurrentMap = useFetchCurrentMap();
  // Pins stay on screen while the centre follows the walking user.
  const searchId = hashKey([
    userId,
    isManual ? query : { ...query, lat: null, lng: null },
  ]);

  const mapQuery = useQuery({
    queryKey: [QUERY_KEYS.map, searchId, query],
    queryFn: query ? () => fetchCurrentMap(query) : skipToken,
    enabled: isFocused,
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === searchId ? previousData : undefined,
    refetchInterval: usePollingInterval(),
  });

  const queueRefetch = useQueuedFetch(
    mapQuery.fetchStatus,
    () => void mapQuery.refetch()
  );
  function refetchIfMatching(post: Post) {
    if (isFocused && query && mayMatchQuery(post, query)) queueRefetch();
  }
  useRooms(mapQuery.data?.room_ids, () => void mapQuery.refetch());
  useSocketEvent('post:created', refetchIfMatching);
  // An edit of the times can move a post to another tab.
  useSocketEvent('post:updated', refetchIfMatching);

  return mapQuery;
}

export type MapQueryResult = ReturnType<typeof useMapQuery>;
