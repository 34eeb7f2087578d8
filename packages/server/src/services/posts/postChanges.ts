// Locks and updates one post. Each change derives the counts and `state` from
// the rows of `votes` and `updates`, so they stay consistent.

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
import { notifyOfStateChange } from '../notifications/postNotifications';
import { isUserActive, isVisibleTo } from '../visibility';

export type PostRow = Row<'posts'>;

type PostChanges = Partial<
  Pick<
    PostRow,
    | 'title'
    | 'body'
    | 'details'
    | 'search_text'
    | 'starts_at'
    | 'ends_at'
    | 'close_reason'
    | 'closed_at'
    | 'hidden_by'
  >
>;

export function hasPostEnded(
  post: Pick<PostRow, 'close_reason' | 'ends_at'>,
  now: Date
): boolean {
  return post.close_reason !== null || post.ends_at <= now;
}

export function assertPostNotEnded(post: PostRow, now: Date): void {
  if (hasPostEnded(post, now))
    throw new ApiError('post_expired', `Post ${post.id} has ended`);
}

export function selectPostForUpdate(transaction: Database, postId: string) {
  return transaction
    .selectFrom('posts')
    .selectAll()
    .where('id', '=', postId)
    .forNoKeyUpdate();
}

export async function lockPost(
  transaction: Database,
  postId: string
): Promise<PostRow> {
  return selectPostForUpdate(transaction, postId).executeTakeFirstOrThrow(() =>
    createNotFoundError('post', postId)
  );
}

export async function lockVisiblePost(
  transaction: Database,
  viewerId: string,
  postId: string
): Promise<PostRow> {
  return selectPostForUpdate(transaction, postId)
    .where(isVisibleTo(viewerId, 'posts'))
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

function calculateTotals(transaction: Database, postId: string) {
  // A renewed or re-cast confirmation must not reset recent_dispute_count.
  const lastFirstConfirmationTime = sql`(
    select coalesce(max(coalesce(first_confirmed_at, created_at)), '-infinity')
    from counted_votes where kind = 'confirm'
  )`;

  return transaction
    .with('counted_votes', query =>
      query
        .selectFrom('votes')
        .selectAll()
        .where('post_id', '=', postId)
        .where(isUserActive('votes.user_id'))
    )
    .with('counted_updates', query =>
      query
        .selectFrom('updates')
        .select('created_at')
        .where('post_id', '=', postId)
        .where(isVisibleTo(null, 'updates'))
    )
    .selectFrom('counted_votes')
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
      sql<Date | null>`max(created_at) filter (where kind = 'dispute')`.as(
        'last_disputed_at'
      ),
      sql<number>`count(*) filter (
        where kind = 'dispute' and created_at > ${lastFirstConfirmationTime}
      )::int`.as('recent_dispute_count'),
      sql<number>`(select count(*)::int from counted_updates)`.as(
        'update_count'
      ),
      sql<Date | null>`(select max(created_at) from counted_updates)`.as(
        'last_update_at'
      ),
    ])
    .executeTakeFirstOrThrow();
}

export async function applyPostChanges(
  transaction: Database,
  lockedPost: PostRow,
  changes: PostChanges,
  now: Date
): Promise<PostRow> {
  const totals = await calculateTotals(transaction, lockedPost.id);

  const post = await transaction
    .updateTable('posts')
    .set({
      ...changes,
      ...totals,
      trust_score: calculateTrustScore(totals),
      state: deriveState({ ...lockedPost, ...changes }, totals, now),
      revision: lockedPost.revision + 1,
      updated_at: now,
    })
    .where('id', '=', lockedPost.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (post.state !== lockedPost.state)
    await notifyOfStateChange(transaction, post);
  return post;
}

export async function recountPost(
  transaction: Database,
  lockedPost: PostRow,
  now: Date
): Promise<PostRow> {
  return applyPostChanges(transaction, lockedPost, {}, now);
}
