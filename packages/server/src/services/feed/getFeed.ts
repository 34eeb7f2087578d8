// One page of the feed, with the nearest posts where the area is quiet.

import type { FeedQuery, FeedResponse, Post } from '@hereabouts/shared';
import type { Dependencies } from '../dependencies';
import { createPage, decodeCursor, PAGE_FETCH_LIMIT } from '../pagination';
import { toPost } from '../posts/postView';
import {
  createPostSearch,
  listAreaRoomIds,
  type PostSearch,
} from './postSearch';
import { searchPosts, sortKeySchema } from './searchPosts';

// An area is quiet with fewer than this many posts within this radius.
const QUIET_AREA_POST_COUNT = 5;
const QUIET_AREA_RADIUS_M = 10_000;
const NEAREST_POST_COUNT = 20;

async function findNearestPosts(
  dependencies: Dependencies,
  search: PostSearch,
  listedPosts: Post[]
): Promise<Post[]> {
  if (
    search.isFollowedOnly ||
    search.cell ||
    listedPosts.length >= QUIET_AREA_POST_COUNT
  )
    return [];

  const rows = await searchPosts(
    dependencies,
    { ...search, radiusM: undefined },
    { order: 'distance', limit: NEAREST_POST_COUNT }
  );
  if (
    rows.filter(row => row.distance <= QUIET_AREA_RADIUS_M).length >=
    QUIET_AREA_POST_COUNT
  )
    return [];

  return rows
    .filter(row => !listedPosts.some(post => post.id === row.id))
    .map(row =>
      toPost(dependencies, row, {
        id: search.viewerId,
        position: search.center,
      })
    );
}

export async function getFeed(
  dependencies: Dependencies,
  viewerId: string | null,
  query: FeedQuery
): Promise<FeedResponse> {
  const search = createPostSearch(viewerId, query, dependencies.clock.getNow());
  const rows = await searchPosts(dependencies, search, {
    order: search.isFollowedOnly ? 'distance' : 'trust_then_distance',
    limit: PAGE_FETCH_LIMIT,
    after: query.cursor ? decodeCursor(query.cursor, sortKeySchema) : undefined,
  });
  const page = createPage(rows, row => [
    row.rank,
    row.distance,
    row.starts_at,
    row.id,
  ]);
  const posts = page.rows.map(row =>
    toPost(dependencies, row, { id: viewerId, position: search.center })
  );
  const nearestPosts = query.cursor
    ? []
    : await findNearestPosts(dependencies, search, posts);
  const roomIds = new Set([
    ...listAreaRoomIds(query),
    ...nearestPosts.map(post => post.room_id),
  ]);

  return {
    posts,
    nearest_posts: nearestPosts,
    next_cursor: page.nextCursor,
    room_ids: [...roomIds],
  };
}
