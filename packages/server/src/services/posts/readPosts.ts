// Reads one post, or a user's own posts.

import type { OwnPostsResponse, PageQuery, Post } from '@hereabouts/shared';
import { createNotFoundError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import { selectHiddenStatus } from '../moderation/hiddenStatus';
import { fetchNewestFirst } from '../pagination';
import { isPostReadableBy, isPostVisibleTo, isVisibleTo } from '../visibility';
import { selectPosts, toPost, type Viewer } from './postView';

function listVisibilityColumns(now: Date) {
  return [
    isPostVisibleTo(null, now).as('is_public'),
    selectHiddenStatus('post'),
  ] as const;
}

/**
 * A post that only the moderator role makes readable has the state `hidden`, also
 * if its author is banned or blocked. Clients therefore keep it out of their lists.
 */
export async function findPost(
  dependencies: Dependencies,
  viewer: Viewer,
  postId: string
): Promise<Post | null> {
  const now = dependencies.clock.getNow();
  const row = await selectPosts(dependencies.database, viewer.id)
    .select(listVisibilityColumns(now))
    .select(isVisibleTo(viewer.id, 'posts').as('is_visible'))
    .where('posts.id', '=', postId)
    .where(isPostReadableBy(viewer.id, now))
    .executeTakeFirst();
  if (!row) return null;

  const state =
    row.is_visible || row.author_id === viewer.id ? row.state : 'hidden';
  return toPost(dependencies, { ...row, state }, viewer);
}

export async function getPost(
  dependencies: Dependencies,
  viewer: Viewer,
  postId: string
): Promise<Post> {
  const post = await findPost(dependencies, viewer, postId);
  if (!post) throw createNotFoundError('post', postId);
  return post;
}

export async function listOwnPosts(
  dependencies: Dependencies,
  userId: string,
  { cursor }: PageQuery
): Promise<OwnPostsResponse> {
  const page = await fetchNewestFirst(
    selectPosts(dependencies.database, userId)
      .select(listVisibilityColumns(dependencies.clock.getNow()))
      .where('posts.author_id', '=', userId),
    'posts',
    cursor
  );
  return {
    posts: page.rows.map(row =>
      toPost(dependencies, row, { id: userId, position: null })
    ),
    next_cursor: page.nextCursor,
  };
}
