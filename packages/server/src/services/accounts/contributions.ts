// Recounts a user's posts and the targets of their votes, updates and reports,
// when the user is frozen, banned or reinstated.

import { isTrustState, type ContentTarget } from '@hereabouts/shared';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { getCityWindowStart } from '../city/cityCells';
import type { Dependencies } from '../dependencies';
import { lockContent } from '../moderation/content';
import { publishVisibilityChange } from '../moderation/publishVisibilityChange';
import { recountReports } from '../moderation/reports';
import { recountPost, selectPostForUpdate } from '../posts/postChanges';
import { publishPostState } from '../posts/postEvents';

interface Recount {
  /** Other users' posts that a feed can include. */
  livePostIds: string[];
  /** The user's own content, and content whose `hidden_by` the recount changed. */
  changedTargets: ContentTarget[];
}

/** The ids of the user's posts that a feed or City pulse can include. */
function selectCurrentPostIds(userId: string, now: Date) {
  return sql`
    select id from posts where author_id = ${userId}
      and (ends_at > ${now} or created_at > ${getCityWindowStart(now)})
  `;
}

/** The user's current posts, and their content in running posts and open questions. */
async function listCurrentContent(
  transaction: Database,
  userId: string,
  now: Date
): Promise<ContentTarget[]> {
  const { rows } = await sql<ContentTarget>`
    select 'post' as target_type, id as target_id
    from (${selectCurrentPostIds(userId, now)}) as current_posts
    union all
    select 'question', id from questions
    where author_id = ${userId} and closes_at > ${now}
    union all
    select 'answer', answers.id from answers join questions on questions.id = question_id
    where answers.author_id = ${userId} and closes_at > ${now}
    union all
    select 'update', updates.id from updates join posts on posts.id = post_id
    where updates.author_id = ${userId} and ends_at > ${now}
  `.execute(transaction);
  return rows;
}

/**
 * In locking order. A fixed order prevents a deadlock between two recounts, and
 * oldest first keeps the locks on live posts, which block votes, short.
 */
function listAffectedPosts(transaction: Database, userId: string, now: Date) {
  return transaction
    .selectFrom('posts')
    .select('id')
    .where(
      sql<boolean>`id = any(array(
      ${selectCurrentPostIds(userId, now)}
      union
      select post_id from votes where user_id = ${userId}
      union
      select post_id from updates where author_id = ${userId}
      union
      select coalesce(reports.post_id, updates.post_id)
      from reports left join updates on updates.id = reports.update_id
      where reporter_id = ${userId} and status = 'open'
    ))`
    )
    .orderBy('created_at')
    .orderBy('id')
    .execute();
}

/** Call it in the transaction that changes the user's row. */
export async function recountContributions(
  transaction: Database,
  userId: string,
  now: Date
): Promise<Recount> {
  const livePostIds = [];
  for (const { id } of await listAffectedPosts(transaction, userId, now)) {
    const post = await selectPostForUpdate(transaction, id).executeTakeFirst();
    // Deleted since it was listed.
    if (!post) continue;
    await recountPost(transaction, post, now);
    if (isTrustState(post.state) && post.author_id !== userId)
      livePostIds.push(id);
  }

  const reportedTargets = await transaction
    .selectFrom('reports')
    .select(['target_type', 'target_id'])
    .where('reporter_id', '=', userId)
    .where('status', '=', 'open')
    .where('target_id', 'is not', null)
    .orderBy('target_id')
    .$narrowType<{ target_id: string }>()
    .execute();
  const changedTargets = await listCurrentContent(transaction, userId, now);
  for (const target of reportedTargets) {
    const content = await lockContent(transaction, target);
    if (await recountReports(transaction, content, now))
      changedTargets.push(target);
  }

  return { livePostIds, changedTargets };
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
