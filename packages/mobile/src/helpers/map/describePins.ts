// The map's markers and trust counts as text.

import type { MapPin } from '@hereabouts/shared';
import { POST_KINDS } from '../../config/postKinds';
import { POST_STATES } from '../../config/postStates';
import { formatCount } from '../format/formatText';
import { getTrustMix, type PinGroup, type TrustCount } from './pinGroups';

export function formatTrustCount({ state, count }: TrustCount): string {
  const label = POST_STATES[state].label.toLowerCase();
  return formatCount(count, label, label);
}

/** For example "8 verified, 5 unverified, 1 disputed". */
export function describeTrustMix(pins: MapPin[]): string {
  return getTrustMix(pins).map(formatTrustCount).join(', ');
}

export function describeGroup({ kind, pins }: PinGroup): string {
  const [{ category, state }] = pins;
  // A MapPin has no `details`, so its `report_type` is unknown.
  const kindLabel =
    category === 'lost_pet' ? 'Lost or found pet' : POST_KINDS[category].label;
  const description =
    pins.length === 1
      ? `${kindLabel}, ${POST_STATES[state].label}`
      : `${formatCount(pins.length, 'post')}: ${describeTrustMix(pins)}`;
  return kind === 'area' ? `Approx. area, ${description}` : description;
}
