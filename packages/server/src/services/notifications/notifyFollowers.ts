// Notifies the followers of a new post's author and of the places that it
// matches. The app raises topic alerts, because only it has the user's area.

import { getDisplayPosition } from '@hereabouts/shared';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { Dependencies } from '../dependencies';
import {
  PERSON_MATCHES_POST,
  PLACE_MATCHES_POST,
  PLACE_MAY_MATCH_POST,
} from '../follows/followMatch';
import { hasPostEnded, type PostRow } from '../posts/postChanges';
import { enqueueJob } from '../queue/jobQueue';
import { isVisibleTo } from '../visibility';
import { enqueueNotification, type Delivery } from './delivery';
import { NOTIFICATION_KINDS } from './notificationKinds';

/** Queues notifyFollowers, so that the request does not depend on the follower count. */
export function enqueueNotifyFollowers(
  transaction: Database,
  post: PostRow
): Promise<void> {
  const kind = post.category === 'safety' ? 'safety_alert' : 'follow';
  return enqueueJob(
    transaction,
    'notify_followers',
    { postId: post.id },
    { priority: NOTIFICATION_KINDS[kind].priority }
  );
}

async function listFollowerIds(database: Database, post: PostRow) {
  const followers = database
    .selectFrom(['posts', 'follows'])
    .select('follows.user_id')
    .distinct()
    .where('posts.id', '=', post.id)
    .orderBy('follows.user_id');
  const personRows = await followers.where(PERSON_MATCHES_POST).execute();
  const placeRows = await followers
    .where(sql<boolean>`${PLACE_MAY_MATCH_POST} and ${PLACE_MATCHES_POST}`)
    .innerJoin('users', 'users.id', 'follows.user_id')
    .$if(post.category === 'safety', query =>
      query.where('users.notify_safety', '=', true)
    )
    .execute();
  return {
    person: personRows.map(row => row.user_id),
    place: placeRows.map(row => row.user_id),
  };
}

function excludeIds(ids: string[], excludedIds: string[]): string[] {
  const excludedIdSet = new Set(excludedIds);
  return ids.filter(id => !excludedIdSet.has(id));
}

/** Each follower is in one delivery: safety alert before person, person before place. */
export async function listPostDeliveries(
  { database, gazetteer }: Dependencies,
  post: PostRow
): Promise<Delivery[]> {
  const followerIds = await listFollowerIds(database, post);
  const town = await gazetteer.reverseGeocode(getDisplayPosition(post));
  const personDetails = { follow_type: 'person', town: town?.name } as const;

  const createDelivery = (
    recipientIds: string[],
    fields: Pick<Delivery['notification'], 'kind' | 'details'>
  ): Delivery => ({
    eventKey: `post_created:${post.id}`,
    actorId: post.author_id,
    recipientIds,
    notification: {
      ...fields,
      target_type: 'post',
      target_id: post.id,
      post_id: post.id,
    },
  });

  if (post.category === 'safety') {
    return [
      createDelivery(followerIds.place, { kind: 'safety_alert' }),
      createDelivery(excludeIds(followerIds.person, followerIds.place), {
        kind: 'follow',
        details: personDetails,
      }),
    ];
  }
  return [
    createDelivery(followerIds.person, {
      kind: 'follow',
      details: personDetails,
    }),
    createDelivery(excludeIds(followerIds.place, followerIds.person), {
      kind: 'follow',
      details: { follow_type: 'place' },
    }),
  ];
}

export async function notifyFollowers(
  dependencies: Dependencies,
  postId: string
): Promise<void> {
  const { clock, database } = dependencies;
  const post = await database
    .selectFrom('posts')
    .selectAll()
    .where('id', '=', postId)
    .where(isVisibleTo(null, 'posts'))
    .executeTakeFirst();
  if (!post || hasPostEnded(post, clock.getNow())) return;

  for (const delivery of await listPostDeliveries(dependencies, post))
    await enqueueNotification(database, delivery);
}
