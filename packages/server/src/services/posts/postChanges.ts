// Changes one stored post: lock it, then apply the changes. Counts and state are
// derived each time, so they cannot drift from the vote rows.

import {
  calculateTrustScore,
  calculateTrustState,
  type PostState,
  type VoteCounts,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { Row } from '../../db/tables';
import { ApiError, createNotFoundError } from '../errors/ApiError';
import { assertIsAuthor } from '../auth/permissions';

export type PostRow = Row<'posts'>;

type PostChanges = Partial<
  Pick<
    PostRow,
    | 'title'
    | 'body'
    | 'details'
    | 'starts_at'
    | 'ends_at'
    | 'close_reason'
    | 'hidden_by'
  >
>;

export function hasPostEnded(post: PostRow, now: Date): boolean {
  return post.close_reason !== null || post.ends_at <= now;
}

export function assertPostNotEnded(post: PostRow, now: Date): void {
  if (hasPostEnded(post, now))
    throw new ApiError('post_expired', `Post ${post.id} has ended`);
}

export async function lockPost(
  transaction: Database,
  postId: string
): Promise<PostRow> {
  return transaction
    .selectFrom('posts')
    .selectAll()
    .where('id', '=', postId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('post', postId));
}

export async function lockOwnPost(
  transaction: Database,
  authorId: string,
  postId: string
): Promise<PostRow> {
  const post = await lockPost(transaction, postId);
  assertIsAuthor(post, authorId);
  return post;
}

function deriveState(post: PostRow, counts: VoteCounts, now: Date): PostState {
  if (post.hidden_by) return 'hidden';
  return hasPostEnded(post, now) ? 'expired' : calculateTrustState(counts);
}

export async function applyPostChanges(
  transaction: Database,
  lockedPost: PostRow,
  changes: PostChanges,
  now: Date
): Promise<PostRow> {
  const voteTotals = await transaction
    .selectFrom('votes')
    .select([
      sql<number>`count(*) filter (where kind = 'confirm')::int`.as(
        'confirm_count'
      ),
      sql<number>`count(*) filter (where kind = 'dispute')::int`.as(
        'dispute_count'
      ),
      sql<Date | null>`max(created_at) filter (where kind = 'confirm')`.as(
        'last_confirmed_at'
      ),
    ])
    .where('post_id', '=', lockedPost.id)
    .executeTakeFirstOrThrow();

  return transaction
    .updateTable('posts')
    .set({
      ...changes,
      ...voteTotals,
      trust_score: calculateTrustScore(voteTotals),
      state: deriveState({ ...lockedPost, ...changes }, voteTotals, now),
      revision: lockedPost.revision + 1,
      updated_at: now,
    })
    .where('id', '=', lockedPost.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function recountVotes(
  transaction: Database,
  lockedPost: PostRow,
  now: Date
): Promise<PostRow> {
  return applyPostChanges(transaction, lockedPost, {}, now);
}
