// Describes a post's latest vote and recent disputes, and checks vote renewal.

import {
  isTrustState,
  VOTE_RENEWAL_INTERVAL_MS,
  type Post,
} from '@hereabouts/shared';
import { formatAge, type Clock } from '../format/formatTime';

const MIN_WARNING_DISPUTE_COUNT = 2;

/** "Confirmed 4 min ago", "Disputed just now", or without votes "Posted 1 hour ago". */
export function describeFreshness(
  { last_confirmed_at, last_disputed_at, created_at }: Post,
  clock: Clock
): string {
  if (last_disputed_at && last_disputed_at > (last_confirmed_at ?? ''))
    return `Disputed ${formatAge(last_disputed_at, clock)}`;
  return last_confirmed_at
    ? `Confirmed ${formatAge(last_confirmed_at, clock)}`
    : `Posted ${formatAge(created_at, clock)}`;
}

export function describeRecentDisputes({
  state,
  recent_dispute_count,
}: Post): string | null {
  return isTrustState(state) &&
    recent_dispute_count >= MIN_WARNING_DISPUTE_COUNT
    ? `${recent_dispute_count} recent disputes. This may be out of date.`
    : null;
}

export function canRenewVote({ viewer_voted_at }: Post, now: Date): boolean {
  return (
    viewer_voted_at !== null &&
    now.getTime() - Date.parse(viewer_voted_at) >= VOTE_RENEWAL_INTERVAL_MS
  );
}
