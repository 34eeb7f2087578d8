// PostGIS expressions. All measure on the sphere, as the <-> operator does, so
// that filters and orders agree.

import type { Position } from '@hereabouts/shared';
import { sql } from 'kysely';

function toGeography({ lat, lng }: Position) {
  return sql`st_point(${lng}, ${lat})::geography`;
}

/** Ordering by this expression walks a GiST index nearest first. */
export function measureDistanceM(column: string, position: Position) {
  return sql<number>`(${sql.ref(column)} <-> ${toGeography(position)})`;
}

export function isWithinRadius(
  column: string,
  center: Position,
  radiusM: number
) {
  return sql<boolean>`st_dwithin(${sql.ref(column)}, ${toGeography(center)}, ${radiusM}, false)`;
}
