// The cards of a search in a stable order, for every list of nearby posts.

import { MINUTE_MS } from '@hereabouts/shared';
import {
  useIsFocused,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useReducer,
  useState,
} from 'react';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useSession } from '../../context/SessionContext';
import {
  useForegroundTimeMs,
  useIsForeground,
  useIsOnline,
} from '../../context/useAppStatus';
import {
  applyCardOrder,
  EMPTY_CARD_ORDER,
  findRequiredAction,
  listLoadedCards,
  reduceCardOrder,
  type CardList,
} from '../../helpers/post/cardOrder';
import { createFeedSelector } from '../../services/stores/postLists';
import { getFeedQueryOptions } from '../../services/stores/postQueries';
import { usePostSelector } from '../post/usePostSelector';
import { useSavedAtMs } from '../post/useSavedAtMs';
import { usePollingInterval, useRooms } from '../useLiveUpdates';
import { usePullToRefresh } from '../usePullToRefresh';
import { useQueuedFetch } from '../useQueuedFetch';
import { usePostSearch, type SearchOverrides } from './usePostSearch';

function useCardOrder(list: CardList) {
  const [order, dispatch] = useReducer(reduceCardOrder, EMPTY_CARD_ORDER);
  const action = findRequiredAction(order, list);
  useEffect(() => {
    if (action) dispatch(action);
  }, [action]);

  return {
    // Applies `action` ahead of its dispatch, so that no frame has the old order.
    ...applyCardOrder(action ? reduceCardOrder(order, action) : order, list),
    sortCards: () => dispatch({ type: 'sort', list }),
  };
}

/** The nearest posts are worldwide, so no room announces a new one. */
function useNearestRefetch(
  isNeeded: boolean,
  fetchedAtMs: number,
  refetch: () => void
): void {
  const isForeground = useIsForeground();
  const isEnabled = useIsFocused() && isForeground && isNeeded;
  const handleTimeout = useEffectEvent(refetch);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = setTimeout(
      () => handleTimeout(),
      fetchedAtMs + MINUTE_MS - Date.now()
    );
    return () => clearTimeout(timer);
  }, [fetchedAtMs, isEnabled]);
}

/** Unlike useIsFocused, stays true while another screen is open over the tab. */
function useIsTabSelected(): boolean {
  const routeKey = useRoute().key;
  return useNavigationState(
    ({ type, routes, index }) =>
      type !== 'tab' || routes[index]?.key === routeKey
  );
}

export function useFeed(overrides?: SearchOverrides) {
  const { isMoving, updateCenter } = useSearchArea();
  const userId = useSession().user?.id ?? null;
  const isTabSelected = useIsTabSelected();
  const { search, searchId, follows } = usePostSearch(overrides);
  const query = useInfiniteQuery({
    ...getFeedQueryOptions(search, searchId),
    refetchInterval: usePollingInterval(),
  });
  const firstPage = query.data?.pages[0];
  const queueRefetch = useQueuedFetch(
    query.fetchStatus,
    () => void query.refetch()
  );
  useRooms(firstPage?.roomIds, queueRefetch);
  const { isRefreshing, startRefresh } = usePullToRefresh(() => {
    updateCenter();
    return search.center ? query.refetch() : Promise.resolve();
  });

  // Only a response proves that the area is sparse. Offline and at startup, the
  // saved posts need no proof.
  const isOnline = useIsOnline();
  const [initialSearchId] = useState(searchId);
  const hasNearestPosts =
    firstPage?.hasNearestPosts ?? (!isOnline || searchId === initialSearchId);
  const selectFeed = useMemo(
    () => createFeedSelector(search, follows, userId, hasNearestPosts),
    [follows, hasNearestPosts, search, userId]
  );
  const coverage = firstPage?.coverage;
  const { cards, nearestPostIds } = usePostSelector(
    useCallback(
      (state, now) => selectFeed(state, now, coverage),
      [coverage, selectFeed]
    ),
    { isEnabled: isTabSelected }
  );
  useNearestRefetch(
    firstPage !== undefined &&
      !query.isPlaceholderData &&
      !search.followed &&
      !search.h3_cell &&
      !search.q &&
      (firstPage.hasNearestPosts || cards.length === 0),
    Math.max(query.dataUpdatedAt, query.errorUpdatedAt),
    queueRefetch
  );

  // Cards are sorted when the user arrives or refreshes, and by the first position
  // and the first response after that. While the user moves, the previous center's
  // response counts, so the cards keep their order.
  const foregroundTimeMs = useForegroundTimeMs();
  const hasResponse = query.isPlaceholderData
    ? isMoving
    : firstPage !== undefined && query.dataUpdatedAt >= foregroundTimeMs;
  const list = {
    sortId: hashKey([
      searchId,
      isTabSelected,
      search.center !== null,
      hasResponse,
      isRefreshing,
    ]),
    cards,
    endKey: query.data?.pages.at(-1)?.end?.sortKey ?? null,
  };
  const { postIds, pendingCards, sortCards } = useCardOrder(list);
  const savedAtMs = useSavedAtMs(
    query,
    [...listLoadedCards(list).map(card => card.id), ...nearestPostIds],
    { isEnabled: isTabSelected }
  );

  return {
    query,
    searchId,
    postIds,
    nearestPostIds,
    newPostIds:
      hasResponse && !isRefreshing ? pendingCards.map(card => card.id) : [],
    showNewPosts: sortCards,
    savedAtMs,
    isRefreshing,
    startRefresh,
  };
}

export type Feed = ReturnType<typeof useFeed>;
