// PostGIS expressions. All use spherical distance, as the <-> operator does, so
// that filters and sort orders are consistent.

import type { Position } from '@hereabouts/shared';
import { sql, type Expression } from 'kysely';

export interface Circle {
  center: Position;
  radiusM: number;
}

const EARTH_RADIUS_M = 6_371_008.8;

// A subquery, so that a prepared statement builds the point once, not per row.
function toGeography({ lat, lng }: Position) {
  return sql`(select st_point(${lng}, ${lat})::geography)`;
}

/** Ordering by this expression uses a nearest-first GiST index scan. */
export function measureDistanceM(column: string, position: Position) {
  return sql<number>`(${sql.ref(column)} <-> ${toGeography(position)})`;
}

function toUnitVector(lat: unknown, lng: unknown) {
  return sql`st_makepoint(cosd(${lat}) * cosd(${lng}), cosd(${lat}) * sind(${lng}), sind(${lat}))`;
}

/**
 * The chord from a post to `position`, in Earth radii. It gives the same order
 * as measureDistanceM, whose index scan reads every row once the nearest is
 * thousands of kilometers away.
 */
export function measureChordToPost({ lat, lng }: Position) {
  const postVector = toUnitVector(sql`display_lat`, sql`display_lng`);
  return sql<number>`(${postVector} <<->> (select ${toUnitVector(lat, lng)}))`;
}

/**
 * A circle in the orthographic projection about `origin`, in meters. Within 30 km
 * of `origin`, its && operator agrees with st_dwithin to 0.1 m and is far faster.
 */
export function projectCircle(
  origin: Position,
  columnPrefix: 'display' | 'place',
  radiusM: Expression<unknown>
) {
  const lat = sql`radians(${sql.ref(`${columnPrefix}_lat`)})`;
  const lng = sql`radians(${sql.ref(`${columnPrefix}_lng`)} - ${origin.lng})`;
  const x = sql`cos(${lat}) * sin(${lng})`;
  const y = sql`cosd(${origin.lat}) * sin(${lat}) - sind(${origin.lat}) * cos(${lat}) * cos(${lng})`;
  return sql`circle(point(${x}, ${y}) * point(${sql.lit(EARTH_RADIUS_M)}, 0), ${radiusM})`;
}

export function isWithinRadius(
  column: string,
  center: Position,
  radiusM: number
) {
  return sql<boolean>`st_dwithin(${sql.ref(column)}, ${toGeography(center)}, ${radiusM}, false)`;
}
