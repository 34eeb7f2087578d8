// Increments the revision of an author's posts when the author's visibility changes.

import type { Database } from '../../db/database';
import { getCityWindowStart } from '../city/cityCells';
import type { PostRow } from './postChanges';

/** Covers, and resolves with, the posts that a feed or City pulse can include. */
export async function incrementPostRevisions(
  database: Database,
  authorId: string,
  now: Date
): Promise<PostRow[]> {
  // Locking in id order prevents a deadlock with recountContributions.
  const postIds = database
    .selectFrom('posts')
    .select('id')
    .where('author_id', '=', authorId)
    .where(eb =>
      eb('ends_at', '>', now).or('created_at', '>', getCityWindowStart(now))
    )
    .orderBy('id')
    .forNoKeyUpdate();

  return database
    .updateTable('posts')
    .set(eb => ({ revision: eb('revision', '+', 1), updated_at: now }))
    .where('id', 'in', postIds)
    .returningAll()
    .execute();
}
