// Computes a question's remaining time and its distance from the device.

import {
  calculateDistanceM,
  type Position,
  type PulseQuestion,
} from '@hereabouts/shared';

// The precision of formatDistance in kilometers.
const DISPLAY_STEP_M = 100;

/** 0 once `closes_at` has passed on either the server's clock or `now`. */
export function getRemainingMs(question: PulseQuestion, now: Date): number {
  if (question.is_closed) return 0;
  return Math.max(0, Date.parse(question.closes_at) - now.getTime());
}

/** Out of range, `distanceM` is rounded up so that it never displays as `radius_m`. */
export function measureAnswerRange(
  question: PulseQuestion,
  devicePosition: Position
) {
  const distanceM = calculateDistanceM(devicePosition, question);
  if (distanceM <= question.radius_m) return { distanceM, isInRange: true };
  return {
    distanceM: Math.ceil(distanceM / DISPLAY_STEP_M) * DISPLAY_STEP_M,
    isInRange: false,
  };
}
