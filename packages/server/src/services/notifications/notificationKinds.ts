// The switch, priority, visibility and text of each kind of notification. A new
// kind takes one entry here and one call of enqueueNotification.

import {
  describePostEnding,
  REDACTED_UPDATE_TEXTS,
  type NotificationKind,
  type UserNotification,
} from '@hereabouts/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Row } from '../../db/tables';
import type { JobPriority } from '../queue/jobQueue';
import {
  isModerator,
  isPostVisibleTo,
  isUserActive,
  isVisibleTo,
} from '../visibility';
import type { NotificationRow } from './notificationView';

interface KindDefinition {
  /** The column of `users` that turns the kind off; null if it is always sent. */
  switchColumn: (keyof Row<'users'> & `notify_${string}`) | null;
  priority: JobPriority;
  /**
   * A condition on the tables that selectNotifications joins. It must be equal for
   * all eligible recipients, because deliverNotification tests only the first.
   */
  isVisibleTo: (recipientId: string, now: Date) => RawBuilder<boolean>;
  /** Runs on every read, so the text follows edits and changes of handle. */
  createText: (
    row: NotificationRow
  ) => Pick<UserNotification, 'title' | 'body'>;
}

/** A kind that reports a change of a post's state, with the post's title as its body. */
function createPostStateKind(
  getTitle: (row: NotificationRow) => string
): KindDefinition {
  return {
    switchColumn: 'notify_updates',
    priority: 'normal',
    isVisibleTo: isPostVisibleTo,
    createText: row => ({ title: getTitle(row), body: row.content_text }),
  };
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
  post_update: {
    switchColumn: 'notify_updates',
    priority: 'normal',
    isVisibleTo: (recipientId, now) =>
      sql`${isVisibleTo(recipientId, 'updates')} and ${isPostVisibleTo(recipientId, now)}`,
    // A sighting or claim is redacted, because a locked screen shows this text.
    createText: ({ update_type, update_text, ...row }) =>
      update_type === 'sighting' || update_type === 'claim'
        ? { title: REDACTED_UPDATE_TEXTS[update_type], body: row.content_text }
        : {
            title: `@${row.author_handle} added an update to “${row.content_text}”`,
            body: update_text ?? '',
          },
  },
  post_verified: createPostStateKind(() => 'Your post is Verified'),
  post_disputed: createPostStateKind(() => 'Your post is Disputed'),
  post_closed: createPostStateKind(describePostEnding),
  still_missing: createPostStateKind(() => 'Still missing?'),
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
  content_hidden: {
    switchColumn: null,
    priority: 'high',
    isVisibleTo: recipientId => sql`${isModerator(recipientId)} and exists (
      select from contents
      where contents.id = notifications.target_id and ${isUserActive('contents.author_id')}
    )`,
    createText: row => ({
      title: 'Hidden by reports, waiting for review',
      body: row.update_id ? 'An update on a post' : row.content_text,
    }),
  },
};
