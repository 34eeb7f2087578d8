// One page of the feed, with the nearest posts where the area is sparse.

import {
  calculateDistanceM,
  getDisplayPosition,
  type FeedQuery,
  type FeedResponse,
  type Post,
} from '@hereabouts/shared';
import type { Dependencies } from '../dependencies';
import { createPage, decodeCursor, PAGE_FETCH_LIMIT } from '../pagination';
import { toPost } from '../posts/postView';
import {
  createPostSearch,
  listAreaRoomIds,
  type PostSearch,
} from './postSearch';
import { searchPosts } from './searchPosts';
import { sortKeySchema } from './selectMatches';

// An area is sparse with fewer than this many posts within this radius.
const SPARSE_AREA_POST_COUNT = 5;
const SPARSE_AREA_RADIUS_M = 10_000;
const NEAREST_POST_COUNT = 20;

async function findNearestPosts(
  dependencies: Dependencies,
  search: PostSearch,
  listedPosts: Post[]
): Promise<Post[]> {
  if (
    search.isFollowedOnly ||
    search.area?.cell ||
    listedPosts.length >= SPARSE_AREA_POST_COUNT
  )
    return [];

  const rows = await searchPosts(
    dependencies,
    { ...search, area: undefined },
    { order: 'distance', limit: NEAREST_POST_COUNT }
  );
  const nearbyRows = rows.filter(
    row =>
      calculateDistanceM(search.origin, getDisplayPosition(row)) <=
      SPARSE_AREA_RADIUS_M
  );
  if (nearbyRows.length >= SPARSE_AREA_POST_COUNT) return [];

  return rows
    .filter(row => !listedPosts.some(post => post.id === row.id))
    .map(row =>
      toPost(dependencies, row, {
        id: search.viewerId,
        position: search.origin,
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
    row.state,
    row.distance,
    row.starts_at,
    row.id,
  ]);
  const posts = page.rows.map(row =>
    toPost(dependencies, row, { id: viewerId, position: search.origin })
  );
  const nearestPosts = query.cursor
    ? []
    : await findNearestPosts(dependencies, search, posts);
  const roomIds = new Set([
    ...listAreaRoomIds(search.area),
    ...nearestPosts.map(post => post.room_id),
  ]);

  return {
    posts,
    nearest_posts: nearestPosts,
    next_cursor: page.nextCursor,
    room_ids: [...roomIds],
  };
}
