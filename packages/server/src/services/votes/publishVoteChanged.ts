// Publishes vote:changed to the voters' own rooms. Call it after the commit.

import type { Dependencies } from '../dependencies';
import { getUserRoomId } from '../events/rooms';
import type { PostRow } from '../posts/postChanges';

export function publishVoteChanged(
  { events }: Dependencies,
  voterIds: string[],
  post: PostRow
): void {
  events.publish({ roomId: voterIds.map(getUserRoomId) }, 'vote:changed', {
    post_id: post.id,
    revision: post.revision,
  });
}
