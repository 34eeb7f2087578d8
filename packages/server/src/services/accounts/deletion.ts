// Account deletion: an immediate freeze, then a purge of every row and file.

import { HOUR_MS } from '@hereabouts/shared';
import type { Row } from '../../db/tables';
import { calculateEmailHmac } from '../auth/emailAddresses';
import type { Dependencies } from '../dependencies';
import { deletePhotos } from '../photos/deletePhotos';
import { getUserRoomId } from '../events/rooms';
import { runForEach } from '../queue/runForEach';
import { publishRecount, recountContributions } from './contributions';
import {
  deleteEndedSuspensions,
  retainSuspension,
} from './retainedSuspensions';

// Exceeds the duration of any in-flight request of the account.
const PURGE_DELAY_MS = HOUR_MS;

export async function freezeAccount(
  dependencies: Dependencies,
  userId: string
): Promise<void> {
  const { clock, database, events } = dependencies;
  const now = clock.getNow();

  const recount = await database.transaction().execute(async transaction => {
    await transaction
      .updateTable('users')
      .set({ deletion_requested_at: now })
      .where('id', '=', userId)
      .execute();
    await transaction
      .deleteFrom('sessions')
      .where('user_id', '=', userId)
      .execute();
    const result = await recountContributions(transaction, userId, now);
    await transaction
      .deleteFrom('votes')
      .where('user_id', '=', userId)
      .execute();
    return result;
  });

  events.disconnectRoom(getUserRoomId(userId));
  await publishRecount(dependencies, recount);
}

async function purgeAccount(
  dependencies: Dependencies,
  user: Row<'users'> & { deletion_requested_at: Date }
): Promise<void> {
  const { config, database } = dependencies;
  const emailHmac = calculateEmailHmac(config.authSecret, user.email);
  const photos = await database
    .selectFrom('photos')
    .select(['id', 'storage_key'])
    .where('owner_id', '=', user.id)
    .execute();
  await deletePhotos(dependencies, photos);
  await database
    .deleteFrom('sign_in_codes')
    .where('email_hmac', '=', emailHmac)
    .execute();
  await database
    .deleteFrom('rate_limits')
    .where(eb => eb.fn('split_part', ['key', eb.val(':'), eb.lit(2)]), 'in', [
      user.id,
      emailHmac,
    ])
    .execute();
  await retainSuspension(dependencies, user);
  // Deleted last, so that an interrupted purge runs again. All other rows cascade.
  await database.deleteFrom('users').where('id', '=', user.id).execute();
}

export async function purgeFrozenAccounts(
  dependencies: Dependencies
): Promise<void> {
  const { clock, database } = dependencies;
  const users = await database
    .selectFrom('users')
    .selectAll()
    .where(
      'deletion_requested_at',
      '<=',
      new Date(clock.getNow().getTime() - PURGE_DELAY_MS)
    )
    .$narrowType<{ deletion_requested_at: Date }>()
    .execute();

  await deleteEndedSuspensions(dependencies);
  await runForEach(users, user => purgeAccount(dependencies, user));
}
