// The switch, priority, visibility and text of each kind of notification. A new
// kind takes one entry here and one call of enqueueNotification.

import type { NotificationKind, UserNotification } from '@hereabouts/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Row } from '../../db/tables';
import type { JobPriority } from '../queue/jobQueue';
import { isVisibleTo } from '../visibility';
import type { NotificationRow } from './notificationView';

interface KindDefinition {
  /** The column of `users` that turns the kind off; null if it is always sent. */
  switchColumn: (keyof Row<'users'> & `notify_${string}`) | null;
  priority: JobPriority;
  /** A condition on the tables that selectNotifications joins. */
  isVisibleTo: (recipientId: string) => RawBuilder<boolean>;
  /** Runs on every read, so the text follows edits and changes of handle. */
  createText: (
    row: NotificationRow
  ) => Pick<UserNotification, 'title' | 'body'>;
}

function isPostVisibleTo(recipientId: string) {
  return isVisibleTo(recipientId, 'posts');
}

export const NOTIFICATION_KINDS: Record<NotificationKind, KindDefinition> = {
  follow: {
    switchColumn: 'notify_follows',
    priority: 'low',
    isVisibleTo: isPostVisibleTo,
    createText: ({ details: { follow_type = 'person' }, ...row }) => ({
      title:
        follow_type === 'person'
          ? `New post from @${row.author_handle}`
          : `New post in a ${follow_type} you follow`,
      body: row.content_text,
    }),
  },
  safety_alert: {
    switchColumn: 'notify_safety',
    priority: 'high',
    isVisibleTo: isPostVisibleTo,
    createText: row => ({
      title: 'Safety alert in a place you follow',
      body: row.content_text,
    }),
  },
  pulse_answer: {
    switchColumn: 'notify_pulse',
    priority: 'normal',
    isVisibleTo: recipientId =>
      sql`${isVisibleTo(recipientId, 'answers')} and ${isVisibleTo(recipientId, 'questions')}`,
    createText: row => ({
      title: `@${row.author_handle} answered your question`,
      body: row.content_text,
    }),
  },
};
