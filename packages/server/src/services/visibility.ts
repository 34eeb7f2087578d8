// The visibility rules. Content is visible if it is not hidden and its author is
// not frozen, banned, or blocked by the viewer.

import {
  DAY_MS,
  POST_ARCHIVE_DELAY_DAYS,
  type Position,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Audience } from './events/eventPublisher';
import { listAreaRoomIdsAt } from './events/rooms';

type ContentTable = 'posts' | 'questions' | 'answers' | 'updates';

/** True for a user who is neither frozen nor banned. */
export function isUserActive(userIdColumn: string) {
  // "not in" would hash every banned user for each query.
  return sql<boolean>`not exists (
    select from users as inactive_users
    where inactive_users.id = ${sql.ref(userIdColumn)}
      and (deletion_requested_at is not null or banned_at is not null)
  )`;
}

/** True for a user who has requested deletion. */
export function isUserFrozen(userIdColumn: string) {
  return sql<boolean>`(
    select deletion_requested_at is not null from users where id = ${sql.ref(userIdColumn)}
  )`;
}

export function isModerator(userId: string | null) {
  return sql<boolean>`exists (
    select from users where id = ${userId} and role = 'moderator' and banned_at is null
  )`;
}

/** `viewerId` is null for a signed-out viewer. */
export function isUserVisibleTo(viewerId: string | null, userIdColumn: string) {
  const userId = sql.ref(userIdColumn);
  const isActive = isUserActive(userIdColumn);
  if (viewerId === null) return isActive;

  return sql<boolean>`(
    ${isActive}
    and ${userId} not in (select blocked_id from blocks where blocker_id = ${viewerId})
  )`;
}

export function isVisibleTo(viewerId: string | null, table: ContentTable) {
  return sql<boolean>`(
    ${sql.ref(`${table}.hidden_by`)} is null
    and ${isUserVisibleTo(viewerId, `${table}.author_id`)}
  )`;
}

/** True from POST_ARCHIVE_DELAY_DAYS after `ends_at` or `closed_at`, whichever is first. */
export function isPostArchived(now: Date) {
  const cutoff = new Date(now.getTime() - POST_ARCHIVE_DELAY_DAYS * DAY_MS);
  return sql<boolean>`(least(posts.ends_at, posts.closed_at) <= ${cutoff})`;
}

/** True for the viewer's own post, and for a visible post that is not archived. */
export function isPostVisibleTo(viewerId: string | null, now: Date) {
  return sql<boolean>`(
    posts.author_id is not distinct from ${viewerId}
    or ${isVisibleTo(viewerId, 'posts')} and not ${isPostArchived(now)}
  )`;
}

/** The rule for a read by id. A moderator reads any post unless its author is frozen. */
export function isPostReadableBy(viewerId: string | null, now: Date) {
  return sql<boolean>`(
    ${isPostVisibleTo(viewerId, now)}
    or ${isModerator(viewerId)} and not ${isUserFrozen('posts.author_id')}
  )`;
}

/** The audience of a broadcast: `roomId`, except users who block any of `authorIds`. */
export async function findAudience(
  database: Database,
  roomId: Audience['roomId'],
  authorIds: string[]
): Promise<Audience> {
  const blocks = await database
    .selectFrom('blocks')
    .select('blocker_id')
    .where('blocked_id', 'in', authorIds)
    .execute();
  return { roomId, excludedUserIds: blocks.map(block => block.blocker_id) };
}

/** The audience of content that `authorId` published at `position`. */
export function findAreaAudience(
  database: Database,
  position: Position,
  authorId: string
): Promise<Audience> {
  return findAudience(database, listAreaRoomIdsAt(position), [authorId]);
}
