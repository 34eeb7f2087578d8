// A position in words, as its distance and direction from a named origin.

import {
  calculateDistanceM,
  wrapLongitude,
  type Position,
} from '@hereabouts/shared';
import type { DistanceFormat } from '../format/distanceFormat';

// A smaller offset is within GPS jitter.
const MIN_OFFSET_M = 15;
// sin(22.5°): a smaller component lies outside the 45° sector of a direction.
const MIN_COMPONENT_RATIO = 0.38;

/** "120 m northeast of your position" or "at the center of Chicago". */
export function describeOffset(
  position: Position,
  origin: Position,
  originName: string,
  { formatShortDistance }: DistanceFormat
): string {
  const distanceM = calculateDistanceM(origin, position);
  if (distanceM < MIN_OFFSET_M) return `at ${originName}`;

  const formatComponent = (target: Position, name: string) =>
    calculateDistanceM(origin, target) > MIN_COMPONENT_RATIO * distanceM
      ? name
      : '';
  const direction =
    formatComponent(
      { ...origin, lat: position.lat },
      position.lat > origin.lat ? 'north' : 'south'
    ) +
    formatComponent(
      { ...origin, lng: position.lng },
      wrapLongitude(position.lng - origin.lng) > 0 ? 'east' : 'west'
    );
  return `${formatShortDistance(distanceM)} ${direction} of ${originName}`;
}
