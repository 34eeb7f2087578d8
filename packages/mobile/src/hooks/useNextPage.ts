// The onEndReached handler of a list that shows an infinite query.

import type { FetchStatus } from '@tanstack/react-query';
import { useQueuedFetch } from './useQueuedFetch';

export interface Paging {
  fetchStatus: FetchStatus;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

export function useNextPage(paging: Paging | undefined) {
  // A list reports its end again after a render, so a failed page waits for the
  // button of PagingFooter.
  const queueNextPage = useQueuedFetch(paging?.fetchStatus ?? 'idle', () => {
    if (paging?.hasNextPage && !paging.isFetchNextPageError)
      void paging.fetchNextPage();
  });

  return paging?.isFetchingNextPage ? undefined : queueNextPage;
}
