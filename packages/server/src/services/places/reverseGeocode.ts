// Finds the town at a position. The gazetteer has town centers, not boundaries.

import {
  GEOCODE_RADIUS_M,
  type Place,
  type Position,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { isWithinRadius, measureDistanceM } from '../../db/geography';

export async function reverseGeocode(
  database: Database,
  position: Position
): Promise<Place | null> {
  const distanceM = measureDistanceM('position', position);

  const place = await database
    .with('enclosing', query =>
      query
        .selectFrom('borders')
        .select('code')
        .where(
          sql<boolean>`st_intersects(area, st_point(${position.lng}, ${position.lat}, 4326))`
        )
    )
    .selectFrom('places')
    .select(['name', 'region', 'country_code', 'lat', 'lng'])
    .where('is_town', '=', true)
    .where(isWithinRadius('position', position, GEOCODE_RADIUS_M))
    // First, towns in the country and the US state that contain the position.
    .orderBy(sql`country_code in (table enclosing)`, 'desc')
    .orderBy(
      sql`country_code || '-' || region_code in (table enclosing)`,
      'desc'
    )
    // Of those, the nearest whose core contains the position.
    .orderBy(sql`case when ${distanceM} < core_radius_m then ${distanceM} end`)
    // Outside every core, the nearest town is often a suburb of the right one.
    .orderBy(sql`population / (${distanceM} / 1000 + 1) ^ 2`, 'desc')
    .limit(1)
    .executeTakeFirst();
  return place ?? null;
}
