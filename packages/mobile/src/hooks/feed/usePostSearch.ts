// The search that the feed and the map share: the area, the tab and the filters.

import type { Follow, SearchTab } from '@hereabouts/shared';
import { hashKey, useQuery } from '@tanstack/react-query';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import {
  useFeedFilters,
  type FeedFilters,
} from '../../context/FeedFilterContext';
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

export interface SearchOverrides extends Partial<Omit<FeedFilters, 'tab'>> {
  tab?: SearchTab;
  searchText?: string;
}

/** `overrides` replace the shared filters. `cell` applies only as an override. */
export function usePostSearch(overrides: SearchOverrides = {}): ActiveSearch {
  const { getTimeZone } = useDeviceServices();
  const { center, radiusKm, areaId } = useSearchArea();
  const { tab, category, isFollowedOnly } = {
    ...useFeedFilters().filters,
    ...overrides,
  };
  const { cell = null, searchText } = overrides;
  // A request with `followed` loads them.
  const follows = useQuery({ ...followsQueryOptions, enabled: false }).data;
  // A tab of calendar days becomes another search at midnight.
  const day = usePostSelector((_state, now) => tab !== 'now' && now.getDate());

  return {
    search: {
      center,
      radius_km: radiusKm,
      tab,
      time_zone: getTimeZone(),
      category: category ?? undefined,
      q: searchText,
      followed: isFollowedOnly || undefined,
      h3_cell: cell ?? undefined,
    },
    searchId: hashKey([
      areaId,
      tab,
      day,
      category,
      isFollowedOnly,
      cell,
      searchText,
    ]),
    follows: follows ?? [],
  };
}
