// A post's trust in plain words.

import {
  calculateTrustState,
  countMissingConfirmations,
  type VoteCounts,
} from '@hereabouts/shared';
import { formatCount } from '../format/formatText';

export function describeConfirmations({ confirm_count }: VoteCounts): string {
  return confirm_count === 0
    ? 'No confirmations yet'
    : `${formatCount(confirm_count, 'person', 'people')} nearby confirmed`;
}

/** What it would take to verify the post; null once it is verified. */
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
