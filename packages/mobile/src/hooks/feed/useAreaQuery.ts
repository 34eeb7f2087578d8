// The request parameters that the feed and the map share.

import {
  calculateDistanceM,
  getDisplayPosition,
  type MapQuery,
  type Post,
} from '@hereabouts/shared';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFeedFilters } from '../../context/FeedFilterContext';
import { useSearchArea } from '../../context/SearchAreaContext';

/** Null while there is no search area. */
export function useAreaQuery(): MapQuery | null {
  const { getTimeZone } = useDeviceServices();
  const { center, radiusKm } = useSearchArea();
  const { filters } = useFeedFilters();
  if (!center) return null;

  return {
    ...center,
    radius_km: radiusKm,
    tab: filters.tab,
    time_zone: getTimeZone(),
    category: filters.category ?? undefined,
    followed: filters.isFollowedOnly || undefined,
  };
}

/** Spares a refetch for a new post that cannot match. The server decides the rest. */
export function mayMatchQuery(post: Post, query: MapQuery): boolean {
  const isInArea =
    query.h3_cell !== undefined ||
    calculateDistanceM(query, getDisplayPosition(post)) <=
      query.radius_km * 1_000;
  return isInArea && (!query.category || query.category === post.category);
}
