// The live safety posts and followed-topic posts of an area. The app derives its
// area alerts from them, so the server stores nothing about a user's area.

import {
  MAX_ALERT_POSTS,
  type AlertsResponse,
  type AreaQuery,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import { isWithinRadius } from '../../db/geography';
import { selectAuthor } from '../accounts/users';
import type { Dependencies } from '../dependencies';
import { listAreaRoomIdsWithin } from '../events/rooms';
import { IS_LIVE } from '../feed/postSearch';
import { formatTimestamp } from '../posts/postView';
import { isVisibleTo } from '../visibility';

/** A topic's posts count from the time of the follow, so following raises no alert. */
export async function listAlertPosts(
  { clock, database }: Dependencies,
  viewerId: string | null,
  area: AreaQuery
): Promise<AlertsResponse> {
  const radiusM = area.radius_km * 1_000;
  const topicFollows = await database
    .selectFrom('follows')
    .select(['topic', 'created_at'])
    .where('user_id', '=', viewerId)
    .where('topic', 'is not', null)
    .execute();

  const posts = await database
    .selectFrom('posts')
    .select([
      'id',
      selectAuthor('posts.author_id'),
      'category',
      'title',
      'state',
      'display_lat',
      'display_lng',
      formatTimestamp('starts_at').as('starts_at'),
      formatTimestamp('ends_at').as('ends_at'),
      formatTimestamp('created_at').as('created_at'),
    ])
    .where(IS_LIVE)
    .where('ends_at', '>', clock.getNow())
    .where(isVisibleTo(viewerId, 'posts'))
    .where(isWithinRadius('display_position', area, radiusM))
    .where(eb =>
      eb.or([
        eb('category', '=', 'safety'),
        ...topicFollows.map(({ topic, created_at }) =>
          eb('category', '=', topic).and('created_at', '>=', created_at)
        ),
      ])
    )
    .orderBy(sql`category = 'safety'`, 'desc')
    .orderBy('posts.created_at', 'desc')
    .limit(MAX_ALERT_POSTS)
    .execute();

  return { posts, room_ids: listAreaRoomIdsWithin(area, radiusM) };
}
