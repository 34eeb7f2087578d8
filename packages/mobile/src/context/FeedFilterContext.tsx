// The tab and filters that the feed and the map share.

import type { Category, FeedTab } from '@hereabouts/shared';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { createRequiredContext } from './createRequiredContext';
import { useSession } from './SessionContext';

interface FeedFilters {
  tab: FeedTab;
  category: Category | null;
  isFollowedOnly: boolean;
  /** A City pulse cell. It replaces the radius in the feed only. */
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
  const { user } = useSession();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  if (filters.isFollowedOnly && !user)
    setFilters({ ...filters, isFollowedOnly: false });

  const updateFilters = useCallback(
    (changes: Partial<FeedFilters>) =>
      setFilters(current => ({ ...current, ...changes })),
    []
  );
  const value = useMemo(
    () => ({ filters, updateFilters }),
    [filters, updateFilters]
  );

  return <FeedFilterContext value={value}>{children}</FeedFilterContext>;
}
