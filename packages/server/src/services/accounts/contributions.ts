// Recounts what a user's votes, updates and reports affect, after the user was
// frozen, banned or reinstated.

import { isTrustState, type ContentTarget } from '@hereabouts/shared';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { Dependencies } from '../dependencies';
import { lockContent, publishVisibilityChange } from '../moderation/content';
import { recountReports } from '../moderation/reports';
import { recountPost } from '../posts/postChanges';
import { publishPostState } from '../posts/postEvents';

interface Recount {
  livePostIds: string[];
  /** The content that the recount of its reports hid or made visible. */
  changedTargets: ContentTarget[];
}

function lockAffectedPosts(transaction: Database, userId: string) {
  // Locking in id order prevents a deadlock between two recounts.
  return transaction
    .selectFrom('posts')
    .selectAll()
    .where(
      sql<boolean>`id = any(array(
      select post_id from votes where user_id = ${userId}
      union
      select post_id from updates where author_id = ${userId}
      union
      select coalesce(reports.post_id, updates.post_id)
      from reports left join updates on updates.id = reports.update_id
      where reporter_id = ${userId} and status = 'open'
    ))`
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Call it in the transaction that changes the user's row. */
export async function recountContributions(
  transaction: Database,
  userId: string,
  now: Date
): Promise<Recount> {
  const posts = await lockAffectedPosts(transaction, userId);
  for (const post of posts) await recountPost(transaction, post, now);

  const reportedTargets = await transaction
    .selectFrom('reports')
    .select(['target_type', 'target_id'])
    .where('reporter_id', '=', userId)
    .where('status', '=', 'open')
    .where('target_id', 'is not', null)
    .orderBy('target_id')
    .$narrowType<{ target_id: string }>()
    .execute();
  const changedTargets = [];
  for (const target of reportedTargets) {
    const content = await lockContent(transaction, target);
    if (await recountReports(transaction, content, now))
      changedTargets.push(target);
  }

  return {
    livePostIds: posts
      .filter(post => isTrustState(post.state))
      .map(post => post.id),
    changedTargets,
  };
}

export async function publishRecount(
  dependencies: Dependencies,
  { livePostIds, changedTargets }: Recount
): Promise<void> {
  for (const target of changedTargets)
    await publishVisibilityChange(dependencies, target);
  for (const postId of livePostIds)
    await publishPostState(dependencies, postId);
}
