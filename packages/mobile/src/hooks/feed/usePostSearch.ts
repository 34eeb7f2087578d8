// The search that the feed and the map share: the area, the tab and the filters.

import type { Follow } from '@hereabouts/shared';
import { hashKey, useQuery } from '@tanstack/react-query';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFeedFilters } from '../../context/FeedFilterContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import type { PostSearch } from '../../services/stores/postLists';
import { followsQueryOptions } from '../../services/stores/postQueries';
import { usePostSelector } from '../post/usePostSelector';

export interface ActiveSearch {
  search: PostSearch;
  /** Identifies the search as the user sees it, so it stays the same while they walk. */
  searchId: string;
  follows: Follow[];
}

/** `cell` is a City pulse cell, which replaces the radius. */
export function usePostSearch(cell: string | null = null): ActiveSearch {
  const { getTimeZone } = useDeviceServices();
  const { center, radiusKm, areaId } = useSearchArea();
  const { tab, category, isFollowedOnly } = useFeedFilters().filters;
  // A request with `followed` loads them.
  const follows = useQuery({ ...followsQueryOptions, enabled: false }).data;
  // Today and Tomorrow become another search at midnight.
  const day = usePostSelector((_state, now) => tab !== 'now' && now.getDate());

  return {
    search: {
      center,
      radius_km: radiusKm,
      tab,
      time_zone: getTimeZone(),
      category: category ?? undefined,
      followed: isFollowedOnly || undefined,
      h3_cell: cell ?? undefined,
    },
    searchId: hashKey([areaId, tab, day, category, isFollowedOnly, cell]),
    follows: follows ?? [],
  };
}
