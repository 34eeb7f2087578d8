// Applies a moderator's decision and records who made it.

import {
  DAY_MS,
  SUSPENSION_DAYS,
  type Author,
  type HiddenBy,
  type ModerationAction,
  type ModerationActionRequest,
} from '@hereabouts/shared';
import type { Dependencies } from '../dependencies';
import { lockContent, publishVisibilityChange, setHiddenBy } from './content';

function getNextHiddenBy(
  action: ModerationAction,
  hiddenBy: HiddenBy | null
): HiddenBy | null {
  switch (action) {
    case 'hide':
      return 'moderator';
    case 'restore':
      return null;
    case 'dismiss':
      return hiddenBy === 'reports' ? null : hiddenBy;
    case 'suspend_author':
      return hiddenBy;
  }
}

export async function applyModerationAction(
  dependencies: Dependencies,
  moderator: Author,
  request: ModerationActionRequest
): Promise<void> {
  const now = dependencies.clock.getNow();

  const hasVisibilityChanged = await dependencies.database
    .transaction()
    .execute(async transaction => {
      const content = await lockContent(transaction, request);
      await transaction
        .insertInto('moderation_actions')
        .values({
          ...request,
          moderator_id: moderator.id,
          author_id: content.author_id,
          created_at: now,
        })
        .execute();

      if (request.action === 'suspend_author') {
        await transaction
          .updateTable('users')
          .set({
            suspended_until: new Date(now.getTime() + SUSPENSION_DAYS * DAY_MS),
          })
          .where('id', '=', content.author_id)
          .execute();
      } else {
        await transaction
          .updateTable('reports')
          .set({ status: request.action === 'hide' ? 'actioned' : 'dismissed' })
          .where('target_type', '=', request.target_type)
          .where('target_id', '=', request.target_id)
          .where(
            'status',
            'in',
            request.action === 'restore' ? ['open', 'actioned'] : ['open']
          )
          .execute();
      }

      const hiddenBy = getNextHiddenBy(request.action, content.hidden_by);
      if (hiddenBy !== content.hidden_by)
        await setHiddenBy(transaction, request, hiddenBy, now);
      return (hiddenBy === null) !== (content.hidden_by === null);
    });

  if (hasVisibilityChanged)
    await publishVisibilityChange(dependencies, request);
}
