// Deletes all of a user's votes and recounts the posts that had them.

import type { Database } from '../../db/database';
import { recountVotes, type PostRow } from '../posts/postChanges';

export async function withdrawVotes(
  transaction: Database,
  userId: string,
  now: Date
): Promise<PostRow[]> {
  // Locking in id order prevents a deadlock between two withdrawals.
  const posts = await transaction
    .selectFrom('posts')
    .selectAll()
    .where(
      'id',
      'in',
      transaction
        .selectFrom('votes')
        .select('post_id')
        .where('user_id', '=', userId)
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  await transaction.deleteFrom('votes').where('user_id', '=', userId).execute();
  for (const post of posts) await recountVotes(transaction, post, now);
  return posts;
}
