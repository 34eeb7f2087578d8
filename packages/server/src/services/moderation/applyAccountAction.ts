// Bans or reinstates an account. A ban deletes nothing, so `reinstate` reverts it.

import type { AccountActionRequest, Author } from '@hereabouts/shared';
import { publishUserUpdated } from '../accounts/accountEvents';
import {
  publishRecount,
  recountContributions,
} from '../accounts/contributions';
import { lockUser, toUser } from '../accounts/users';
import type { Dependencies } from '../dependencies';
import { calculateAccountVersion } from './accountReview';
import {
  assertNotOwnAccount,
  checkExpectedVersion,
  recordAction,
} from './actionRecords';

export async function applyAccountAction(
  dependencies: Dependencies,
  moderator: Author,
  request: AccountActionRequest
): Promise<void> {
  const { clock, database } = dependencies;
  const userId = request.target_id;
  const isBan = request.action === 'ban';
  assertNotOwnAccount(moderator.id, userId);

  const change = await database.transaction().execute(async transaction => {
    const row = await lockUser(transaction, userId);
    const now = clock.getNow();
    const user = toUser(row, now);
    const record = {
      ...request,
      moderator_id: moderator.id,
      author_id: userId,
      created_at: now,
    };
    const version = calculateAccountVersion(dependencies, user);
    if (
      (await checkExpectedVersion(transaction, record, version)) === 'repeated'
    )
      return null;

    const isRestricted = user.is_banned || user.suspended_until !== null;
    if (isBan ? user.is_banned : !isRestricted) return null;

    await transaction
      .updateTable('users')
      .set(
        isBan ? { banned_at: now } : { banned_at: null, suspended_until: null }
      )
      .where('id', '=', userId)
      .execute();
    await recordAction(transaction, record);
    // Lifting a suspension changes no count.
    const hasBanChanged = isBan !== user.is_banned;
    return {
      recount: hasBanChanged
        ? await recountContributions(transaction, userId, now)
        : null,
    };
  });
  if (!change) return;

  await publishUserUpdated(dependencies, userId);
  if (change.recount) await publishRecount(dependencies, change.recount);
}
