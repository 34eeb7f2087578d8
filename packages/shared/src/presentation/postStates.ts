// The label, icon and color of each post state. The icon repeats the meaning
// for people who cannot tell the colors apart.

import type { PostState } from '../rules/trust';
import type { CloseReason } from '../schemas/postKinds';
import type { Post } from '../schemas/posts';
import type { IconName } from './icons';
import type { Tone } from './themes';

export const POST_STATE_DEFINITIONS: Record<
  PostState,
  { label: string; iconName: IconName; tone: Tone }
> = {
  verified: { label: 'Verified', iconName: 'check', tone: 'verified' },
  unverified: {
    label: 'Unverified',
    iconName: 'circle-dashed',
    tone: 'unverified',
  },
  disputed: { label: 'Disputed', iconName: 'circle-alert', tone: 'disputed' },
  expired: { label: 'Ended', iconName: 'clock', tone: 'unverified' },
  hidden: { label: 'Hidden', iconName: 'eye-off', tone: 'warning' },
};

export const CLOSE_REASON_LABELS: Record<CloseReason, string> = {
  departed: 'Moved on',
  sold_out: 'Sold out',
  cleared: 'Cleared',
  resolved: 'Resolved',
  reunited: 'Reunited',
  cancelled: 'Cancelled',
  ended: 'Ended',
};

/** The label of `close_reason` for a closed post, otherwise that of `state`. */
export function describePostState({ state, close_reason }: Post): string {
  return state === 'expired' && close_reason
    ? CLOSE_REASON_LABELS[close_reason]
    : POST_STATE_DEFINITIONS[state].label;
}

/** For a post whose `state` is `expired`. */
export function describePostEnding({
  close_reason,
}: Pick<Post, 'close_reason'>): string {
  return close_reason
    ? `Closed by the author: ${CLOSE_REASON_LABELS[close_reason]}`
    : 'This post has ended.';
}

export function describeVoteCounts({
  confirm_count,
  dispute_count,
}: Post): string {
  return `${confirm_count} confirmed, ${dispute_count} disputed`;
}
