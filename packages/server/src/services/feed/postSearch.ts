// The filters that the feed and the map share. They read display positions only.

import {
  SENSITIVE_AREA_RADIUS_M,
  type Category,
  type MapQuery,
  type Position,
  type TrustState,
} from '@hereabouts/shared';
import { getResolution, isValidCell } from 'h3-js';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { isWithinRadius } from '../../db/geography';
import { ApiError, createValidationError } from '../ApiError';
import { getCellCenter, POST_CELL_RESOLUTION } from '../cells';
import { isFollowedBy } from '../follows/followMatch';
import { listCoveringRoomIds } from '../rooms';
import { isVisibleTo } from '../visibility';
import { getTabWindow, type TabWindow } from './tabWindow';

export interface PostSearch {
  viewerId: string | null;
  center: Position;
  window: TabWindow;
  /** Without `radiusM` and `cell`, the search covers the world. */
  radiusM?: number;
  cell?: string;
  category?: Category;
  isFollowedOnly?: boolean;
}

export function createPostSearch(
  viewerId: string | null,
  query: MapQuery,
  now: Date
): PostSearch {
  const cell = query.h3_cell;
  if (
    cell &&
    !(isValidCell(cell) && getResolution(cell) === POST_CELL_RESOLUTION)
  ) {
    throw createValidationError({
      h3_cell: `Expected an H3 cell of resolution ${POST_CELL_RESOLUTION}`,
    });
  }
  if (query.followed && !viewerId)
    throw new ApiError(
      'unauthenticated',
      'followed=true requires a bearer token'
    );

  return {
    viewerId,
    center: { lat: query.lat, lng: query.lng },
    window: getTabWindow(query.tab, query.time_zone, now),
    radiusM: cell ? undefined : query.radius_km * 1_000,
    cell,
    category: query.category,
    isFollowedOnly: query.followed,
  };
}

export function listAreaRoomIds(query: MapQuery): string[] {
  return query.h3_cell
    ? listCoveringRoomIds(
        'area',
        getCellCenter(query.h3_cell),
        SENSITIVE_AREA_RADIUS_M
      )
    : listCoveringRoomIds('area', query, query.radius_km * 1_000);
}

export function filterPosts(
  database: Database,
  search: PostSearch,
  state: TrustState
) {
  let query = database
    .selectFrom('posts')
    // A literal, because a partial index cannot serve a parameter.
    .where('state', '=', sql.lit(state))
    .where('starts_at', '<', search.window.startsBefore)
    .where('ends_at', '>', search.window.endsAfter)
    .where(isVisibleTo(search.viewerId, 'posts'));

  if (search.radiusM)
    query = query.where(
      isWithinRadius('display_position', search.center, search.radiusM)
    );
  if (search.cell) query = query.where('h3_cell', '=', search.cell);
  if (search.category) query = query.where('category', '=', search.category);
  if (search.isFollowedOnly) query = query.where(isFollowedBy(search.viewerId));
  return query;
}
