// Fetches the posts that match a search, with every column that a card shows.

import { sql } from 'kysely';
import { executePrepared } from '../../db/executePrepared';
import type { Dependencies } from '../dependencies';
import { listPostColumns } from '../posts/postView';
import type { PostSearch } from './postSearch';
import { selectMatches, type MatchOptions } from './selectMatches';

export function searchPosts(
  { database, pool }: Dependencies,
  search: PostSearch,
  options: MatchOptions
) {
  return executePrepared(
    pool,
    database
      .selectFrom(selectMatches(database, search, options))
      .select([...listPostColumns(search.viewerId), 'posts.distance'])
      .$if(options.order === 'trust_then_distance', query =>
        query.orderBy('state')
      )
      .orderBy(sql`distance, posts.starts_at, id`)
  );
}
