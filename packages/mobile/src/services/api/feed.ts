// API calls for the feed and the map.

import type {
  FeedQuery,
  FeedResponse,
  MapQuery,
  MapResponse,
} from '@hereabouts/shared';
import { synchronizeClock } from '../stores/clock';
import { apiClient } from './apiClient';

/** Synchronizes the clock, so that the app filters by time as the server did. */
async function fetchList<Body>(
  url: string,
  params: MapQuery,
  signal?: AbortSignal
): Promise<Body> {
  const sentAtMs = Date.now();
  const response = await apiClient.get<Body>(url, { params, signal });
  synchronizeClock(String(response.headers.date), sentAtMs);
  return response.data;
}

export function fetchFeed(
  query: FeedQuery,
  signal: AbortSignal
): Promise<FeedResponse> {
  return fetchList('/feed', query, signal);
}

export function fetchMap(
  query: MapQuery,
  signal?: AbortSignal
): Promise<MapResponse> {
  return fetchList('/map', query, signal);
}
