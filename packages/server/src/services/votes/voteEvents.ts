// Publishes events to the own rooms of a post's voters, because an area event has
// no `viewer_vote`. Call these after the commit.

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

export async function publishVoteExists(
  { database, events }: Dependencies,
  postId: string,
  excludedUserIds?: string[]
): Promise<void> {
  const votes = await database
    .selectFrom('votes')
    .select('user_id')
    .where('post_id', '=', postId)
    .execute();
  events.publish(
    { roomId: votes.map(vote => getUserRoomId(vote.user_id)), excludedUserIds },
    'vote:exists',
    { post_id: postId }
  );
}
