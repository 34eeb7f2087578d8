// The feed's query. Each trust state has its own spatial index, which is read
// nearest first and only as far as one page needs.

import {
  idSchema,
  timestampSchema,
  TRUST_STATES,
  type TrustState,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { executePrepared } from '../../db/executePrepared';
import { measureDistanceM } from '../../db/geography';
import type { Dependencies } from '../dependencies';
import { selectPosts } from '../posts/postView';
import { filterPosts, type PostSearch } from './postSearch';

/** Trust rank, distance, starts_at and id. */
export const sortKeySchema = z.tuple([
  z
    .int()
    .min(0)
    .max(TRUST_STATES.length - 1),
  z.number(),
  timestampSchema,
  idSchema,
]);

interface SearchOptions {
  order: 'trust_then_distance' | 'distance';
  limit: number;
  after?: z.infer<typeof sortKeySchema>;
}

function getRank(state: TrustState, { order }: SearchOptions): number {
  return order === 'distance' ? 0 : TRUST_STATES.indexOf(state);
}

function selectNearestInState(
  database: Database,
  search: PostSearch,
  state: TrustState,
  options: SearchOptions
) {
  const rank = getRank(state, options);
  const distance = measureDistanceM('display_position', search.center);
  const query = filterPosts(database, search, state)
    .select([
      'id',
      'starts_at',
      sql.lit(rank).as('rank'),
      distance.as('distance'),
    ])
    .orderBy('distance')
    // With ties, because starts_at and id order the posts at one distance.
    .modifyEnd(sql`fetch first ${sql.lit(options.limit)} rows with ties`);
  if (options.after?.[0] !== rank) return query;

  const [, lastDistance, lastStartsAt, lastId] = options.after;
  return query.where(
    sql<boolean>`(${distance}, starts_at, id) > (${lastDistance}, ${new Date(lastStartsAt)}, ${lastId})`
  );
}

export async function searchPosts(
  { database, pool }: Dependencies,
  search: PostSearch,
  options: SearchOptions
) {
  const firstRank = options.after?.[0] ?? 0;
  const stateQueries = TRUST_STATES.filter(
    state => getRank(state, options) >= firstRank
  ).map(state => selectNearestInState(database, search, state, options));
  const matches = sql<{
    id: string;
    starts_at: Date;
    rank: number;
    distance: number;
  }>`(
    select * from (${sql.join(stateQueries, sql` union all `)}) as candidates
    order by rank, distance, starts_at, id
    limit ${sql.lit(options.limit)}
  )`;

  return executePrepared(
    pool,
    selectPosts(database, search.viewerId)
      .innerJoin(matches.as('matches'), 'matches.id', 'posts.id')
      .select(['matches.rank', 'matches.distance'])
      .orderBy(
        sql`matches.rank, matches.distance, matches.starts_at, matches.id`
      )
  );
}
