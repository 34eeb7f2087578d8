// The filters that the feed and the map share. They read display positions only.

import {
  listSearchTerms,
  SENSITIVE_AREA_RADIUS_M,
  type Category,
  type MapQuery,
  type Position,
  type TabWindow,
} from '@hereabouts/shared';
import { getResolution, isValidCell } from 'h3-js';
import { sql, type SelectQueryBuilder } from 'kysely';
import { isWithinRadius, type Circle } from '../../db/geography';
import type { Tables } from '../../db/tables';
import { ApiError, createValidationError } from '../errors/ApiError';
import { getCellCenter, POST_CELL_RESOLUTION } from '../places/cells';
import { isVisibleTo } from '../visibility';
import { getZonedTabWindow } from './getZonedTabWindow';

interface SearchArea extends Circle {
  /** Restricts the search to one H3 cell inside the circle. */
  cell?: string;
}

export interface PostSearch {
  viewerId: string | null;
  /** The position that distances are measured from. */
  origin: Position;
  window: TabWindow;
  /** Without `area`, the search is worldwide. */
  area?: SearchArea;
  category?: Category;
  /** Substrings of search_text. An empty list matches no post. */
  terms?: string[];
  isFollowedOnly?: boolean;
}

export type PostSource = SelectQueryBuilder<Tables, 'posts', object>;

// Each further count of terms would be another prepared statement.
const MAX_INDEXED_TERM_COUNT = 4;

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
    terms: query.q ? listSearchTerms(query.q) : undefined,
    isFollowedOnly: query.followed,
  };
}

// A subquery hides `time` from the planner. With the value, it underestimates
// the matching live posts and sorts them all instead of using a nearest-first
// scan.
function toOpaqueTime(time: Date) {
  return sql<Date>`(select ${time}::timestamptz)`;
}

/** `terms` contain no % or _, so they need no escaping. */
function containsTerms(terms: string[]) {
  if (terms.length === 0) return sql.lit(false);

  const patterns = terms.map(term => `%${term}%`);
  // The index cannot serve `like all`. The subquery gives all terms the same plan.
  const indexConditions = patterns
    .slice(0, MAX_INDEXED_TERM_COUNT)
    .map(pattern => sql`search_text like (select ${pattern})`);
  return sql<boolean>`${sql.join(indexConditions, sql` and `)} and search_text like all(${patterns})`;
}

/** Applies every filter but `isFollowedOnly`. */
export function filterPosts(
  source: PostSource,
  { viewerId, window, area, category, terms }: PostSearch
) {
  let query = source
    .where(IS_LIVE)
    .where('starts_at', '<', toOpaqueTime(window.startsBefore))
    .where('ends_at', '>', toOpaqueTime(window.endsAfter))
    .where(isVisibleTo(viewerId, 'posts'));

  if (window.startsAtOrAfter)
    query = query.where(
      'starts_at',
      '>=',
      toOpaqueTime(window.startsAtOrAfter)
    );
  if (area)
    query = query.where(
      isWithinRadius('display_position', area.center, area.radiusM)
    );
  if (area?.cell) query = query.where('h3_cell', '=', area.cell);
  if (category) query = query.where('category', '=', category);
  if (terms) query = query.where(containsTerms(terms));
  return query;
}
