// Which decisions apply to a queue item, and what each action tells a moderator.

import {
  SUSPENSION_DAYS,
  type ContentAction,
  type ModerationItem,
  type ModerationQueueQuery,
} from '@hereabouts/shared';

export type QueueStatus = ModerationQueueQuery['status'];
type ReviewAction = Exclude<ContentAction, 'suspend_author'>;

interface ActionText {
  label: string;
  question: string;
  consequence: string;
  result: string;
}

/** Leaves out actions that would change nothing or equal another one. */
export function listReviewActions(
  { hidden_by }: Pick<ModerationItem, 'hidden_by'>,
  status: QueueStatus
): ReviewAction[] {
  if (hidden_by === null) return ['dismiss', 'hide'];
  if (hidden_by === 'reports') return ['restore', 'hide'];
  // An item that a moderator hid is open only if it was flagged again.
  return status === 'open' ? ['dismiss', 'restore'] : ['restore'];
}

export function describeAction(
  action: ContentAction,
  { target_type, author, hidden_by }: ModerationItem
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
        consequence: `The ${target_type} stays as it is. The same people can’t report it again.`,
        result: 'Reports dismissed.',
      };
    case 'suspend_author':
      return {
        label: 'Suspend author',
        question: `Suspend @${author.handle}?`,
        consequence: `They can’t post, vote, ask or answer for ${SUSPENSION_DAYS} days. This can’t be undone, and it hides nothing they wrote.`,
        result: `Suspended @${author.handle}.`,
      };
  }
}
