// The live safety posts and followed-topic posts of an area. The app derives its
// area alerts from them, so the server stores nothing about a user's area.

import {
  getTabWindow,
  type AlertsResponse,
  type AreaQuery,
  type Category,
  type TrustState,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import { formatTimestamp } from '../../db/formatTimestamp';
import { executePrepared } from '../../db/preparedQueries';
import { measureDistanceM } from '../../db/geography';
import type { Dependencies } from '../dependencies';
import { listAreaRoomIdsWithin } from '../events/rooms';
import { PIN_COLUMNS } from '../feed/getMap';
import { filterPosts } from '../feed/postSearch';

const MAX_POSTS_PER_CATEGORY = 30;

/** A topic's posts count from the time of the follow, so following raises no alert. */
export async function listAlertPosts(
  { clock, database, pool }: Dependencies,
  viewerId: string | null,
  query: AreaQuery
): Promise<AlertsResponse> {
  const area = { center: query, radiusM: query.radius_km * 1_000 };
  const nearestPosts = filterPosts(database.selectFrom('posts'), {
    viewerId,
    origin: query,
    area,
    window: getTabWindow('all', clock.getNow()),
  })
    .select([
      ...PIN_COLUMNS,
      'title',
      formatTimestamp('created_at').as('created_at'),
    ])
    .$narrowType<{ state: TrustState }>()
    .orderBy(measureDistanceM('display_position', query))
    .limit(sql.lit(MAX_POSTS_PER_CATEGORY + 1));

  const topicFollows = await database
    .selectFrom('follows')
    .select(['topic', 'created_at'])
    .where('user_id', '=', viewerId)
    .where('topic', '!=', 'safety')
    .$narrowType<{ topic: Category }>()
    .execute();
  const topics = [
    { topic: 'safety', created_at: new Date(0) } as const,
    ...topicFollows,
  ];

  const response: AlertsResponse = {
    posts: [],
    truncated_categories: [],
    room_ids: listAreaRoomIdsWithin(area.center, area.radiusM),
  };
  // One query per category, because the index scan filters by equality only.
  for (const { topic, created_at } of topics) {
    const posts = await executePrepared(
      pool,
      nearestPosts
        .where('category', '=', topic)
        .where(
          'created_at',
          '>=',
          sql<Date>`(select ${created_at}::timestamptz)`
        )
        .compile()
    );
    response.posts.push(...posts.slice(0, MAX_POSTS_PER_CATEGORY));
    if (posts.length > MAX_POSTS_PER_CATEGORY)
      response.truncated_categories.push(topic);
  }
  return response;
}
