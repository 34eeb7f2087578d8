// A user's followed topics, places and people.

import {
  followTargetSchema,
  MAX_FOLLOWS,
  type Follow,
  type FollowRequest,
  type FollowTarget,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { lockActiveUser } from '../accounts/users';
import { ApiError, createValidationError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import { isUserVisibleTo } from '../visibility';

function selectFollows(database: Database, userId: string) {
  return database
    .selectFrom('follows')
    .leftJoin('users as people', 'people.id', 'follows.person_id')
    .select([
      'follows.id',
      'target_type',
      'topic',
      'place_name',
      'place_lat',
      'place_lng',
      'place_radius_m',
      'person_id',
      'people.handle as person_handle',
    ])
    .where('user_id', '=', userId)
    .where(eb =>
      eb('person_id', 'is', null).or(
        isUserVisibleTo(userId, 'follows.person_id')
      )
    );
}

function toFollow(row: { id: string; person_handle: string | null }): Follow {
  const target = followTargetSchema.parse(row);
  return target.target_type === 'person'
    ? { id: row.id, ...target, person_handle: row.person_handle ?? '' }
    : { id: row.id, ...target };
}

export async function listFollows(
  { database }: Dependencies,
  userId: string
): Promise<Follow[]> {
  const rows = await selectFollows(database, userId)
    .orderBy('follows.created_at')
    .orderBy('follows.id')
    .execute();
  return rows.map(toFollow);
}

function createPersonNotFoundError(): ApiError {
  return new ApiError(
    'not_found',
    'No user has this person_id or person_handle'
  );
}

/** A user whom `userId` may not see gives the same error as an unknown one. */
async function resolveTarget(
  database: Database,
  userId: string,
  request: FollowRequest
): Promise<FollowTarget> {
  if (request.target_type !== 'person') return request;

  const { person_id, person_handle } = request;
  const person = await database
    .selectFrom('users')
    .select('id')
    .where(eb =>
      person_id
        ? eb('id', '=', person_id)
        : eb(sql`lower(handle)`, '=', person_handle?.toLowerCase())
    )
    .where('handle', 'is not', null)
    .where(isUserVisibleTo(userId, 'users.id'))
    .executeTakeFirstOrThrow(createPersonNotFoundError);
  if (person.id === userId) {
    throw createValidationError({
      [person_id ? 'person_id' : 'person_handle']: 'You can’t follow yourself',
    });
  }
  return { target_type: 'person', person_id: person.id };
}

/** Following a target again returns the stored follow. */
export async function createFollow(
  { clock, database }: Dependencies,
  userId: string,
  request: FollowRequest
): Promise<Follow> {
  return database.transaction().execute(async transaction => {
    await lockActiveUser(transaction, userId);
    const target = await resolveTarget(transaction, userId, request);

    const followQuery = selectFollows(transaction, userId).where(eb =>
      eb.and(target)
    );
    const storedRow = await followQuery.executeTakeFirst();
    if (storedRow) return toFollow(storedRow);

    const rows = await selectFollows(transaction, userId).execute();
    if (rows.length >= MAX_FOLLOWS)
      throw new ApiError(
        'follow_limit_exceeded',
        `A user can have at most ${MAX_FOLLOWS} follows`
      );

    await transaction
      .insertInto('follows')
      .values({ ...target, user_id: userId, created_at: clock.getNow() })
      .execute();
    // followQuery has no row if person_id requested deletion since resolveTarget.
    const row = await followQuery.executeTakeFirstOrThrow(
      createPersonNotFoundError
    );
    return toFollow(row);
  });
}

export async function deleteFollow(
  { database }: Dependencies,
  userId: string,
  followId: string
): Promise<void> {
  await database
    .deleteFrom('follows')
    .where('id', '=', followId)
    .where('user_id', '=', userId)
    .execute();
}
