// The query of the feed and the map. It scans a spatial index nearest first and
// stops at `limit`, so its cost does not depend on the number of posts in the
// area.

import assert from 'node:assert/strict';
import { idSchema, timestampSchema, TRUST_STATES } from '@hereabouts/shared';
import { sql, type Expression } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { measureChordToPost, measureDistanceM } from '../../db/geography';
import type { Row, Tables } from '../../db/tables';
import {
  PERSON_MATCHES_POST,
  matchesAnyPlace,
  TOPIC_MATCHES_POST,
} from '../follows/followMatch';
import {
  filterPosts,
  IS_LIVE,
  type PostSearch,
  type PostSource,
} from './postSearch';

/** A row's state, distance, starts_at and id: the content of a feed cursor. */
export const sortKeySchema = z.tuple([
  z.enum(TRUST_STATES),
  z.number(),
  timestampSchema,
  idSchema,
]);

export interface MatchOptions {
  /** A search of followed posts is always ordered by distance. */
  order: 'trust_then_distance' | 'distance';
  limit: number;
  /** The sort key of the previous page's last row. */
  after?: z.infer<typeof sortKeySchema>;
}

type Match = Row<'posts'> & { distance: number };

/**
 * The scan from which every query below is built: the `limit` nearest matches in
 * `source` that follow the cursor. It orders by distance only, as the index does.
 */
function selectNearest(
  source: PostSource,
  search: PostSearch,
  { order, limit, after }: MatchOptions
) {
  const distance = search.area
    ? measureDistanceM('display_position', search.origin)
    : measureChordToPost(search.origin);
  const query = filterPosts(source, search)
    .selectAll()
    .select(distance.as('distance'))
    .orderBy('distance')
    // Keeps every post at the last distance, for the sort by starts_at and id.
    .modifyEnd(sql`fetch first ${sql.lit(limit)} rows with ties`);
  if (!after) return query;

  const [lastState, lastDistance, lastStartsAt, lastId] = after;
  const isFarther = sql<boolean>`(${distance}, starts_at, id) > (${lastDistance}, ${new Date(lastStartsAt)}, ${lastId})`;
  // post_state is declared in feed order. A later state starts at distance 0.
  return order === 'distance'
    ? query.where(isFarther)
    : query.where(eb => eb('state', '>', lastState).or(isFarther));
}

function sortByDistance(matches: Expression<unknown>) {
  return sql`select * from ${matches} as matches order by distance, starts_at, id`;
}

/** One scan over all trust states. */
function selectByDistance(
  database: Database,
  search: PostSearch,
  options: MatchOptions
) {
  return sortByDistance(
    selectNearest(database.selectFrom('posts'), search, options)
  );
}

/**
 * One scan per trust state, from the cursor's state on. PostgreSQL knows that
 * `with ordinality` yields its rows in `rank` order, so it sorts nothing and
 * never scans a state that the page does not reach.
 */
function selectByTrust(
  database: Database,
  search: PostSearch,
  options: MatchOptions
) {
  const states = TRUST_STATES.slice(
    options.after ? TRUST_STATES.indexOf(options.after[0]) : 0
  );
  const postsInState = database
    .selectFrom('posts')
    .where(sql<boolean>`state = trust.name`);

  return sql`
    select nearest.*
    from unnest(${sql.lit(`{${states.join()}}`)}::post_state[]) with ordinality as trust (name, rank),
      lateral (${sortByDistance(selectNearest(postsInState, search, options))}) as nearest
    order by trust.rank
  `;
}

/**
 * Starts from the follows, because they may match few of the area's posts: one
 * scan per topic, one for all people and one for all places. `distinct on` drops
 * the copies of a post that several scans return.
 */
function selectFollowed(
  database: Database,
  search: PostSearch,
  options: MatchOptions
) {
  const { viewerId, area } = search;
  assert(area, 'isFollowedOnly requires an area');

  const nearest = selectNearest(database.selectFrom('posts'), search, options);
  // "offset 0" makes PostgreSQL search by author first, and not by area.
  const postsOfPeople = database.selectFrom(
    sql<Tables['posts']>`(
      select posts.* from follows join posts on ${PERSON_MATCHES_POST} and ${IS_LIVE}
      where user_id = ${viewerId} offset 0
    )`.as('posts')
  );

  return sql`
    select distinct on (distance, starts_at, id) * from (
      select nearest.* from follows, lateral ${nearest.where(TOPIC_MATCHES_POST)} as nearest
      where user_id = ${viewerId} and topic is not null
      union all ${selectNearest(postsOfPeople, search, options)}
      union all ${nearest.where(matchesAnyPlace(viewerId, area))}
    ) as matches
    order by distance, starts_at, id
  `;
}

/** The first `limit` matches, as a subquery with the alias `posts`. */
export function selectMatches(
  database: Database,
  search: PostSearch,
  options: MatchOptions
) {
  const selectAllPosts =
    options.order === 'distance' ? selectByDistance : selectByTrust;
  const select = search.isFollowedOnly ? selectFollowed : selectAllPosts;

  return sql<Match>`(
    ${select(database, search, options)} limit ${sql.lit(options.limit)}
  )`.as('posts');
}
