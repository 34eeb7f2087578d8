// The notifications about a post's updates, state changes and closing.

import {
  getPrivateUpdateType,
  type NotificationKind,
  type PostKind,
} from '@hereabouts/shared';
import type { Database } from '../../db/database';
import type { Row } from '../../db/tables';
import type { PostRow } from '../posts/postChanges';
import { enqueueNotification, type Delivery } from './delivery';

function createNotification(kind: NotificationKind, post: PostRow) {
  return {
    kind,
    target_type: 'post' as const,
    target_id: post.id,
    post_id: post.id,
  };
}

async function listUpdateWriterIds(
  transaction: Database,
  postId: string
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('updates')
    .select('author_id')
    .distinct()
    .where('post_id', '=', postId)
    .execute();
  return rows.map(row => row.author_id);
}

/** The author's text update goes to the other writers; any other goes to the author. */
export async function createUpdateDelivery(
  transaction: Database,
  post: PostRow,
  update: Row<'updates'>
): Promise<Delivery> {
  return {
    eventKey: `update_created:${update.id}`,
    actorId: update.author_id,
    recipientIds:
      update.type === 'text' && update.author_id === post.author_id
        ? await listUpdateWriterIds(transaction, post.id)
        : [post.author_id],
    notification: {
      ...createNotification('post_update', post),
      update_id: update.id,
    },
  };
}

export async function notifyOfClosing(
  transaction: Database,
  post: PostRow
): Promise<void> {
  await enqueueNotification(transaction, {
    eventKey: `post_closed:${post.id}`,
    actorId: post.author_id,
    recipientIds: await listUpdateWriterIds(transaction, post.id),
    notification: createNotification('post_closed', post),
  });
}

function findStateKind(post: PostRow): NotificationKind | null {
  if (post.state === 'verified' || post.state === 'disputed')
    return `post_${post.state}`;

  const isLostPet = getPrivateUpdateType(post as PostKind) === 'sighting';
  return isLostPet && post.state === 'expired' && !post.close_reason
    ? 'still_missing'
    : null;
}

/** Notifies the author, at most once for each state of `post`. */
export async function notifyOfStateChange(
  transaction: Database,
  post: PostRow
): Promise<void> {
  const kind = findStateKind(post);
  if (!kind) return;

  await enqueueNotification(transaction, {
    eventKey: `${kind}:${post.id}`,
    actorId: null,
    recipientIds: [post.author_id],
    notification: createNotification(kind, post),
  });
}
