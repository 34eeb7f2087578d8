// Reads one post, or a user's own. An author also sees their hidden posts.

import type { OwnPostsResponse, PageQuery, Post } from '@hereabouts/shared';
import { createNotFoundError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import { fetchNewestFirst } from '../pagination';
import { isVisibleTo } from '../visibility';
import { selectPosts, toPost, type Viewer } from './postView';

export async function findPost(
  dependencies: Dependencies,
  viewer: Viewer,
  postId: string
): Promise<Post | null> {
  const row = await selectPosts(dependencies.database, viewer.id)
    .where('posts.id', '=', postId)
    .where(eb =>
      eb('posts.author_id', '=', viewer.id).or(isVisibleTo(viewer.id, 'posts'))
    )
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
    selectPosts(dependencies.database, userId).where(
      'posts.author_id',
      '=',
      userId
    ),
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
