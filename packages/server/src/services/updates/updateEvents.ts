// Publishes update:* events to the room of the update's post, after the commit.

import { getDisplayPosition } from '@hereabouts/shared';
import type { Dependencies } from '../dependencies';
import { getAreaRoomId } from '../events/rooms';
import type { PostRow } from '../posts/postChanges';
import { publishPostState } from '../posts/postEvents';
import { findAudience, isPostVisibleTo, isVisibleTo } from '../visibility';
import { selectUpdates, toPublicUpdate } from './updateView';

type PostPosition = Pick<PostRow, 'display_lat' | 'display_lng'>;

function getPostRoomId(post: PostPosition): string {
  return getAreaRoomId(getDisplayPosition(post));
}

export function publishUpdateRemoved(
  { events }: Dependencies,
  update: { id: string; post_id: string } & PostPosition
): void {
  events.publish({ roomId: getPostRoomId(update) }, 'update:removed', {
    update_id: update.id,
    post_id: update.post_id,
  });
}

/** Publishes update:created or update:removed, then the post's new update_count. */
export async function publishUpdateVisibility(
  dependencies: Dependencies,
  updateId: string
): Promise<void> {
  const { database, events } = dependencies;
  const row = await selectUpdates(database)
    .innerJoin('posts', 'posts.id', 'updates.post_id')
    .select([
      'posts.author_id as post_author_id',
      'posts.display_lat',
      'posts.display_lng',
      isVisibleTo(null, 'updates').as('is_visible'),
    ])
    .where('updates.id', '=', updateId)
    .where(isPostVisibleTo(null, dependencies.clock.getNow()))
    .executeTakeFirst();
  if (!row) return;

  if (row.is_visible) {
    const update = toPublicUpdate(row);
    const audience = await findAudience(
      database,
      getPostRoomId(row),
      update.author
        ? [row.post_author_id, update.author.id]
        : [row.post_author_id]
    );
    events.publish(audience, 'update:created', update);
  } else {
    publishUpdateRemoved(dependencies, row);
  }
  await publishPostState(dependencies, row.post_id);
}
