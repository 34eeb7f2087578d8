// A user's stored notifications, less those about content they may no longer see.

import type {
  NotificationsResponse,
  PageQuery,
  UserNotification,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { Row } from '../../db/tables';
import type { Dependencies } from '../dependencies';
import { fetchNewestFirst } from '../pagination';
import { isVisibleTo } from '../visibility';

export function toNotification(row: Row<'notifications'>): UserNotification {
  return {
    id: row.id,
    kind: row.kind,
    title: row.title,
    body: row.body,
    target_type: row.target_type,
    target_id: row.target_id,
    is_read: row.is_read,
    created_at: row.created_at.toISOString(),
  };
}

function filterVisibleNotifications(database: Database, userId: string) {
  return database
    .selectFrom('notifications')
    .where('user_id', '=', userId)
    .where(eb =>
      eb.or([
        eb.exists(
          eb
            .selectFrom('posts')
            .whereRef('posts.id', '=', 'notifications.post_id')
            .where(isVisibleTo(userId, 'posts'))
        ),
        eb.exists(
          eb
            .selectFrom('answers')
            .innerJoin('questions', 'questions.id', 'answers.question_id')
            .whereRef('answers.id', '=', 'notifications.answer_id')
            .where(isVisibleTo(userId, 'answers'))
            .where(isVisibleTo(userId, 'questions'))
        ),
      ])
    );
}

export async function listNotifications(
  { database }: Dependencies,
  userId: string,
  { cursor }: PageQuery
): Promise<NotificationsResponse> {
  const visibleNotifications = filterVisibleNotifications(database, userId);
  const [page, unread] = await Promise.all([
    fetchNewestFirst(visibleNotifications.selectAll(), 'notifications', cursor),
    visibleNotifications
      .select(sql<number>`count(*)::int`.as('count'))
      .where('is_read', '=', false)
      .executeTakeFirstOrThrow(),
  ]);
  return {
    notifications: page.rows.map(toNotification),
    unread_count: unread.count,
    next_cursor: page.nextCursor,
  };
}

export async function markNotificationsRead(
  { database }: Dependencies,
  userId: string
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ is_read: true })
    .where('user_id', '=', userId)
    .where('is_read', '=', false)
    .execute();
}
