// The time until a question closes, to the second; 0 once it has.

import type { PulseQuestion } from '@hereabouts/shared';
import { getRemainingMs } from '../../helpers/pulse/questionStatus';
import { useClock } from '../useClock';

export function useRemainingMs(question: PulseQuestion): number {
  const { now } = useClock(1_000);
  return getRemainingMs(question, now);
}
