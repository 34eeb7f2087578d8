// One page of the feed, with the nearest posts where the area is sparse.

import { setImmediate } from 'node:timers/promises';
import {
  mayHaveNearestPosts,
  NEAREST_POST_COUNT,
  selectNearestPosts,
  type FeedQuery,
  type FeedResponse,
} from '@hereabouts/shared';
import type { Dependencies } from '../dependencies';
import { listAreaRoomIdsWithin } from '../events/rooms';
import { createPage, decodeCursor, PAGE_FETCH_LIMIT } from '../pagination';
import { toPost } from '../posts/postView';
import { createPostSearch } from './postSearch';
import { searchPosts } from './searchPosts';
import { sortKeySchema } from './selectMatches';

export async function getFeed(
  dependencies: Dependencies,
  viewerId: string | null,
  query: FeedQuery
): Promise<FeedResponse> {
  const search = createPostSearch(viewerId, query, dependencies.clock.getNow());
  const { center, radiusM } = search.area;
  const [rows, areaRoomIds] = await Promise.all([
    searchPosts(dependencies, search, {
      order: search.isFollowedOnly ? 'distance' : 'trust_then_distance',
      limit: PAGE_FETCH_LIMIT,
      after: query.cursor
        ? decodeCursor(query.cursor, sortKeySchema)
        : undefined,
    }),
    // Deferred until the query is sent, so that it runs while PostgreSQL works.
    setImmediate().then(() => listAreaRoomIdsWithin(center, radiusM)),
  ]);
  const page = createPage(rows, row => [
    row.state,
    row.distance,
    row.starts_at,
    row.id,
  ]);
  const viewer = { id: viewerId, position: search.origin };
  const posts = page.rows.map(row => toPost(dependencies, row, viewer));

  const feedSearch = { ...query, window: search.window };
  const worldwideRows =
    !query.cursor && mayHaveNearestPosts(posts, feedSearch)
      ? await searchPosts(
          dependencies,
          { ...search, area: undefined },
          { order: 'distance', limit: NEAREST_POST_COUNT }
        )
      : [];
  const nearestPosts = selectNearestPosts(
    worldwideRows.map(row => toPost(dependencies, row, viewer)),
    posts,
    feedSearch
  );
  const roomIds = new Set([
    ...areaRoomIds,
    ...nearestPosts.map(post => post.room_id),
  ]);

  return {
    posts,
    nearest_posts: nearestPosts,
    next_cursor: page.nextCursor,
    room_ids: [...roomIds],
  };
}
