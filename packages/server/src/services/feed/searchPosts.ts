// Fetches the posts that match a search, with every column that a card shows.

import { sql } from 'kysely';
import { compileSelectList, executePrepared } from '../../db/preparedQueries';
import type { Dependencies } from '../dependencies';
import {
  POST_COLUMNS,
  selectViewerVote,
  type PostViewRow,
} from '../posts/postView';
import type { PostSearch } from './postSearch';
import { selectMatches, type MatchOptions } from './selectMatches';

const POST_SELECT_LIST = compileSelectList(POST_COLUMNS);

export function searchPosts(
  { database, pool }: Dependencies,
  search: PostSearch,
  options: MatchOptions
) {
  // selectMatches orders the rows. Without a second sort, PostgreSQL sends the
  // first rows while it computes the rest.
  const query = sql<PostViewRow & { distance: number }>`
    select ${POST_SELECT_LIST}, ${selectViewerVote(search.viewerId)}, distance
    from ${selectMatches(database, search, options)}
  `;
  return executePrepared(pool, query.compile(database));
}
