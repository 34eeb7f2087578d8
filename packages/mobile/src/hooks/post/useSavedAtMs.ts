// Decides whether a query's posts are marked as saved, and with which time.

import { useCallback, useEffect, useState } from 'react';
import { selectSavedAtMs } from '../../services/stores/postLists';
import { usePostSelector } from './usePostSelector';

interface QueryState {
  isFetching: boolean;
  isError: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
}

/** A faster fetch shows no mark, so that the mark does not flash. */
const OVERDUE_DELAY_MS = 2_000;

/**
 * Returns the oldest `reportedAtMs` of the stale posts in `postIds`, or null. `query`
 * fetches only if it may have missed events, so an overdue fetch makes all of them stale.
 */
export function useSavedAtMs(
  query: QueryState,
  postIds: string[],
  { isEnabled = true } = {}
): number | null {
  const isAwaitingResponse =
    (query.isFetching && !query.isFetchingNextPage) ||
    (query.isError && !query.isFetchNextPageError);
  const [isOverdue, setIsOverdue] = useState(false);

  useEffect(() => {
    if (!isAwaitingResponse) return undefined;
    const timer = setTimeout(() => setIsOverdue(true), OVERDUE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsOverdue(false);
    };
  }, [isAwaitingResponse]);

  return usePostSelector(
    useCallback(
      state =>
        selectSavedAtMs(
          state,
          postIds,
          isOverdue ? Infinity : state.staleBeforeMs
        ),
      [isOverdue, postIds]
    ),
    { isEnabled }
  );
}
