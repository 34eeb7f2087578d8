// Notifications as their recipient sees them. The text is built from the
// current content.

import { getDisplayPosition, type UserNotification } from '@hereabouts/shared';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../../db/database';
import { NOTIFICATION_KINDS } from './notificationKinds';

/** Joins the content that each row references. Applies no visibility rule. */
function selectNotifications(database: Database) {
  return database
    .selectFrom('notifications')
    .leftJoin('posts', 'posts.id', 'notifications.post_id')
    .leftJoin('updates', 'updates.id', 'notifications.update_id')
    .leftJoin('answers', 'answers.id', 'notifications.answer_id')
    .leftJoin('questions', join =>
      join.on(
        sql<boolean>`questions.id = coalesce(answers.question_id, notifications.question_id)`
      )
    )
    .selectAll('notifications')
    .select([
      'posts.display_lat',
      'posts.display_lng',
      'posts.close_reason',
      'updates.type as update_type',
      'updates.text as update_text',
      sql<string>`coalesce(answers.text, questions.text, posts.title, '')`.as(
        'content_text'
      ),
      sql<string>`(
        select handle from users
        where users.id = coalesce(updates.author_id, answers.author_id, questions.author_id, posts.author_id)
      )`.as('author_handle'),
    ]);
}

export type NotificationRow = InferResult<
  ReturnType<typeof selectNotifications>
>[number];

export function selectVisibleNotifications(
  database: Database,
  userId: string,
  now: Date
) {
  return selectNotifications(database)
    .where('notifications.user_id', '=', userId)
    .where(eb =>
      eb.or(
        Object.entries(NOTIFICATION_KINDS).map(
          ([kind, { isVisibleTo }]) =>
            sql<boolean>`(notifications.kind = ${kind} and (${isVisibleTo(userId, now)}))`
        )
      )
    );
}

function toPostLocation({
  details,
  display_lat,
  display_lng,
}: NotificationRow) {
  if (!details.town || display_lat === null || display_lng === null)
    return null;
  return {
    town: details.town,
    ...getDisplayPosition({ display_lat, display_lng }),
  };
}

export function toNotification(row: NotificationRow): UserNotification {
  return {
    id: row.id,
    kind: row.kind,
    ...NOTIFICATION_KINDS[row.kind].createText(row),
    target_type: row.target_type,
    target_id: row.target_id,
    answer_id: row.answer_id,
    post_location: toPostLocation(row),
    is_read: row.is_read,
    created_at: row.created_at.toISOString(),
  };
}
