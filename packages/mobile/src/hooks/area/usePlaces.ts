// Place search, and the name of the search area.

import { normalizeText } from '@hereabouts/shared';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useSearchArea } from '../../context/SearchAreaContext';
import { reverseGeocode, searchPlaces } from '../../services/api/places';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import { useDebouncedValue } from '../useDebouncedValue';

const SEARCH_DEBOUNCE_MS = 200;

export function usePlaceSearch(text: string) {
  const origin = useSearchArea().center ?? undefined;
  const query = useDebouncedValue(normalizeText(text), SEARCH_DEBOUNCE_MS);

  return useQuery({
    queryKey: [QUERY_KEYS.places, query, origin],
    queryFn: query ? () => searchPlaces(query, origin) : skipToken,
    placeholderData: query ? keepPreviousData : undefined,
  });
}

/** Null while unknown, and far from any town. */
export function useAreaName(): string | null {
  const { center, placeName } = useSearchArea();
  const { data: place } = useQuery({
    queryKey: [QUERY_KEYS.geocode, center],
    queryFn: center && !placeName ? () => reverseGeocode(center) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: 'static',
  });
  return placeName ?? place?.name ?? null;
}
