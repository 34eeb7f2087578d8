// The map's pins: the feed's posts, without the fields that a pin does not show.

import {
  MAX_MAP_PINS,
  type MapQuery,
  type MapResponse,
  type TrustState,
} from '@hereabouts/shared';
import { formatTimestamp } from '../../db/formatTimestamp';
import { executePrepared } from '../../db/preparedQueries';
import type { Dependencies } from '../dependencies';
import { listAreaRoomIdsWithin } from '../events/rooms';
import { createPostSearch } from './postSearch';
import { selectMatches } from './selectMatches';

export const PIN_COLUMNS = [
  'id',
  'author_id',
  'category',
  'state',
  'display_lat',
  'display_lng',
  'is_sensitive',
  'h3_cell',
  formatTimestamp('starts_at').as('starts_at'),
  formatTimestamp('ends_at').as('ends_at'),
  'revision',
] as const;

/** Orders by distance only, so that truncation does not depend on `state`. */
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
      .select(PIN_COLUMNS)
      .$narrowType<{ state: TrustState }>()
      .compile()
  );

  return {
    pins: pins.slice(0, MAX_MAP_PINS),
    is_truncated: pins.length > MAX_MAP_PINS,
    room_ids: listAreaRoomIdsWithin(search.area.center, search.area.radiusM),
  };
}
