// Publishes user:updated after the commit of a suspension, ban or reinstatement.

import type { Dependencies } from '../dependencies';
import { getUserRoomId } from '../events/rooms';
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
