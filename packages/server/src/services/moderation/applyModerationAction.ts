// Applies a moderator's decision and records who made it. An action that
// changes nothing, such as a repeated request, is not recorded.

import {
  DAY_MS,
  SUSPENSION_DAYS,
  type Author,
  type ContentTarget,
  type HiddenBy,
  type ModerationAction,
  type ModerationActionRequest,
} from '@hereabouts/shared';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import { lockContent, publishVisibilityChange, setHiddenBy } from './content';

type ReviewAction = Exclude<ModerationAction, 'suspend_author'>;

interface ActionResult {
  hasChanged: boolean;
  hasVisibilityChanged: boolean;
}

/** Does not extend a running suspension. */
async function suspendUser(
  transaction: Database,
  userId: string,
  now: Date
): Promise<ActionResult> {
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
  return { hasChanged: numUpdatedRows > 0, hasVisibilityChanged: false };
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
  target: ContentTarget,
  action: ReviewAction,
  now: Date
): Promise<ActionResult> {
  const content = await lockContent(transaction, target);
  const { numUpdatedRows } = await transaction
    .updateTable('reports')
    .set({ status: action === 'hide' ? 'actioned' : 'dismissed' })
    .where('target_type', '=', target.target_type)
    .where('target_id', '=', target.target_id)
    .where(
      'status',
      'in',
      action === 'restore' ? ['open', 'actioned'] : ['open']
    )
    .executeTakeFirst();

  const hiddenBy = getNextHiddenBy(action, content.hidden_by);
  if (hiddenBy === content.hidden_by)
    return { hasChanged: numUpdatedRows > 0, hasVisibilityChanged: false };

  await setHiddenBy(transaction, target, hiddenBy, now);
  return {
    hasChanged: true,
    hasVisibilityChanged: hiddenBy === null || content.hidden_by === null,
  };
}

export async function applyModerationAction(
  dependencies: Dependencies,
  moderator: Author,
  { action, ...target }: ModerationActionRequest
): Promise<void> {
  const { clock, database } = dependencies;
  const now = clock.getNow();
  const { author_id } = await database
    .selectFrom('contents')
    .select('author_id')
    .where('type', '=', target.target_type)
    .where('id', '=', target.target_id)
    .executeTakeFirstOrThrow(() =>
      createNotFoundError(target.target_type, target.target_id)
    );

  const hasVisibilityChanged = await database
    .transaction()
    .execute(async transaction => {
      const result =
        action === 'suspend_author'
          ? await suspendUser(transaction, author_id, now)
          : await reviewContent(transaction, target, action, now);
      if (result.hasChanged) {
        await transaction
          .insertInto('moderation_actions')
          .values({
            ...target,
            action,
            moderator_id: moderator.id,
            author_id,
            created_at: now,
          })
          .execute();
      }
      return result.hasVisibilityChanged;
    });

  if (hasVisibilityChanged) await publishVisibilityChange(dependencies, target);
}
