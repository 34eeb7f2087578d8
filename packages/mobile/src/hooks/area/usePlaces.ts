// Queries for place search and for the search area's town name.

import { normalizeText, type Position } from '@hereabouts/shared';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useSession } from '../../context/SessionContext';
import { useIsOnline } from '../../context/useAppStatus';
import { reverseGeocode, searchPlaces } from '../../services/api/places';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import {
  getSavedPlace,
  isNearPlace,
  loadSavedPlace,
} from '../../services/storage/savedPlace';
import { useDebouncedValue } from '../useDebouncedValue';

const SEARCH_DEBOUNCE_MS = 200;

/** Returns the normalized and debounced `text` of a search field. */
export function useSearchText(text: string): string {
  return useDebouncedValue(normalizeText(text), SEARCH_DEBOUNCE_MS);
}

export function usePlaceSearch(searchText: string) {
  const origin = useSearchArea().center ?? undefined;
  const isOnline = useIsOnline();

  return useQuery({
    queryKey: [QUERY_KEYS.places, searchText, origin],
    queryFn: () => searchPlaces(searchText, origin),
    // Offline, no response would replace the places of the previous text.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}

/** The town at `position`: undefined while loading, and null far from any town. */
export function usePlaceAt(position: Position | null) {
  return useQuery({
    queryKey: [QUERY_KEYS.geocode, position],
    queryFn: position ? () => reverseGeocode(position) : skipToken,
    placeholderData: place =>
      place && isNearPlace(position, place) ? place : undefined,
    staleTime: 'static',
  }).data;
}

/** Returns null while loading, and if no town is near the search center. */
export function useAreaName(): string | null {
  const { center, placeName } = useSearchArea();
  const userId = useSession().user?.id ?? null;
  const place = usePlaceAt(placeName ? null : center);
  const { data: savedPlace } = useQuery({
    queryKey: [QUERY_KEYS.savedPlace, userId, center],
    queryFn: () => loadSavedPlace(userId, center),
    networkMode: 'always',
    enabled: place === undefined,
  });
  useEffect(() => {
    if (place) void getSavedPlace(userId).save(place);
  }, [place, userId]);

  return placeName ?? (place ?? savedPlace)?.name ?? null;
}
