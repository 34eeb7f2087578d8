// Reads one post, or a user's own posts.

import type { OwnPostsResponse, PageQuery, Post } from '@hereabouts/shared';
import { createNotFoundError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import { fetchNewestFirst } from '../pagination';
import { isPostReadableBy, isPostVisibleTo } from '../visibility';
import { selectPosts, toPost, type Viewer } from './postView';

export async function findPost(
  dependencies: Dependencies,
  viewer: Viewer,
  postId: string
): Promise<Post | null> {
  const now = dependencies.clock.getNow();
  const row = await selectPosts(dependencies.database, viewer.id)
    .select(isPostVisibleTo(null, now).as('is_public'))
    .where('posts.id', '=', postId)
    .where(isPostReadableBy(viewer.id, now))
    .executeTakeFirst();
  return row ? toPost(dependencies, row, viewer) : null;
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
      .select(
        isPostVisibleTo(null, dependencies.clock.getNow()).as('is_public')
      )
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
