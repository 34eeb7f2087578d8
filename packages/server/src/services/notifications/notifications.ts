// Lists a user's notifications, marks them read and deletes the expired ones.

import {
  NOTIFICATION_RETENTION_MS,
  type MarkNotificationsReadRequest,
  type NotificationsResponse,
  type PageQuery,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import type { Dependencies } from '../dependencies';
import { fetchNewestFirst } from '../pagination';
import { enqueueJob } from '../queue/jobQueue';
import { selectVisibleNotifications, toNotification } from './notificationView';

const DELETION_BATCH_SIZE = 10_000;

export async function listNotifications(
  { clock, database }: Dependencies,
  userId: string,
  { cursor }: PageQuery
): Promise<NotificationsResponse> {
  const query = selectVisibleNotifications(database, userId, clock.getNow());
  const [page, { unread_count }] = await Promise.all([
    fetchNewestFirst(query, 'notifications', cursor),
    query
      .clearSelect()
      .select(sql<number>`count(*)::int`.as('unread_count'))
      .where('is_read', '=', false)
      .executeTakeFirstOrThrow(),
  ]);
  return {
    notifications: page.rows.map(toNotification),
    unread_count,
    next_cursor: page.nextCursor,
  };
}

/** Marks the notifications that match every field of `filter`. */
export async function markNotificationsRead(
  { database }: Dependencies,
  userId: string,
  filter: MarkNotificationsReadRequest
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ is_read: true })
    .where(eb => eb.and({ ...filter, user_id: userId, is_read: false }))
    .execute();
}

/** Deletes one batch, and queues another job if the batch was full. */
export async function deleteExpiredNotifications({
  clock,
  database,
}: Dependencies): Promise<void> {
  const minCreatedAt = new Date(
    clock.getNow().getTime() - NOTIFICATION_RETENTION_MS
  );
  const { numDeletedRows } = await database
    .deleteFrom('notifications')
    .where(
      sql<boolean>`ctid = any(array(
        select ctid from notifications
        where created_at < ${minCreatedAt} limit ${DELETION_BATCH_SIZE}
      ))`
    )
    .executeTakeFirst();

  if (numDeletedRows >= DELETION_BATCH_SIZE)
    await enqueueJob(
      database,
      'delete_expired_notifications',
      {},
      { priority: 'low' }
    );
}
