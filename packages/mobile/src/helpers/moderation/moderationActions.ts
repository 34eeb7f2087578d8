// Lists the actions that apply to a queue item or an account, and their
// user-facing text.

import {
  SUSPENSION_DAYS,
  type AccountAction,
  type AccountReview,
  type ContentAction,
  type ModerationItem,
  type ModerationQueueQuery,
} from '@hereabouts/shared';

export type QueueStatus = ModerationQueueQuery['status'];
type ReviewAction = Exclude<ContentAction, 'suspend_author'>;

export interface ActionText {
  label: string;
  question: string;
  consequence: string;
  result: string;
  isDestructive?: boolean;
}

/** Omits actions that are no-ops or equivalent to another action. */
export function listReviewActions(
  { hidden_by, reasons }: ModerationItem,
  isInOpenQueue: boolean
): ReviewAction[] {
  if (hidden_by === null)
    return reasons.length > 0 ? ['dismiss', 'hide'] : ['hide'];
  if (hidden_by === 'reports') return ['restore', 'hide'];
  // An item that a moderator hid is open only if it was flagged again.
  return isInOpenQueue ? ['dismiss', 'restore'] : ['restore'];
}

export function describeAction(
  action: ContentAction,
  {
    target_type,
    author,
    hidden_by,
  }: Pick<ModerationItem, 'target_type' | 'author' | 'hidden_by'>
): ActionText {
  switch (action) {
    case 'hide':
      return {
        label: hidden_by ? 'Keep hidden' : 'Hide',
        question: hidden_by
          ? `Keep this ${target_type} hidden?`
          : `Hide this ${target_type}?`,
        consequence:
          'Neighbors won’t see it, and its reports are closed. You can restore it under Hidden.',
        result: `The ${target_type} is hidden.`,
        isDestructive: true,
      };
    case 'restore':
      return {
        label: 'Restore',
        question: `Restore this ${target_type}?`,
        consequence:
          'Everyone can see it again, and its reports are dismissed.',
        result: `The ${target_type} is visible again.`,
      };
    case 'dismiss':
      return {
        label: 'Dismiss',
        question: 'Dismiss the reports?',
        consequence: `The ${target_type} stays as it is. The same people can’t report it again unless it changes.`,
        result: 'Reports dismissed.',
      };
    case 'suspend_author':
      return {
        label: 'Suspend author',
        question: `Suspend @${author.handle}?`,
        consequence: `They can’t post, vote, ask or answer for ${SUSPENSION_DAYS} days. It hides nothing they wrote. To do that, review the author and ban them.`,
        result: `Suspended @${author.handle}.`,
        isDestructive: true,
      };
  }
}

export function listAccountActions({
  is_banned,
  suspended_until,
}: AccountReview): AccountAction[] {
  if (is_banned) return ['reinstate'];
  return suspended_until ? ['reinstate', 'ban'] : ['ban'];
}

export function describeAccountAction(
  action: AccountAction,
  { handle, is_banned }: AccountReview
): ActionText {
  if (action === 'ban')
    return {
      label: 'Ban account',
      question: `Ban @${handle}?`,
      consequence:
        'Everything they wrote disappears, and their votes and reports stop counting. What they helped to hide comes back. You can undo this.',
      result: `Banned @${handle}.`,
      isDestructive: true,
    };
  return {
    label: 'Reinstate',
    question: `Reinstate @${handle}?`,
    consequence: is_banned
      ? 'They can take part again. What they wrote comes back, and their votes and reports count again.'
      : 'Their suspension ends now.',
    result: `Reinstated @${handle}.`,
  };
}
