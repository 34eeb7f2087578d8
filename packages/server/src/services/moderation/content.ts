// Locks a post, question, answer or update, and sets its `hidden_by`.

import type { ContentTarget, HiddenBy } from '@hereabouts/shared';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../errors/ApiError';
import { applyPostChanges, lockPost, recountPost } from '../posts/postChanges';
import { lockPostOfUpdate } from '../updates/updateChanges';

const TABLE_BY_CONTENT_TYPE = {
  post: 'posts',
  question: 'questions',
  answer: 'answers',
  update: 'updates',
} as const;

export interface LockedContent extends ContentTarget {
  author_id: string;
  hidden_by: HiddenBy | null;
}

export async function lockContent(
  transaction: Database,
  { target_type, target_id }: ContentTarget
): Promise<LockedContent> {
  if (target_type === 'update') await lockPostOfUpdate(transaction, target_id);
  const row = await transaction
    .selectFrom(TABLE_BY_CONTENT_TYPE[target_type])
    .select(['author_id', 'hidden_by'])
    .where('id', '=', target_id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError(target_type, target_id));
  return { target_type, target_id, ...row };
}

/** A null `hiddenBy` makes the content visible. */
export async function setHiddenBy(
  transaction: Database,
  { target_type, target_id }: ContentTarget,
  hiddenBy: HiddenBy | null,
  now: Date
): Promise<void> {
  if (target_type === 'post') {
    await applyPostChanges(
      transaction,
      await lockPost(transaction, target_id),
      { hidden_by: hiddenBy },
      now
    );
  } else {
    await transaction
      .updateTable(TABLE_BY_CONTENT_TYPE[target_type])
      .set({ hidden_by: hiddenBy })
      .where('id', '=', target_id)
      .execute();
  }
  if (target_type === 'update') {
    const post = await lockPostOfUpdate(transaction, target_id);
    if (post) await recountPost(transaction, post, now);
  }
}
