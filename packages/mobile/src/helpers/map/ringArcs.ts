// Divides a cluster's ring between the trust states of its posts.

import type { MapPin, TrustState } from '@hereabouts/shared';
import { getTrustMix } from './pinGroups';

interface RingArc {
  state: TrustState;
  start: number;
  length: number;
}

/** Separates arcs for people who cannot tell their colors apart. */
const GAP_LENGTH = 2;
/** Keeps one disputed post among hundreds visible. */
const MIN_ARC_LENGTH = 3;

export function calculateRingArcs(
  pins: MapPin[],
  ringLength: number
): RingArc[] {
  const trustMix = getTrustMix(pins);
  const gapLength = trustMix.length > 1 ? GAP_LENGTH : 0;
  const dividedLength =
    ringLength - trustMix.length * (MIN_ARC_LENGTH + gapLength);

  const arcs: RingArc[] = [];
  let start = gapLength / 2;
  for (const { state, count } of trustMix) {
    const length = MIN_ARC_LENGTH + (dividedLength * count) / pins.length;
    arcs.push({ state, start, length });
    start += length + gapLength;
  }
  return arcs;
}
