// GET /map for the search area, kept current by socket events or by polling.

import {
  isTrustState,
  type MapQuery,
  type MapResponse,
  type PostState,
} from '@hereabouts/shared';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { fetchMap } from '../../services/api/feed';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import { useAreaQuery } from '../feed/useAreaQuery';
import { useMatchingPostEvents } from '../feed/useMatchingPostEvents';
import { useSearchId } from '../feed/useSearchId';
import { usePostStateEvent } from '../post/usePostStateEvent';
import {
  usePollingInterval,
  useRooms,
  useSocketEvent,
} from '../useLiveUpdates';
import { useQueuedFetch } from '../useQueuedFetch';

/** Pins have no revision, so events that overtake a response are applied to it. */
function useFetchCurrentMap() {
  const newerStatesRef = useRef(new Map<string, PostState>());
  usePostStateEvent(({ post_id, state }) =>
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
  const isFocused = useIsFocused();
  const query = useAreaQuery();
  const fetchCurrentMap = useFetchCurrentMap();
  const searchId = useSearchId(query);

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
  useRooms(mapQuery.data?.room_ids, queueRefetch);
  useMatchingPostEvents(isFocused ? query : null, queueRefetch);

  return mapQuery;
}

export type MapQueryResult = ReturnType<typeof useMapQuery>;
