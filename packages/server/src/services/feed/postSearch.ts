// The filters that the feed and the map share. They read display positions only.

import {
  SENSITIVE_AREA_RADIUS_M,
  type Category,
  type MapQuery,
  type Position,
  type TabWindow,
} from '@hereabouts/shared';
import { getResolution, isValidCell } from 'h3-js';
import { sql, type SelectQueryBuilder } from 'kysely';
import { isWithinRadius } from '../../db/geography';
import type { Tables } from '../../db/tables';
import { ApiError, createValidationError } from '../errors/ApiError';
import { getCellCenter, POST_CELL_RESOLUTION } from '../places/cells';
import { isVisibleTo } from '../visibility';
import { getZonedTabWindow } from './getZonedTabWindow';

interface SearchArea {
  center: Position;
  radiusM: number;
  /** Narrows the circle to one H3 cell inside it. */
  cell?: string;
}

export interface PostSearch {
  viewerId: string | null;
  /** The position that distances are measured from. */
  origin: Position;
  window: TabWindow;
  /** Without an area, the search covers the world. */
  area?: SearchArea;
  category?: Category;
  isFollowedOnly?: boolean;
}

export type PostSource = SelectQueryBuilder<Tables, 'posts', object>;

/** Literals, because a partial index cannot serve parameters. */
export const IS_LIVE = sql<boolean>`posts.state in ('verified', 'unverified', 'disputed')`;

export function getCellArea(cell: string): SearchArea {
  if (!isValidCell(cell) || getResolution(cell) !== POST_CELL_RESOLUTION) {
    throw createValidationError({
      h3_cell: `Expected an H3 cell of resolution ${POST_CELL_RESOLUTION}`,
    });
  }
  return {
    center: getCellCenter(cell),
    radiusM: SENSITIVE_AREA_RADIUS_M,
    cell,
  };
}

export function createPostSearch(
  viewerId: string | null,
  query: MapQuery,
  now: Date
): PostSearch & { area: SearchArea } {
  if (query.followed && !viewerId)
    throw new ApiError(
      'unauthenticated',
      'followed=true requires a bearer token'
    );

  const origin = { lat: query.lat, lng: query.lng };
  return {
    viewerId,
    origin,
    window: getZonedTabWindow(query.tab, query.time_zone, now),
    area: query.h3_cell
      ? getCellArea(query.h3_cell)
      : { center: origin, radiusM: query.radius_km * 1_000 },
    category: query.category,
    isFollowedOnly: query.followed,
  };
}

// Given the value, the planner expects few live posts to end in the future, as
// few of all posts do, and sorts them all in place of a nearest-first scan.
function toOpaqueTime(time: Date) {
  return sql<Date>`(select ${time}::timestamptz)`;
}

/** Applies every filter but `isFollowedOnly`. */
export function filterPosts(
  source: PostSource,
  { viewerId, window, area, category }: PostSearch
) {
  let query = source
    .where(IS_LIVE)
    .where('starts_at', '<', toOpaqueTime(window.startsBefore))
    .where('ends_at', '>', toOpaqueTime(window.endsAfter))
    .where(isVisibleTo(viewerId, 'posts'));

  if (area)
    query = query.where(
      isWithinRadius('display_position', area.center, area.radiusM)
    );
  if (area?.cell) query = query.where('h3_cell', '=', area.cell);
  if (category) query = query.where('category', '=', category);
  return query;
}
