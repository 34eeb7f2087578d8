// API calls for the feed and the map.

import type {
  FeedQuery,
  FeedResponse,
  MapQuery,
  MapResponse,
} from '@hereabouts/shared';
import { apiClient } from './apiClient';

export async function fetchFeed(
  query: FeedQuery,
  signal: AbortSignal
): Promise<FeedResponse> {
  const response = await apiClient.get<FeedResponse>('/feed', {
    params: query,
    signal,
  });
  return response.data;
}

export async function fetchMap(
  query: MapQuery,
  signal?: AbortSignal
): Promise<MapResponse> {
  const response = await apiClient.get<MapResponse>('/map', {
    params: query,
    signal,
  });
  return response.data;
}
