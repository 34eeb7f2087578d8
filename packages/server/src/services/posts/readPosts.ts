// Reads one post, or a user's own posts.

import type { OwnPostsResponse, PageQuery, Post } from '@hereabouts/shared';
import { sql } from 'kysely';
import { createNotFoundError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import { fetchNewestFirst } from '../pagination';
import { isModerator, isUserFrozen, isVisibleTo } from '../visibility';
import { isPostArchived } from './postArchive';
import { selectPosts, toPost, type Viewer } from './postView';

/** Authors and moderators also read hidden and archived posts, unless the author is frozen. */
export function isPostReadableBy(viewerId: string | null, now: Date) {
  return sql<boolean>`(
    posts.author_id = ${viewerId}
    or ${isVisibleTo(viewerId, 'posts')} and not ${isPostArchived(now)}
    or ${isModerator(viewerId)} and not ${isUserFrozen('posts.author_id')}
  )`;
}

export async function findPost(
  dependencies: Dependencies,
  viewer: Viewer,
  postId: string
): Promise<Post | null> {
  const now = dependencies.clock.getNow();
  const row = await selectPosts(dependencies.database, viewer.id)
    .select(isPostArchived(now).as('is_archived'))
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
      .select(isPostArchived(dependencies.clock.getNow()).as('is_archived'))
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
