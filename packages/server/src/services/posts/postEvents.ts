// Tells the listeners of a post's area about it. Call these after the commit.

import { getDisplayPosition, type Post } from '@hereabouts/shared';
import { publishCityCell } from '../city/cityCells';
import type { Dependencies } from '../dependencies';
import { getCellRoomId } from '../events/rooms';
import { findAudience } from '../visibility';
import type { PostRow } from './postChanges';
import { SIGNED_OUT_VIEWER } from './postView';
import { findPost } from './readPosts';

async function findBroadcast(dependencies: Dependencies, postId: string) {
  const post = await findPost(dependencies, SIGNED_OUT_VIEWER, postId);
  return (
    post && {
      post,
      audience: await findAudience(dependencies.database, post.room_id, [
        post.author.id,
      ]),
    }
  );
}

function toStateEvent(post: Post) {
  return {
    post_id: post.id,
    state: post.state,
    confirm_count: post.confirm_count,
    dispute_count: post.dispute_count,
    trust_score: post.trust_score,
    last_confirmed_at: post.last_confirmed_at,
    last_disputed_at: post.last_disputed_at,
    recent_dispute_count: post.recent_dispute_count,
    update_count: post.update_count,
    last_update_at: post.last_update_at,
    revision: post.revision,
  };
}

export async function publishPostCreated(
  dependencies: Dependencies,
  post: PostRow
): Promise<void> {
  const broadcast = await findBroadcast(dependencies, post.id);
  if (broadcast)
    dependencies.events.publish(
      broadcast.audience,
      'post:created',
      broadcast.post
    );
  await publishCityCell(dependencies, post);
}

export async function publishPostState(
  dependencies: Dependencies,
  postId: string
): Promise<void> {
  const broadcast = await findBroadcast(dependencies, postId);
  if (broadcast)
    dependencies.events.publish(
      broadcast.audience,
      'post:state',
      toStateEvent(broadcast.post)
    );
}

export async function publishPostUpdated(
  dependencies: Dependencies,
  postId: string
): Promise<void> {
  const broadcast = await findBroadcast(dependencies, postId);
  if (!broadcast) return;
  dependencies.events.publish(
    broadcast.audience,
    'post:updated',
    broadcast.post
  );
  dependencies.events.publish(
    broadcast.audience,
    'post:state',
    toStateEvent(broadcast.post)
  );
}

function publishRemovalFromFeed({ events }: Dependencies, post: PostRow): void {
  events.publish(
    { roomId: getCellRoomId('area', getDisplayPosition(post)) },
    'post:removed',
    { post_id: post.id }
  );
}

/** An ended post leaves the feed, but City pulse still counts it. */
export async function publishPostEnded(
  dependencies: Dependencies,
  post: PostRow
): Promise<void> {
  await publishPostState(dependencies, post.id);
  publishRemovalFromFeed(dependencies, post);
}

export async function publishPostRemoved(
  dependencies: Dependencies,
  post: PostRow
): Promise<void> {
  publishRemovalFromFeed(dependencies, post);
  await publishCityCell(dependencies, post);
}
