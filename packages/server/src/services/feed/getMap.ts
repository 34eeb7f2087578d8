// The map's pins: the feed's posts, without the fields that a pin does not show.

import {
  MAX_MAP_PINS,
  type MapQuery,
  type MapResponse,
  type TrustState,
} from '@hereabouts/shared';
import { executePrepared } from '../../db/executePrepared';
import type { Dependencies } from '../dependencies';
import { createPostSearch, listAreaRoomIds } from './postSearch';
import { selectMatches } from './selectMatches';

/** A truncated response holds the nearest pins, so that it favours no state. */
export async function getMap(
  { clock, database, pool }: Dependencies,
  viewerId: string | null,
  query: MapQuery
): Promise<MapResponse> {
  const search = createPostSearch(viewerId, query, clock.getNow());
  const pins = await executePrepared(
    pool,
    database
      .selectFrom(
        selectMatches(database, search, {
          order: 'distance',
          limit: MAX_MAP_PINS + 1,
        })
      )
      .select([
        'id',
        'category',
        'state',
        'display_lat',
        'display_lng',
        'is_sensitive',
      ])
      .$narrowType<{ state: TrustState }>()
  );

  return {
    pins: pins.slice(0, MAX_MAP_PINS),
    is_truncated: pins.length > MAX_MAP_PINS,
    room_ids: listAreaRoomIds(search.area),
  };
}
