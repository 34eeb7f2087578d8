// Formats the summary line of a post's card.

import type { Category, DetailsByCategory } from '@hereabouts/shared';
import { POST_KINDS } from '../../config/postKinds';
import { joinParts } from '../format/formatText';

export function summarizePost<Name extends Category>(kind: {
  category: Name;
  details: DetailsByCategory[Name];
}): string {
  return joinParts(POST_KINDS[kind.category].listSummaryParts(kind.details));
}
