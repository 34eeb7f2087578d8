// Context for the tab and filters that the feed and the map share.

import type { Category, FeedTab } from '@hereabouts/shared';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { createRequiredContext } from './createRequiredContext';
import { useSession } from './SessionContext';

export interface FeedFilters {
  tab: FeedTab;
  category: Category | null;
  isFollowedOnly: boolean;
  /** The H3 index of a City pulse cell. Replaces the radius in the feed only. */
  cell: string | null;
}

interface FeedFilterValue {
  filters: FeedFilters;
  updateFilters: (changes: Partial<FeedFilters>) => void;
}

const DEFAULT_FILTERS: FeedFilters = {
  tab: 'now',
  category: null,
  isFollowedOnly: false,
  cell: null,
};

const [FeedFilterContext, useFeedFilters] =
  createRequiredContext<FeedFilterValue>('FeedFilterContext');
export { useFeedFilters };

export function FeedFilterProvider({ children }: { children: ReactNode }) {
  const isSignedIn = useSession().user !== null;
  const [filters, setFilters] = useState(DEFAULT_FILTERS);

  const updateFilters = useCallback(
    (changes: Partial<FeedFilters>) =>
      setFilters(current => ({ ...current, ...changes })),
    []
  );

  // Resets `isFollowedOnly` on sign-out, because follows belong to an account.
  useEffect(() => {
    if (!isSignedIn) return undefined;
    return () => updateFilters({ isFollowedOnly: false });
  }, [isSignedIn, updateFilters]);

  const value = useMemo(
    () => ({
      filters: {
        ...filters,
        isFollowedOnly: isSignedIn && filters.isFollowedOnly,
      },
      updateFilters,
    }),
    [filters, isSignedIn, updateFilters]
  );

  return <FeedFilterContext value={value}>{children}</FeedFilterContext>;
}
