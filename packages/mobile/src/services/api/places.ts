// API calls for place search and reverse geocoding.

import type {
  GeocodeResponse,
  Place,
  PlacesResponse,
  Position,
} from '@hereabouts/shared';
import { apiClient } from './apiClient';

export async function searchPlaces(
  query: string,
  origin: Position | undefined
): Promise<Place[]> {
  const response = await apiClient.get<PlacesResponse>('/places', {
    params: { q: query, ...origin },
  });
  return response.data.places;
}

export async function reverseGeocode(
  position: Position
): Promise<Place | null> {
  const response = await apiClient.get<GeocodeResponse>('/geocode', {
    params: position,
  });
  return response.data.place;
}
