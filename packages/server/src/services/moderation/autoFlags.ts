// Auto-flags put content in the moderation queue. They never hide it.

import type { AutoFlagReason, ContentTarget } from '@hereabouts/shared';
import type { Database } from '../../db/database';
import type { PostRow } from '../posts/postChanges';
import { hasAbusiveWord } from './abusiveWords';

export async function addAutoFlag(
  transaction: Database,
  target: ContentTarget,
  reason: AutoFlagReason
): Promise<void> {
  await transaction
    .insertInto('reports')
    .values({ ...target, reason })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function flagAbusiveText(
  transaction: Database,
  target: ContentTarget,
  text: string
): Promise<void> {
  if (hasAbusiveWord(text))
    await addAutoFlag(transaction, target, 'abusive_language');
}

export async function flagAbusivePost(
  transaction: Database,
  post: PostRow
): Promise<void> {
  const text = [
    post.title,
    post.body,
    ...Object.values<unknown>(post.details),
  ].join('\n');
  await flagAbusiveText(
    transaction,
    { target_type: 'post', target_id: post.id },
    text
  );
}
