// Whether the device is near enough to answer a question.

import {
  calculateDistanceM,
  type Position,
  type PulseQuestion,
} from '@hereabouts/shared';

export function measureAnswerRange(
  question: PulseQuestion,
  devicePosition: Position
) {
  const distanceM = calculateDistanceM(devicePosition, question);
  return { distanceM, isInRange: distanceM <= question.radius_m };
}
