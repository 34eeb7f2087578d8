// Stores notifications and passes them to the PushGateway, in background jobs
// of at most BATCH_SIZE recipients.

import type { NotificationKind } from '@hereabouts/shared';
import { sql, type Insertable } from 'kysely';
import { NIL as NIL_UUID, v5 as deriveUuid } from 'uuid';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { Dependencies } from '../dependencies';
import { enqueueJob } from '../queue/jobQueue';
import { isUserVisibleTo } from '../visibility';
import { NOTIFICATION_KINDS } from './notificationKinds';
import { selectVisibleNotifications, toNotification } from './notificationView';

export interface Delivery {
  /** Identifies the event: a user gets at most one notification per key. */
  eventKey: string;
  /** The user who caused the event, or null if blocks do not apply to it. */
  actorId: string | null;
  recipientIds: string[];
  notification: Omit<
    Insertable<Tables['notifications']>,
    'id' | 'user_id' | 'created_at'
  >;
}

// A job of this size takes tens of milliseconds, which is the longest that a
// job of higher priority waits for a worker.
const BATCH_SIZE = 1_000;

/** Call it in the transaction of the write that causes the notification. */
export async function enqueueNotification(
  transaction: Database,
  { recipientIds, ...delivery }: Delivery
): Promise<void> {
  for (let start = 0; start < recipientIds.length; start += BATCH_SIZE) {
    await enqueueJob(
      transaction,
      'deliver_notification',
      {
        ...delivery,
        recipientIds: recipientIds.slice(start, start + BATCH_SIZE),
      },
      { priority: NOTIFICATION_KINDS[delivery.notification.kind].priority }
    );
  }
}

/**
 * A condition on `users`. It excludes frozen and banned users, users who
 * disabled `kind`, `actorId`, and users who block or are blocked by `actorId`.
 */
export function isEligibleRecipient(
  kind: NotificationKind,
  actorId: string | null
) {
  const { switchColumn } = NOTIFICATION_KINDS[kind];
  return sql<boolean>`(
    ${switchColumn ? sql.ref(`users.${switchColumn}`) : sql`true`}
    and users.id is distinct from ${actorId}
    and ${isUserVisibleTo(actorId, 'users.id')}
    and users.id not in (select blocker_id from blocks where blocked_id = ${actorId})
  )`;
}

/** Resolves with the inserted rows: none for a user who already has one. */
export function storeNotifications(
  database: Database,
  { eventKey, actorId, recipientIds, notification }: Delivery,
  createdAt: Date
): Promise<{ id: string; user_id: string }[]> {
  const values = {
    ...notification,
    id: deriveUuid(eventKey, NIL_UUID),
    created_at: createdAt,
  };
  const columns = Object.keys(values) as (keyof typeof values)[];
  const { update_id, answer_id, question_id, post_id } = notification;
  const contentId = update_id ?? answer_id ?? question_id ?? post_id;

  return database
    .insertInto('notifications')
    .columns(['user_id', ...columns])
    .expression(
      database
        .selectFrom('users')
        .select('users.id as user_id')
        .select(columns.map(column => sql.val(values[column]).as(column)))
        // Given the length of the array, the planner would scan all users.
        .where(
          sql<boolean>`users.id = any(array(select unnest(${recipientIds}::uuid[])))`
        )
        .where(isEligibleRecipient(notification.kind, actorId))
        // Content deleted since the job was queued would violate a foreign key.
        .where(
          sql<boolean>`exists (select from contents where id = ${contentId})`
        )
    )
    .onConflict(conflict => conflict.doNothing())
    .returning(['id', 'user_id'])
    .execute();
}

/** Sends at most once: a retry after a gateway error finds the rows stored. */
export async function deliverNotification(
  { clock, database, pushGateway }: Dependencies,
  delivery: Delivery
): Promise<void> {
  const storedRows = await storeNotifications(
    database,
    delivery,
    clock.getNow()
  );
  const [firstRow] = storedRows;
  if (!firstRow) return;

  // The rows differ only in user_id, so all recipients get the same payload.
  const row = await selectVisibleNotifications(
    database,
    firstRow.user_id,
    clock.getNow()
  )
    .where('notifications.id', '=', firstRow.id)
    .executeTakeFirst();
  if (!row) return;

  const payload = toNotification({ ...row, is_read: false });
  await Promise.all(
    storedRows.map(({ user_id }) => pushGateway.send(user_id, payload))
  );
}
