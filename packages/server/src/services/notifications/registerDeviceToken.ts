// Stores a device token and passes it to the PushGateway.

import type { DeviceTokenRequest } from '@hereabouts/shared';
import { lockActiveUser } from '../accounts/users';
import type { Dependencies } from '../dependencies';

const MAX_TOKENS_PER_USER = 10;

/** Beyond MAX_TOKENS_PER_USER, deletes the least recently registered tokens. */
export async function registerDeviceToken(
  { clock, database, pushGateway }: Dependencies,
  userId: string,
  { token, platform }: DeviceTokenRequest
): Promise<void> {
  const registration = {
    user_id: userId,
    platform,
    updated_at: clock.getNow(),
  };

  await database.transaction().execute(async transaction => {
    await lockActiveUser(transaction, userId);
    await transaction
      .insertInto('device_tokens')
      .values({ token, ...registration })
      .onConflict(conflict =>
        conflict.column('token').doUpdateSet(registration)
      )
      .execute();

    const excessTokens = transaction
      .selectFrom('device_tokens')
      .select('token')
      .where('user_id', '=', userId)
      .where('token', '!=', token)
      .orderBy('updated_at', 'desc')
      .offset(MAX_TOKENS_PER_USER - 1);
    await transaction
      .deleteFrom('device_tokens')
      .where('token', 'in', excessTokens)
      .execute();
  });
  await pushGateway.registerToken(token, platform);
}
