// Publishes the events of a change to an account's status. Call these after the commit.

import type { ContentTarget } from '@hereabouts/shared';
import { sql } from 'kysely';
import type { Dependencies } from '../dependencies';
import { getUserRoomId } from '../events/rooms';
import { publishVisibilityChange } from '../moderation/content';
import { incrementPostRevisions } from '../posts/incrementPostRevisions';
import { toUser, USER_COLUMNS } from './users';

export async function publishUserUpdated(
  { clock, database, events }: Dependencies,
  userId: string
): Promise<void> {
  const row = await database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirst();
  if (row)
    events.publish(
      { roomId: getUserRoomId(userId) },
      'user:updated',
      toUser(row, clock.getNow())
    );
}

/** Publishes the removal or return of the content of a frozen, banned or reinstated user. */
export async function publishAccountContent(
  dependencies: Dependencies,
  userId: string
): Promise<void> {
  const { clock, database } = dependencies;
  const now = clock.getNow();

  for (const { id } of await incrementPostRevisions(database, userId, now))
    await publishVisibilityChange(dependencies, {
      target_type: 'post',
      target_id: id,
    });

  const { rows: otherTargets } = await sql<ContentTarget>`
    select 'question' as target_type, id as target_id from questions
    where author_id = ${userId} and closes_at > ${now}
    union all
    select 'answer', answers.id from answers join questions on questions.id = question_id
    where answers.author_id = ${userId} and closes_at > ${now}
    union all
    select 'update', updates.id from updates join posts on posts.id = post_id
    where updates.author_id = ${userId} and ends_at > ${now}
  `.execute(database);
  for (const target of otherTargets)
    await publishVisibilityChange(dependencies, target);
}
