// Formats a post's confirmation counts and vote range as user-facing text.

import {
  calculateDisplayDistanceM,
  calculateTrustState,
  countMissingConfirmations,
  getVoteRangeM,
  type Position,
  type Post,
  type VoteCounts,
} from '@hereabouts/shared';
import type { DistanceFormat } from '../format/distanceFormat';
import { formatCount } from '../format/formatText';

export function describeConfirmations({ confirm_count }: VoteCounts): string {
  return confirm_count === 0
    ? 'No confirmations yet'
    : `${formatCount(confirm_count, 'person', 'people')} nearby confirmed`;
}

/** Describes the confirmations needed to verify the post. Null if it is verified. */
export function describeMissingConfirmations(
  counts: VoteCounts
): string | null {
  const missingCount = countMissingConfirmations(counts);
  if (missingCount === 0) return null;

  const noun =
    counts.confirm_count === 0 ? 'confirmation' : 'more confirmation';
  const requirement = `${formatCount(missingCount, noun)} to verify`;
  return calculateTrustState(counts) === 'disputed'
    ? `People nearby say this isn’t right. It needs ${requirement}.`
    : requirement;
}

/** Describes the display distance from `position` to `post`, and the vote range. */
export function describeVoteRange(
  post: Post,
  position: Position,
  { formatDistance }: DistanceFormat
): string {
  const distance = formatDistance(calculateDisplayDistanceM(position, post));
  const range = formatDistance(getVoteRangeM(post));
  if (post.is_sensitive)
    return `You’re about ${distance} from the middle of this area. Get within ${range}.`;
  return `You’re ${distance === range ? 'just over ' : ''}${distance} away. Get within ${range}.`;
}
