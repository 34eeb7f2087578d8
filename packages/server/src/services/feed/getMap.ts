// The map's pins: the feed's posts, without the fields that a pin does not show.

import {
  MAX_MAP_PINS,
  TRUST_STATES,
  type MapQuery,
  type MapResponse,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import { executePrepared } from '../../db/executePrepared';
import { measureDistanceM } from '../../db/geography';
import type { Dependencies } from '../dependencies';
import { createPostSearch, filterPosts, listAreaRoomIds } from './postSearch';

const PIN_COLUMNS = [
  'id',
  'category',
  'state',
  'display_lat',
  'display_lng',
  'is_sensitive',
] as const;

/** A truncated response holds the nearest pins, so that it favours no state. */
export async function getMap(
  { clock, database, pool }: Dependencies,
  viewerId: string | null,
  query: MapQuery
): Promise<MapResponse> {
  const search = createPostSearch(viewerId, query, clock.getNow());
  const matches = TRUST_STATES.map(state =>
    filterPosts(database, search, state).select([
      ...PIN_COLUMNS,
      measureDistanceM('display_position', search.center).as('distance'),
    ])
  ).reduce((union, stateQuery) => union.unionAll(stateQuery));

  const pins = await executePrepared(
    pool,
    database
      .selectFrom(matches.as('matches'))
      .select(PIN_COLUMNS)
      .orderBy('distance')
      .limit(sql.lit(MAX_MAP_PINS + 1))
      .$castTo<MapResponse['pins'][number]>()
  );

  return {
    pins: pins.slice(0, MAX_MAP_PINS),
    is_truncated: pins.length > MAX_MAP_PINS,
    room_ids: listAreaRoomIds(query),
  };
}
