// Queries on the reports of one target, and the recount that sets its `hidden_by`.

import type { ContentTarget } from '@hereabouts/shared';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { enqueueNotification } from '../notifications/delivery';
import { isUserActive } from '../visibility';
import { setHiddenBy, type LockedContent } from './content';

const HIDING_REPORT_COUNT = 3;

/** True for an auto-flag, and for the report of a user who is neither frozen nor banned. */
export const IS_COUNTED_REPORT = sql<boolean>`(
  reports.reporter_id is null or ${isUserActive('reports.reporter_id')}
)`;

export function isReportOf({ target_type, target_id }: ContentTarget) {
  return sql<boolean>`(reports.target_id = ${target_id} and reports.target_type = ${target_type})`;
}

/** The columns of a new report that refer to `target` and its author. */
export function toReportColumns({ target_type, target_id }: ContentTarget) {
  return {
    target_type,
    [`${target_type}_id`]: target_id,
    author_id: sql<string>`(
      select author_id from contents where id = ${target_id} and type = ${target_type}
    )`,
  };
}

/** Lets dismissed reporters report an edited post again, until the next decision. */
export async function allowRepeatedReports(
  transaction: Database,
  postId: string
): Promise<void> {
  await transaction
    .updateTable('reports')
    .set({ is_repeatable: true })
    .where('post_id', '=', postId)
    .where('status', '=', 'dismissed')
    .execute();
}

async function notifyModerators(
  transaction: Database,
  content: LockedContent,
  reportIds: string[]
): Promise<void> {
  const moderators = await transaction
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'moderator')
    .where('id', '!=', content.author_id)
    .execute();

  await enqueueNotification(transaction, {
    eventKey: `content_hidden:${reportIds.join()}`,
    actorId: null,
    recipientIds: moderators.map(moderator => moderator.id),
    notification: {
      kind: 'content_hidden',
      target_type: 'moderation_queue',
      target_id: content.target_id,
      [`${content.target_type}_id`]: content.target_id,
    },
  });
}

/**
 * Derives `hidden_by` from the open reports that count, unless a moderator hid
 * `content`. Resolves with true if the visibility changed.
 */
export async function recountReports(
  transaction: Database,
  content: LockedContent,
  now: Date
): Promise<boolean> {
  if (content.hidden_by === 'moderator') return false;

  const reports = await transaction
    .selectFrom('reports')
    .select('id')
    .where(isReportOf(content))
    .where('status', '=', 'open')
    .where('reporter_id', 'is not', null)
    .where(IS_COUNTED_REPORT)
    .orderBy('id')
    .execute();
  const hiddenBy = reports.length >= HIDING_REPORT_COUNT ? 'reports' : null;
  if (hiddenBy === content.hidden_by) return false;

  await setHiddenBy(transaction, content, hiddenBy, now);
  if (hiddenBy)
    await notifyModerators(
      transaction,
      content,
      reports.map(report => report.id)
    );
  return true;
}
