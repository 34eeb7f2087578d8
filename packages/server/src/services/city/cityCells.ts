// Counts the visible posts of the last 24 hours by H3 cell.

import {
  calculateDistanceM,
  CITY_RADIUS_M,
  DAY_MS,
  SENSITIVE_AREA_RADIUS_M,
  type CityCell,
  type CityResponse,
  type Position,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import { formatTimestamp } from '../../db/formatTimestamp';
import type { Dependencies } from '../dependencies';
import type { PostRow } from '../posts/postChanges';
import { getCityRoomId, listCityRoomIds } from '../events/rooms';
import { isVisibleTo } from '../visibility';
import { getCellShape } from './cellShapes';

const METERS_PER_LATITUDE_DEGREE = 111_000;
// SENSITIVE_AREA_RADIUS_M includes all posts of a cell at the edge of CITY_RADIUS_M.
const MAX_LATITUDE_OFFSET =
  (CITY_RADIUS_M + SENSITIVE_AREA_RADIUS_M) / METERS_PER_LATITUDE_DEGREE;

export function getCityWindowStart(now: Date): Date {
  return new Date(now.getTime() - DAY_MS);
}

function selectCellCounts({ clock, database }: Dependencies) {
  return database
    .selectFrom('posts')
    .select([
      'h3_cell',
      sql<number>`count(*)::int`.as('post_count'),
      formatTimestamp(sql`max(created_at)`).as('last_posted_at'),
    ])
    .where('created_at', '>', getCityWindowStart(clock.getNow()))
    .where(isVisibleTo(null, 'posts'))
    .groupBy('h3_cell');
}

function toCityCell(
  cell: string,
  row?: { post_count: number; last_posted_at: string }
): CityCell {
  return {
    h3_cell: cell,
    post_count: row?.post_count ?? 0,
    last_posted_at: row?.last_posted_at ?? null,
    boundary: getCellShape(cell).boundary,
  };
}

export async function getCity(
  dependencies: Dependencies,
  center: Position
): Promise<CityResponse> {
  // A range condition on display_lat is much faster than a distance per post.
  const [place, rows] = await Promise.all([
    dependencies.gazetteer.reverseGeocode(center),
    selectCellCounts(dependencies)
      .where('display_lat', '>', center.lat - MAX_LATITUDE_OFFSET)
      .where('display_lat', '<', center.lat + MAX_LATITUDE_OFFSET)
      .execute(),
  ]);

  return {
    place,
    cells: rows
      .filter(
        row =>
          calculateDistanceM(center, getCellShape(row.h3_cell).center) <=
          CITY_RADIUS_M
      )
      .map(row => toCityCell(row.h3_cell, row)),
    room_ids: listCityRoomIds(center),
  };
}

/**
 * Publishes the count of `h3_cell` after a post in it is created, removed or
 * restored.
 */
export async function publishCityCell(
  dependencies: Dependencies,
  { h3_cell: cell }: PostRow
): Promise<void> {
  const row = await selectCellCounts(dependencies)
    .where('h3_cell', '=', cell)
    .executeTakeFirst();
  dependencies.events.publish(
    { roomId: getCityRoomId(getCellShape(cell).center) },
    'city:cell',
    toCityCell(cell, row)
  );
}
