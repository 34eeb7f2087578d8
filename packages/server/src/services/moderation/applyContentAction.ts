// Applies a moderator's decision on content and records who made it. An action
// that changes nothing, such as a repeated request, is not recorded.

import {
  DAY_MS,
  SUSPENSION_DAYS,
  type Author,
  type ContentAction,
  type ContentActionRequest,
  type HiddenBy,
} from '@hereabouts/shared';
import type { Database } from '../../db/database';
import { publishUserUpdated } from '../accounts/accountEvents';
import { lockUser } from '../accounts/users';
import { createNotFoundError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import {
  assertNotOwnAccount,
  checkExpectedVersion,
  recordAction,
} from './actionRecords';
import { lockContent, setHiddenBy, type LockedContent } from './content';
import { getItem } from './moderationItems';
import { publishVisibilityChange } from './publishVisibilityChange';
import { isReportOf } from './reports';

type ReviewAction = Exclude<ContentAction, 'suspend_author'>;

/** `review` is a change of the reports or of `hidden_by` that no other user sees. */
type Change = 'none' | 'review' | 'visibility' | 'suspension';

/** Does not extend an active suspension. */
async function suspendUser(
  transaction: Database,
  userId: string,
  now: Date
): Promise<Change> {
  const { numUpdatedRows } = await transaction
    .updateTable('users')
    .set({
      suspended_until: new Date(now.getTime() + SUSPENSION_DAYS * DAY_MS),
    })
    .where('id', '=', userId)
    .where(eb =>
      eb('suspended_until', 'is', null).or('suspended_until', '<=', now)
    )
    .executeTakeFirst();
  return numUpdatedRows > 0 ? 'suspension' : 'none';
}

function getNextHiddenBy(
  action: ReviewAction,
  hiddenBy: HiddenBy | null
): HiddenBy | null {
  switch (action) {
    case 'hide':
      return 'moderator';
    case 'restore':
      return null;
    case 'dismiss':
      return hiddenBy === 'reports' ? null : hiddenBy;
  }
}

async function reviewContent(
  transaction: Database,
  content: LockedContent,
  action: ReviewAction,
  now: Date
): Promise<Change> {
  const reports = transaction.updateTable('reports').where(isReportOf(content));
  const { numUpdatedRows } = await reports
    .set({ status: action === 'hide' ? 'actioned' : 'dismissed' })
    .where(
      'status',
      'in',
      action === 'restore' ? ['open', 'actioned'] : ['open']
    )
    .executeTakeFirst();
  const hiddenBy = getNextHiddenBy(action, content.hidden_by);
  if (hiddenBy === content.hidden_by && numUpdatedRows === 0n) return 'none';

  await reports.set({ is_repeatable: false }).execute();
  if (hiddenBy !== content.hidden_by)
    await setHiddenBy(transaction, content, hiddenBy, now);
  return Boolean(hiddenBy) === Boolean(content.hidden_by)
    ? 'review'
    : 'visibility';
}

export async function applyContentAction(
  dependencies: Dependencies,
  moderator: Author,
  request: ContentActionRequest
): Promise<void> {
  const { clock, database } = dependencies;
  const { action, target_type, target_id } = request;
  const { author_id } = await database
    .selectFrom('contents')
    .select('author_id')
    .where('type', '=', target_type)
    .where('id', '=', target_id)
    .executeTakeFirstOrThrow(() => createNotFoundError(target_type, target_id));
  assertNotOwnAccount(moderator.id, author_id);

  const change = await database.transaction().execute(async transaction => {
    // Every writer locks a user before content, which prevents a deadlock.
    await lockUser(transaction, author_id);
    const content = await lockContent(transaction, request);
    const now = clock.getNow();
    const record = {
      ...request,
      moderator_id: moderator.id,
      author_id,
      created_at: now,
    };
    const { version } = await getItem(
      { ...dependencies, database: transaction },
      request
    );
    if (
      (await checkExpectedVersion(transaction, record, version)) === 'repeated'
    )
      return 'none';

    const result =
      action === 'suspend_author'
        ? await suspendUser(transaction, author_id, now)
        : await reviewContent(transaction, content, action, now);
    if (result !== 'none') await recordAction(transaction, record);
    return result;
  });

  if (change === 'visibility')
    await publishVisibilityChange(dependencies, request);
  if (change === 'suspension')
    await publishUserUpdated(dependencies, author_id);
}
