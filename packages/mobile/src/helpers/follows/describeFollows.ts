// Follows as text.

import type { Follow } from '@hereabouts/shared';
import { formatCount, joinParts } from '../format/formatText';

const PLURAL_NOUNS = { topic: 'topics', place: 'places', person: 'people' };

/** "2 topics · 1 person"; empty without follows. */
export function summarizeFollows(follows: Follow[]): string {
  return joinParts(
    Object.entries(PLURAL_NOUNS).map(([targetType, plural]) => {
      const count = follows.filter(
        follow => follow.target_type === targetType
      ).length;
      return count > 0 && formatCount(count, targetType, plural);
    })
  );
}
