// Deletes a frozen user's votes and recounts the posts that they voted on or updated.

import type { Database } from '../../db/database';
import { recountPost, type PostRow } from './postChanges';

export async function withdrawContributions(
  transaction: Database,
  userId: string,
  now: Date
): Promise<PostRow[]> {
  const postIds = transaction
    .selectFrom('votes')
    .select('post_id')
    .where('user_id', '=', userId)
    .union(
      transaction
        .selectFrom('updates')
        .select('post_id')
        .where('author_id', '=', userId)
    );
  // Locking in id order prevents a deadlock between two withdrawals.
  const posts = await transaction
    .selectFrom('posts')
    .selectAll()
    .where('id', 'in', postIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  await transaction.deleteFrom('votes').where('user_id', '=', userId).execute();
  for (const post of posts) await recountPost(transaction, post, now);
  return posts;
}
