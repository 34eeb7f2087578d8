import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  calculateTrustScore,
  calculateTrustState,
  countMissingConfirmations,
  isTrustState,
} from '../trust';

const SEED = { seed: 1 };
const countsArbitrary = fc.record({
  confirm_count: fc.nat(30),
  dispute_count: fc.nat(30),
});

describe('the trust state', () => {
  it.each([
    [0, 0, 0, 'unverified'],
    [2, 0, 2, 'unverified'],
    [3, 0, 3, 'verified'],
    [4, 1, 2.5, 'unverified'],
    [6, 2, 3, 'verified'],
    [3, 3, -1.5, 'unverified'],
    [1, 2, -2, 'disputed'],
    [3, 4, -3, 'disputed'],
  ])(
    'of %i confirmations and %i disputes has score %d and is %s',
    (confirm_count, dispute_count, score, state) => {
      const counts = { confirm_count, dispute_count };

      expect(calculateTrustScore(counts)).toBe(score);
      expect(calculateTrustState(counts)).toBe(state);
    }
  );

  it('excludes expired and hidden', () => {
    const states = ['verified', 'unverified', 'disputed', 'expired', 'hidden'];

    expect(states.filter(isTrustState)).toEqual([
      'verified',
      'unverified',
      'disputed',
    ]);
  });
});

describe('countMissingConfirmations', () => {
  it('is the smallest count that verifies the post', () => {
    fc.assert(
      fc.property(countsArbitrary, counts => {
        const raisedCounts = { ...counts };
        while (calculateTrustState(raisedCounts) !== 'verified')
          raisedCounts.confirm_count += 1;

        expect(countMissingConfirmations(counts)).toBe(
          raisedCounts.confirm_count - counts.confirm_count
        );
      }),
      SEED
    );
  });
});
