// Lists, creates and deletes a user's blocks.

import { MAX_BLOCKS, type BlocksResponse } from '@hereabouts/shared';
import { ApiError, createValidationError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import { getUserRoomId } from '../events/rooms';
import { isUserVisibleTo } from '../visibility';
import { assertAuthorVisible, lockActiveUser } from './users';

export async function listBlockedUsers(
  { database }: Dependencies,
  blockerId: string
): Promise<BlocksResponse> {
  const users = await database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blocked_id')
    .select(['users.id', 'users.handle'])
    .where('blocker_id', '=', blockerId)
    .where(isUserVisibleTo(null, 'users.id'))
    .orderBy('users.handle')
    .$narrowType<{ handle: string }>()
    .execute();
  return { users };
}

/** Also deletes the follow of `blockedId`. */
export async function blockUser(
  { database, events }: Dependencies,
  blockerId: string,
  blockedId: string
): Promise<void> {
  if (blockerId === blockedId)
    throw createValidationError({ userId: 'You can’t block yourself' });

  await database.transaction().execute(async transaction => {
    await lockActiveUser(transaction, blockerId);
    await assertAuthorVisible(transaction, null, blockedId);

    const otherBlocks = await transaction
      .selectFrom('blocks')
      .select('blocked_id')
      .where('blocker_id', '=', blockerId)
      .where('blocked_id', '!=', blockedId)
      .execute();
    if (otherBlocks.length >= MAX_BLOCKS)
      throw new ApiError(
        'block_limit_exceeded',
        `A user can block at most ${MAX_BLOCKS} users`
      );

    await transaction
      .insertInto('blocks')
      .values({ blocker_id: blockerId, blocked_id: blockedId })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await transaction
      .deleteFrom('follows')
      .where('user_id', '=', blockerId)
      .where('person_id', '=', blockedId)
      .execute();
  });
  events.publish({ roomId: getUserRoomId(blockerId) }, 'blocks:changed', {});
}

export async function unblockUser(
  { database, events }: Dependencies,
  blockerId: string,
  blockedId: string
): Promise<void> {
  await database
    .deleteFrom('blocks')
    .where('blocker_id', '=', blockerId)
    .where('blocked_id', '=', blockedId)
    .execute();
  events.publish({ roomId: getUserRoomId(blockerId) }, 'blocks:changed', {});
}
