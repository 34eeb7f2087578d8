// The time until a question closes, to the second; 0 once it has.

import type { PulseQuestion } from '@hereabouts/shared';
import { useClock } from '../useClock';

export function useRemainingMs(question: PulseQuestion): number {
  const { now } = useClock(1_000);
  return Math.max(0, Date.parse(question.closes_at) - now.getTime());
}
