// Ends posts: closePost on the author's request, expirePosts after ends_at.

import {
  CATEGORY_RULES,
  type Author,
  type CloseReason,
  type Post,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import { ApiError, createValidationError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import { IS_LIVE } from '../feed/postSearch';
import {
  notifyOfClosing,
  notifyOfStateChange,
} from '../notifications/postNotifications';
import { applyPostChanges, lockOwnPost } from './postChanges';
import { publishPostEnded } from './postEvents';
import { getPost } from './readPosts';

export async function closePost(
  dependencies: Dependencies,
  author: Author,
  postId: string,
  closeReason: CloseReason
): Promise<Post> {
  const now = dependencies.clock.getNow();

  const closedPost = await dependencies.database
    .transaction()
    .execute(async transaction => {
      const post = await lockOwnPost(transaction, author.id, postId);
      if (post.close_reason === closeReason) return post;

      const { closeReasons } = CATEGORY_RULES[post.category];
      if (!closeReasons.includes(closeReason)) {
        throw createValidationError({
          close_reason: `Expected one of: ${closeReasons.join(', ')}`,
        });
      }
      // An expired post can still be closed, but `close_reason` cannot change.
      if (post.close_reason)
        throw new ApiError(
          'post_expired',
          `Post ${postId} is already closed as ${post.close_reason}`
        );
      await notifyOfClosing(transaction, post);
      return applyPostChanges(
        transaction,
        post,
        { close_reason: closeReason, closed_at: now },
        now
      );
    });

  await publishPostEnded(dependencies, closedPost);
  return getPost(dependencies, { id: author.id, position: null }, postId);
}

/** Keeps the feed's partial indexes small. Reads derive expiry from `ends_at`. */
export async function expirePosts(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.getNow();

  // Waiting for locks could deadlock with recountContributions, which also holds
  // several. The next run expires a skipped post.
  const endedPostIds = dependencies.database
    .selectFrom('posts')
    .select('id')
    .where(IS_LIVE)
    .where('ends_at', '<=', now)
    .forNoKeyUpdate()
    .skipLocked();
  const posts = await dependencies.database
    .transaction()
    .execute(async transaction => {
      const expiredPosts = await transaction
        .updateTable('posts')
        .set(eb => ({
          state: 'expired',
          revision: eb('revision', '+', 1),
          updated_at: now,
        }))
        // With "in", PostgreSQL expects many rows and reads the whole table.
        .where('id', '=', sql<string>`any(array${endedPostIds})`)
        .returningAll()
        .execute();
      for (const post of expiredPosts)
        await notifyOfStateChange(transaction, post);
      return expiredPosts;
    });
  for (const post of posts) await publishPostEnded(dependencies, post);
}
