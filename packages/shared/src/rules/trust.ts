// Derives the trust score and trust state from vote counts.

/** In feed order. */
export const TRUST_STATES = ['verified', 'unverified', 'disputed'] as const;
export type TrustState = (typeof TRUST_STATES)[number];
export type PostState = TrustState | 'expired' | 'hidden';

export interface VoteCounts {
  confirm_count: number;
  dispute_count: number;
}

const DISPUTE_WEIGHT = 1.5;
// The score never exceeds confirm_count, so this also requires 3 confirmations.
export const MIN_VERIFIED_SCORE = 3;
const MAX_DISPUTED_SCORE = -2;

export function calculateTrustScore(counts: VoteCounts): number {
  return counts.confirm_count - DISPUTE_WEIGHT * counts.dispute_count;
}

export function calculateTrustState(counts: VoteCounts): TrustState {
  const score = calculateTrustScore(counts);
  if (score >= MIN_VERIFIED_SCORE) return 'verified';
  if (score <= MAX_DISPUTED_SCORE) return 'disputed';
  return 'unverified';
}

/** The number of further confirmations that would verify the post. */
export function countMissingConfirmations(counts: VoteCounts): number {
  return Math.max(
    0,
    Math.ceil(MIN_VERIFIED_SCORE - calculateTrustScore(counts))
  );
}

export function isTrustState(state: PostState): state is TrustState {
  return state !== 'expired' && state !== 'hidden';
}
