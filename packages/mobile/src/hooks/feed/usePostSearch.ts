// The search that the feed and the map share: the area, the tab and the filters.

import type { Follow, SearchTab } from '@hereabouts/shared';
import { hashKey, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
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
  /** Keeps its reference between renders, as `follows` does. */
  search: PostSearch;
  /** Identifies the search as the user sees it, so it stays the same while they walk. */
  searchId: string;
  follows: Follow[];
}

export interface SearchOverrides extends Partial<Omit<FeedFilters, 'tab'>> {
  tab?: SearchTab;
  searchText?: string;
}

const NO_FOLLOWS: Follow[] = [];

/** `overrides` replace the shared filters. `cell` applies only as an override. */
export function usePostSearch(overrides: SearchOverrides = {}): ActiveSearch {
  const timeZone = useDeviceServices().getTimeZone();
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

  const search = useMemo(
    () => ({
      center,
      radius_km: radiusKm,
      tab,
      time_zone: timeZone,
      category: category ?? undefined,
      q: searchText,
      followed: isFollowedOnly || undefined,
      h3_cell: cell ?? undefined,
    }),
    [
      category,
      cell,
      center,
      isFollowedOnly,
      radiusKm,
      searchText,
      tab,
      timeZone,
    ]
  );

  return {
    search,
    searchId: hashKey([
      areaId,
      tab,
      day,
      category,
      isFollowedOnly,
      cell,
      searchText,
    ]),
    follows: follows ?? NO_FOLLOWS,
  };
}
