// City pulse: posts of the last 24 hours, counted by resolution-8 H3 cell.

import type { Place } from './places';
import type { Position } from './position';

export const CITY_RADIUS_M = 20_000;

export interface CityCell {
  h3_cell: string;
  post_count: number;
  /** `created_at` of the newest counted post. Null if `post_count` is 0. */
  last_posted_at: string | null;
  boundary: Position[];
}

export interface CityResponse {
  place: Place | null;
  cells: CityCell[];
  room_ids: string[];
}
